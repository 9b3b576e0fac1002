// react-native-reanimated 4.6.0 omits its Jest resolver from the npm package.
// These modules require the native runtime, so Jest must load their JavaScript implementations.
const resolveWithWorklets = require('react-native-worklets/jest/resolver')

const JS_ONLY_MODULE_PATTERN =
  /^\..*\/(initializers|mutables|mappers|util|updateProps|ConfigHelper|JSPropsUpdater|UpdateLayoutAnimations|WorkletEventHandler|useAnimated(Ref|Style)|css\/component\/AnimatedComponent)$/

module.exports = function resolveModule(request, options) {
  const isJsOnly = options.basedir.includes('react-native-reanimated') && JS_ONLY_MODULE_PATTERN.test(request)
  const extensions = isJsOnly
    ? options.extensions.filter((extension) => !extension.includes('native'))
    : options.extensions
  return resolveWithWorklets(request, { ...options, extensions })
}
