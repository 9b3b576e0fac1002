// The entry point of debug builds: the phone's services, with the fake accounts and the local pack server.
import { type TurboModule, TurboModuleRegistry } from 'react-native'

import { startApp } from '@/app'
import { createNativeNavigator } from '@/navigation/nativeNavigator'
import { createPhoneDeviceServices, logError } from '@/platform/phoneDeviceServices'

import { createFaultStore } from '../faults'
import { PACK_SERVER_PORT } from '../ports'
import { createFakePhoneAccounts } from './fakePhoneAccounts'
import { addFaultMenuItems, injectFaults } from './phoneFaults'

interface SourceCodeModule extends TurboModule {
  getConstants: () => { scriptURL: string }
}

/** The bundle's URL names the development machine as this phone or emulator reaches it. */
function getPackServerUrl(): string {
  const { scriptURL } = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode').getConstants()
  const hostname = scriptURL.startsWith('http') ? new URL(scriptURL).hostname : 'localhost'
  return `http://${hostname}:${PACK_SERVER_PORT}`
}

const faults = createFaultStore()
const device = injectFaults(createPhoneDeviceServices(createNativeNavigator(logError)), faults)
addFaultMenuItems(faults)
startApp({ ...device, ...createFakePhoneAccounts(device, faults), packServerUrl: getPackServerUrl() })
