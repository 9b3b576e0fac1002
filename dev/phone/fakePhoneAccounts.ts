import { Image } from 'react-native'

import { SignInWebView } from '@/platform/accounts/SignInWebView'
import type { AccountServices } from '@/services/accounts/accountServices'
import type { DeviceServices } from '@/services/services'

import { createFakeAccountServices } from '../accounts/fakeAccountServices'
import signInPageAsset from '../accounts/signIn.html'
import type { FaultStore } from '../faults'

/** The fake accounts, with their sign-in page served by Metro and shown in the app's web view. */
export function createFakePhoneAccounts(device: DeviceServices, faults: FaultStore): AccountServices {
  const authorizationEndpoint = Image.resolveAssetSource(signInPageAsset).uri.replace(/\?.*/, '')
  return createFakeAccountServices(device, faults, { authorizationEndpoint, SignInView: SignInWebView })
}
