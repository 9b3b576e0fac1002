import type { AccountServices } from '@/services/accounts/accountServices'
import type { DeviceServices } from '@/services/services'

import type { FaultStore } from '../faults'
import { createFakeAudioShare } from './fakeAudioShare'
import { createFakeCloudFiles } from './fakeCloudFiles'
import type { SignInPage } from './fakeSession'

/** The address at which an entry point serves signIn.html, and the view that shows it. */
type SignInSetup = SignInPage & Pick<AccountServices, 'SignInView'>

const HEADLESS_SIGN_IN: SignInSetup = { authorizationEndpoint: 'https://sign-in.example/', SignInView: () => null }

export function createFakeAccountServices(
  device: DeviceServices,
  faults: FaultStore,
  { SignInView, ...signInPage } = HEADLESS_SIGN_IN,
): AccountServices {
  const environment = { device, faults, signInPage }
  return { cloudFiles: createFakeCloudFiles(environment), audioShare: createFakeAudioShare(environment), SignInView }
}
