import { BUILD_CONFIG } from '@/config/buildConfig'
import type { AccountServices } from '@/services/accounts/accountServices'
import { DROPBOX_ORIGINS } from '@/services/accounts/dropbox/dropboxApi'
import { createDropboxFiles } from '@/services/accounts/dropbox/dropboxFiles'
import { createSoundCloudShare, SOUNDCLOUD_API_ORIGIN } from '@/services/accounts/soundCloud/soundCloudShare'
import type { DiskFileSystem } from '@/services/fileSystem'
import type { DeviceServices } from '@/services/services'

import { createPhoneFileTransport } from './phoneFileTransport'
import { SignInWebView } from './SignInWebView'

export function createPhoneAccountServices(
  device: DeviceServices & { fileSystem: DiskFileSystem },
  { dropboxClientId, soundCloudClientId, serverUrl } = BUILD_CONFIG,
): AccountServices {
  const transport = createPhoneFileTransport(device.fileSystem)
  const services: AccountServices = { cloudFiles: null, audioShare: null, SignInView: SignInWebView }
  if (dropboxClientId !== null) {
    services.cloudFiles = createDropboxFiles({ clientId: dropboxClientId, ...DROPBOX_ORIGINS }, device, transport)
  }
  if (soundCloudClientId !== null && serverUrl !== null) {
    const config = { clientId: soundCloudClientId, apiOrigin: SOUNDCLOUD_API_ORIGIN, serverUrl }
    services.audioShare = createSoundCloudShare(config, device, transport)
  }
  return services
}
