// The OAuth session, through the Dropbox adapter.
import { createHash } from 'node:crypto'

import { getOpenSignIn } from '../support/accounts'
import { buildPageReply, buildTokenReply, signIn, startDropbox, waitForRequest } from './adapterSupport'

const TOKEN_PATH = '/oauth2/token'
const LIST_PATH = '/2/files/list_folder'
const EXPIRED_REPLY = { status: 401, body: { error: { '.tag': 'expired_access_token' } } }

let server, services, dropbox, createAdapter

beforeEach(async () => {
  ;({ server, services, dropbox, createAdapter } = await startDropbox())
})
afterEach(() => server.close())

function getRefreshRequests() {
  return server.getRequests(TOKEN_PATH).filter(({ body }) => body.grant_type === 'refresh_token')
}

describe('sign-in', () => {
  test('asks for offline, read-only access with PKCE', async () => {
    await signIn(dropbox, services)

    expect(getOpenSignIn(services).query).toMatchObject({
      client_id: 'app-key',
      response_type: 'code',
      redirect_uri: 'app.trunkline.studio://oauth/dropbox',
      code_challenge_method: 'S256',
      token_access_type: 'offline',
      scope: 'account_info.read files.metadata.read files.content.read',
    })
  })

  test('exchanges the code without a client secret', async () => {
    await signIn(dropbox, services, { code: 'code-7' })

    expect(server.getRequests(TOKEN_PATH)[0].body).toEqual({
      grant_type: 'authorization_code',
      client_id: 'app-key',
      code: 'code-7',
      code_verifier: expect.any(String),
      redirect_uri: 'app.trunkline.studio://oauth/dropbox',
    })
  })

  test('sends the verifier whose digest was the challenge', async () => {
    await signIn(dropbox, services)

    const verifier = server.getRequests(TOKEN_PATH)[0].body.code_verifier
    expect(createHash('sha256').update(verifier).digest('base64url')).toBe(getOpenSignIn(services).query.code_challenge)
  })

  test('restores the connection after a restart', async () => {
    await signIn(dropbox, services)

    expect(await createAdapter().getConnection()).toMatchObject({ accountLabel: 'maker@example.com' })
  })

  test('stores the tokens in the secure store only', async () => {
    await signIn(dropbox, services)

    expect(await services.secureStore.getItem('dropbox')).toContain('refresh-1')
    expect(await services.keyValueStore.getAllKeys()).toEqual([])
  })

  test('rejects a redirect with another state, without a token request', async () => {
    await expect(signIn(dropbox, services, { code: 'code-1', state: 'other' })).rejects.toThrow('state')

    expect(server.getRequests(TOKEN_PATH)).toEqual([])
  })

  test('resolves with null when the user denies access', async () => {
    expect(await signIn(dropbox, services, { error: 'access_denied' })).toBeNull()
  })

  test('resolves with null when the user leaves the sign-in screen', async () => {
    const connecting = dropbox.connect()

    getOpenSignIn(services).onFinish(null)

    expect(await connecting).toBeNull()
  })

  test('treats unreadable credentials as no connection', async () => {
    await services.secureStore.setItem('dropbox', '{"tokens":')

    expect(await dropbox.getConnection()).toBeNull()
  })
})

describe('with an access token that the service rejects', () => {
  beforeEach(async () => {
    await signIn(dropbox, services)
    server.setReplies(TOKEN_PATH, buildTokenReply(2, { refresh_token: undefined }))
    server.setReplies(LIST_PATH, ({ headers }) =>
      headers.authorization === 'Bearer access-2' ? buildPageReply() : EXPIRED_REPLY,
    )
  })

  test('refreshes it and repeats the request', async () => {
    expect(await dropbox.listFolder(null)).toEqual([])
  })

  test('refreshes once for concurrent requests', async () => {
    await Promise.all([dropbox.listFolder(null), dropbox.listFolder('id:a'), dropbox.listFolder('id:b')])

    expect(getRefreshRequests()).toHaveLength(1)
  })

  test('keeps the refresh token when the service sends no new one', async () => {
    await dropbox.listFolder(null)

    expect(await services.secureStore.getItem('dropbox')).toContain('refresh-1')
  })

  test('keeps using a refreshed token that cannot be saved', async () => {
    services.controls.faults.setState({ isStorageFull: true })

    await dropbox.listFolder(null)
    await dropbox.listFolder(null)

    expect(getRefreshRequests()).toHaveLength(1)
  })

  test.each(['expired_access_token', 'invalid_access_token', 'missing_scope'])(
    'asks to reconnect when the new token also gets %s',
    async (tag) => {
      server.setReplies(LIST_PATH, { status: 401, body: { error: { '.tag': tag } } })

      await expect(dropbox.listFolder(null)).rejects.toMatchObject({ reason: 'reconnectRequired' })
    },
  )

  test.each([
    ['reconnectRequired', { status: 400, body: { error: 'invalid_grant' } }],
    ['reconnectRequired', { status: 400, body: { message: 'invalid_grant' } }],
    ['misconfigured', { status: 401, body: { error: 'invalid_client' } }],
    ['rateLimited', { status: 429 }],
    ['serviceFailure', { status: 503, body: '<html>Unavailable</html>' }],
  ])('reports %s for the token reply %j', async (reason, reply) => {
    server.setReplies(TOKEN_PATH, reply)

    await expect(dropbox.listFolder(null)).rejects.toMatchObject({ reason })
  })

  test('recovers after the token endpoint was unavailable', async () => {
    server.setReplies(TOKEN_PATH, { status: 503 }, buildTokenReply(2))
    await expect(dropbox.listFolder(null)).rejects.toThrow()

    expect(await dropbox.listFolder(null)).toEqual([])
  })

  test('puts no token in the error when the reply quotes one', async () => {
    server.setReplies(TOKEN_PATH, { status: 400, body: { error: 'invalid_request', message: 'Bad token refresh-1' } })

    const error = await dropbox.listFolder(null).catch((failure) => failure)

    expect(error.stack).not.toMatch(/access-1|refresh-1/)
  })
})

test('refreshes an expired token without sending it first', async () => {
  server.setReplies(TOKEN_PATH, buildTokenReply(1, { expires_in: 0 }), buildTokenReply(2))
  server.setReplies(LIST_PATH, buildPageReply())
  await signIn(dropbox, services)

  await dropbox.listFolder(null)

  expect(server.getRequests(LIST_PATH).map(({ headers }) => headers.authorization)).toEqual(['Bearer access-2'])
})

describe('disconnecting', () => {
  beforeEach(() => signIn(dropbox, services))

  test('revokes the token', async () => {
    await dropbox.disconnect()

    expect((await waitForRequest(server, '/2/auth/token/revoke')).headers.authorization).toBe('Bearer access-1')
  })

  test('deletes the tokens while the service is unreachable', async () => {
    await server.close()

    await dropbox.disconnect()

    expect(await services.secureStore.getItem('dropbox')).toBeNull()
  })

  test('is not undone by a refresh that was in progress', async () => {
    server.setReplies(LIST_PATH, EXPIRED_REPLY)
    server.setReplies(TOKEN_PATH, () => dropbox.disconnect().then(() => buildTokenReply(2)))

    await expect(dropbox.listFolder(null)).rejects.toThrow()

    expect(await dropbox.getConnection()).toBeNull()
  })
})
