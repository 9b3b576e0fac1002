import { createElement, type ReactElement } from 'react'

import type { AccountServices, SignInViewProps } from '@/services/accounts/accountServices'
import type { DeviceServices } from '@/services/services'

import { createFakeAccountServices } from '../../accounts/fakeAccountServices'
import signInPageUrl from '../../accounts/signIn.html?url'
import type { FaultStore } from '../../faults'

/** Another tab or a frame delivers a URL to the app by posting it on this BroadcastChannel. */
export const URL_CHANNEL_NAME = 'trunkline-urls'

function SignInFrame({ url, onLoad }: SignInViewProps): ReactElement {
  return createElement('iframe', { title: 'Sign-in page', src: url, onLoad, style: { flex: 1, border: 0 } })
}

export function createBrowserAccountServices(device: DeviceServices, faults: FaultStore): AccountServices {
  return createFakeAccountServices(device, faults, {
    authorizationEndpoint: signInPageUrl,
    authorizationParams: { channel: URL_CHANNEL_NAME },
    SignInView: SignInFrame,
  })
}
