/** The addresses and ids of a release. None is a secret. A feature whose value is null is shown as unavailable. */
interface BuildConfig {
  /** The origin of the app's server, without a trailing slash. Sample packs and SoundCloud sign-in need it. */
  serverUrl: string | null
  /** The "App key" in Dropbox's App Console. */
  dropboxClientId: string | null
  soundCloudClientId: string | null
}

export const BUILD_CONFIG: BuildConfig = {
  serverUrl: null,
  dropboxClientId: null,
  soundCloudClientId: null,
}
