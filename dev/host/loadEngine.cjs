// Loads the addon, then react-native-audio-api's own JavaScript with the few parts of React Native that it reads.
const Module = require('node:module')

function provideModule(specifier, exports) {
  const filename = require.resolve(specifier)
  require.cache[filename] = Object.assign(new Module(filename), { filename, loaded: true, exports })
}

require(process.env.TRUNKLINE_ADDON_PATH ?? '../../build/host/engine.node')

provideModule('react-native', { Platform: { OS: 'ios' }, TurboModuleRegistry: { get: () => ({}) } })
provideModule('react-native-worklets', { createWorkletRuntime: () => null })
provideModule('react-native-audio-api/lib/commonjs/Audio/controls/AudioControls', {})

module.exports = {
  audioApi: require('react-native-audio-api/lib/commonjs/api'),
  bindings: globalThis.trunklineAudio,
  host: globalThis.trunklineHost,
}
