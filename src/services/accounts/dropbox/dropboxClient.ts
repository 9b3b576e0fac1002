import type { FileSystem } from '../../fileSystem'
import type { FileTransport } from '../http/fileTransport'
import type { HttpResponse } from '../http/httpResponse'
import type { OAuthSession } from '../oauth/oauthSession'
import { assertPathFound, type DropboxCall, type DropboxConfig, postDropboxCall } from './dropboxApi'

export interface DropboxClient {
  config: DropboxConfig
  session: OAuthSession
  fileSystem: FileSystem
  transport: FileTransport
}

export async function callDropbox({ config, session }: DropboxClient, call: DropboxCall): Promise<HttpResponse> {
  const response = await session.sendAuthorized((accessToken) => postDropboxCall(config, accessToken, call))
  assertPathFound(call.route, response)
  return response
}
