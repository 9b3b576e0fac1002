import type { ComponentType } from 'react'

import type { AudioShare } from './audioShare'
import type { CloudFiles } from './cloudFiles'

export interface SignInParams {
  serviceName: string
  authorizationUrl: string
  redirectUri: string
  /** Receives the redirect URL, and null when the screen closes. Only the first call has an effect. */
  onFinish: (redirectUrl: string | null) => void
}

export interface SignInViewProps {
  url: string
  /** Called before each navigation, which is blocked if it returns false. */
  shouldLoadUrl: (url: string) => boolean
  onLoad: () => void
  onError: () => void
}

/** A service is null when the build configuration has no client id for it. */
export interface AccountServices {
  cloudFiles: CloudFiles | null
  audioShare: AudioShare | null
  SignInView: ComponentType<SignInViewProps>
}

export type AccountKind = 'cloudFiles' | 'audioShare'
