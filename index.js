// The entry point of release builds. Debug builds start from dev/phone/index.ts.
import { startApp } from '@/app'
import { BUILD_CONFIG } from '@/config/buildConfig'
import { createNativeNavigator } from '@/navigation/nativeNavigator'
import { createPhoneAccountServices } from '@/platform/accounts/phoneAccountServices'
import { createPhoneDeviceServices, logError } from '@/platform/phoneDeviceServices'

const device = createPhoneDeviceServices(createNativeNavigator(logError))
startApp({ ...device, ...createPhoneAccountServices(device), packServerUrl: BUILD_CONFIG.serverUrl })
