import type { AudioShare } from './audioShare'
import type { CloudFiles } from './cloudFiles'

export interface SignInParams {
  serviceName: string
  authorizationUrl: string
  redirectUri: string
  /** Called once, with the redirect URL, or with null if the user leaves the screen. */
  onFinish: (redirectUrl: string | null) => void
}

/** A service is null when the build configuration has no client id for it. */
export interface AccountServices {
  cloudFiles: CloudFiles | null
  audioShare: AudioShare | null
}

export type AccountKind = 'cloudFiles' | 'audioShare'
