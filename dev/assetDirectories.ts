/** The directory behind each read-only file root, relative to the repository. */
export const ASSET_DIRECTORIES = {
  bundledSamples: 'build/samples/bundled',
  help: 'src/resources/help',
} as const
