import { setTimeout as waitForRealDelay } from 'node:timers/promises'

import { NETWORK_TIMEOUT_MS } from '@/config/limits'
import { createDropboxFiles } from '@/services/accounts/dropbox/dropboxFiles'

import { finishSignIn } from '../support/accounts'
import { startScriptedServer } from '../support/scriptedServer'
import { createTestServices } from '../support/testApp'

/** The `FileTransport` contract on Node's `fetch`. */
export function createFetchTransport(fileSystem) {
  return {
    downloadFile: async (url, file, { signal }) => {
      const response = await fetch(url, { signal })
      await fileSystem.writeBytes(file, new Uint8Array(await response.arrayBuffer()))
      return { status: response.status }
    },
    uploadForm: async ({ url, headers, fields, fileFieldName, file }, { signal }) => {
      const body = new FormData()
      for (const [name, value] of Object.entries(fields)) body.append(name, value)
      body.append(fileFieldName, new Blob([await fileSystem.readBytes(file.location)]), file.fileName)
      const response = await fetch(url, { method: 'POST', headers, body, signal })
      return { status: response.status, text: await response.text() }
    },
  }
}

/** Skips the delays between retries and records them. Restore it with `jest.restoreAllMocks`. */
export function interceptTimers() {
  const realSetTimeout = setTimeout
  const retryDelaysMs = []
  let triggerLatestTimeout
  jest.spyOn(globalThis, 'setTimeout').mockImplementation((callback, delayMs) => {
    if (delayMs === NETWORK_TIMEOUT_MS) triggerLatestTimeout = callback
    else retryDelaysMs.push(delayMs)
    return realSetTimeout(callback, delayMs === NETWORK_TIMEOUT_MS ? delayMs : 0)
  })

  /** A reply that is never sent, during which the client's timeout elapses. */
  function stallUntilTimeout() {
    triggerLatestTimeout()
    return new Promise(() => {})
  }

  return { retryDelaysMs, stallUntilTimeout }
}

export async function waitForRequest(server, path) {
  while (server.getRequests(path).length === 0) await waitForRealDelay(5)
  return server.getRequests(path)[0]
}

export function buildTokenReply(tokenNumber, overrides = {}) {
  return {
    body: {
      access_token: `access-${tokenNumber}`,
      refresh_token: `refresh-${tokenNumber}`,
      expires_in: 3600,
      ...overrides,
    },
  }
}

export function signIn(account, services, redirectParams) {
  const connecting = account.connect()
  finishSignIn(services, redirectParams)
  return connecting
}

export async function startDropbox() {
  const server = await startScriptedServer()
  server.setReplies('/oauth2/token', buildTokenReply(1))
  server.setReplies('/2/users/get_current_account', { body: { email: 'maker@example.com' } })
  const services = createTestServices()
  const config = { clientId: 'app-key', apiOrigin: server.origin, contentOrigin: server.origin }
  const createAdapter = () => createDropboxFiles(config, services, createFetchTransport(services.fileSystem))
  return { server, services, createAdapter, dropbox: createAdapter() }
}

export function buildPageReply(entries = [], nextCursor = null) {
  return { body: { entries, cursor: nextCursor ?? 'end', has_more: nextCursor !== null } }
}

export function buildRouteErrorReply(tag, pathTag) {
  return { status: 409, body: { error: { '.tag': tag, path: pathTag && { '.tag': pathTag } } } }
}
