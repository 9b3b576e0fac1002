// The import direction between the directories of src/.
import path from 'node:path'

const SOURCE_DIRECTORY = path.join(import.meta.dirname, 'src')

const DOMAIN = ['domain', 'config']
const SERVICES = ['services', ...DOMAIN]
const CORE = ['core', 'store', 'audio', 'lang', ...SERVICES]
const SCREENS = ['screens', 'components', 'theme', ...CORE]

/** The layers that each layer can import. */
const ALLOWED_IMPORTS = {
  'app.ts': ['navigation', ...CORE],
  navigation: ['navigation', ...SCREENS],
  screens: SCREENS,
  components: ['components', 'theme', 'lang', ...SERVICES],
  theme: ['theme', ...DOMAIN],
  core: CORE,
  store: ['store', ...SERVICES],
  audio: ['audio', ...SERVICES],
  platform: ['platform', ...SERVICES],
  services: SERVICES,
  lang: ['lang', ...DOMAIN],
  domain: DOMAIN,
  config: ['config'],
}

/** Packages that only some layers can import. */
const RESTRICTED_PACKAGES = [
  {
    pattern:
      /^(react-native-(audio-api|fs|get-random-values|haptic-feedback|keychain|mail|navigation|quick-base64|share|webview)|@react-native-async-storage|@react-native-community\/netinfo)/,
    layers: ['platform', 'navigation'],
  },
  { pattern: /react-native/, layers: ['platform', 'navigation', 'screens', 'components', 'theme'] },
  { pattern: /^react$/, layers: ['platform', 'navigation', 'screens', 'components', 'theme', 'core', 'services'] },
  { pattern: /^node:/, layers: [] },
]

function getLayer(filePath) {
  return path.relative(SOURCE_DIRECTORY, filePath).split(path.sep)[0]
}

function isImportAllowed(filePath, specifier) {
  const layer = getLayer(filePath)
  if (specifier.startsWith('@/')) return ALLOWED_IMPORTS[layer]?.includes(specifier.split('/')[1])
  if (specifier.startsWith('.')) {
    return ALLOWED_IMPORTS[layer]?.includes(getLayer(path.resolve(path.dirname(filePath), specifier)))
  }
  return RESTRICTED_PACKAGES.find(({ pattern }) => pattern.test(specifier))?.layers.includes(layer) ?? true
}

export const importDirectionRule = {
  meta: { type: 'problem', messages: { forbidden: "src/{{layer}} must not import '{{specifier}}'" } },
  create: (context) => ({
    'ImportDeclaration, ImportExpression, ExportAllDeclaration, ExportNamedDeclaration[source]'({ source }) {
      if (isImportAllowed(context.filename, source.value)) return
      context.report({
        node: source,
        messageId: 'forbidden',
        data: { layer: getLayer(context.filename), specifier: source.value },
      })
    },
  }),
}
