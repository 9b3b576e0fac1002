import type { DeviceServices } from '../../services'
import type { CloudFiles } from '../cloudFiles'
import type { FileTransport } from '../http/fileTransport'
import { createOAuthSession } from '../oauth/oauthSession'
import { downloadDropboxFile } from './downloadDropboxFile'
import { createDropboxProvider, type DropboxConfig } from './dropboxApi'
import { listDropboxFolder } from './listDropboxFolder'

export function createDropboxFiles(
  config: DropboxConfig,
  device: DeviceServices,
  transport: FileTransport,
): CloudFiles {
  const session = createOAuthSession(createDropboxProvider(config), device)
  const client = { config, session, transport, fileSystem: device.fileSystem }
  return {
    ...session.account,
    listFolder: (folderId) => listDropboxFolder(client, folderId),
    download: (fileId, options) => downloadDropboxFile(client, fileId, options),
  }
}
