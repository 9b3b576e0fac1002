// The SoundCloud adapter and the token route of the app's server.
import fastify from 'fastify'

import { createSoundCloudShare } from '@/services/accounts/soundCloud/soundCloudShare'

import { readTokenRouteOptions, registerTokenRoute } from '../../server/tokenRoute'
import { startScriptedServer } from '../support/scriptedServer'
import { createTestServices } from '../support/testApp'
import { buildTokenReply, createFetchTransport, interceptTimers, signIn, waitForRequest } from './adapterSupport'

const TOKEN_PATH = '/oauth/token'
const TRACK_URL = 'https://soundcloud.example/maker/night-shift'
const SECRET_URI = 'https://api.soundcloud.example/tracks/1?secret_token=s-Ab1'
const FILE = { location: { root: 'documents', path: 'mix.wav' }, fileName: 'Night Shift.wav', mimeType: 'audio/wav' }

let soundCloudServer, appServer, services, share, timers

beforeEach(async () => {
  soundCloudServer = await startScriptedServer()
  soundCloudServer.setReplies(TOKEN_PATH, buildTokenReply(1), buildTokenReply(2), buildTokenReply(3))
  soundCloudServer.setReplies('/me', { body: { username: 'maker' } })
  soundCloudServer.setReplies('/tracks', buildTrackReply())

  appServer = fastify({ forceCloseConnections: true })
  const upstreamUrl = soundCloudServer.origin + TOKEN_PATH
  registerTokenRoute(appServer, { clientId: 'client-id', clientSecret: 'client-secret', upstreamUrl })
  const serverUrl = await appServer.listen({ host: '127.0.0.1', port: 0 })

  services = createTestServices()
  await services.fileSystem.writeBytes(FILE.location, Buffer.from('audio'))
  const config = { clientId: 'client-id', apiOrigin: soundCloudServer.origin, serverUrl }
  share = createSoundCloudShare(config, services, createFetchTransport(services.fileSystem))
  await signIn(share, services)
  timers = interceptTimers()
})
afterEach(() => {
  jest.restoreAllMocks()
  return Promise.all([appServer.close(), soundCloudServer.close()])
})

function buildTrackReply(overrides = {}) {
  return { status: 201, body: { permalink_url: TRACK_URL, secret_uri: null, ...overrides } }
}

function postToTokenRoute(params) {
  const headers = { 'Content-Type': 'application/x-www-form-urlencoded' }
  return appServer.inject({
    method: 'POST',
    url: '/soundcloud/token',
    headers,
    body: String(new URLSearchParams(params)),
  })
}

describe('token route', () => {
  test("adds the client secret to the app's code exchange", () => {
    expect(soundCloudServer.getRequests(TOKEN_PATH)[0].body).toEqual({
      grant_type: 'authorization_code',
      client_id: 'client-id',
      client_secret: 'client-secret',
      code: 'code-1',
      code_verifier: expect.any(String),
      redirect_uri: 'app.trunkline.studio://oauth/soundcloud',
    })
  })

  test('refuses the client_credentials grant', async () => {
    expect((await postToTokenRoute({ grant_type: 'client_credentials' })).statusCode).toBe(400)
  })

  test('forbids caching the tokens', async () => {
    const response = await postToTokenRoute({ grant_type: 'refresh_token', refresh_token: 'r', redirect_uri: 'u' })

    expect(response.headers['cache-control']).toBe('no-store')
  })

  test("passes SoundCloud's error to the app", async () => {
    soundCloudServer.setReplies(TOKEN_PATH, { status: 401, body: { message: 'invalid_client' } })

    await expect(signIn(share, services)).rejects.toMatchObject({ reason: 'misconfigured' })
  })

  test('reports a failure when SoundCloud is unreachable', async () => {
    await soundCloudServer.close()

    await expect(signIn(share, services)).rejects.toMatchObject({ reason: 'serviceFailure' })
  })

  test('is off without credentials in the environment', () => {
    expect(readTokenRouteOptions({})).toBeNull()
  })

  test('names the missing variable when only the client id is set', () => {
    expect(() => readTokenRouteOptions({ SOUNDCLOUD_CLIENT_ID: 'client-id' })).toThrow('SOUNDCLOUD_CLIENT_SECRET')
  })
})

describe('account', () => {
  test('is labeled with the user name', async () => {
    expect(await share.getConnection()).toMatchObject({ accountLabel: 'maker' })
  })

  test('revokes the token when it is disconnected', async () => {
    await share.disconnect()

    expect((await waitForRequest(soundCloudServer, '/disconnect')).headers.authorization).toBe('OAuth access-1')
  })

  test('uses each refresh token once', async () => {
    soundCloudServer.setReplies('/me', { status: 401 })
    soundCloudServer.setReplies('/tracks', { status: 401 }, buildTrackReply(), { status: 401 }, buildTrackReply())

    await share.upload(FILE, 'First', true)
    await share.upload(FILE, 'Second', true)

    const [, ...refreshRequests] = soundCloudServer.getRequests(TOKEN_PATH)
    expect(refreshRequests.map(({ body }) => body.refresh_token)).toEqual(['refresh-1', 'refresh-2'])
  })
})

describe('upload', () => {
  test.each([
    ['public', true],
    ['private', false],
  ])('sends a %s track that is not downloadable', async (expectedSharing, isPublic) => {
    await share.upload(FILE, 'Nuit "Blanche" 🌙', isPublic)

    expect(soundCloudServer.getRequests('/tracks')[0].body).toEqual({
      'track[title]': 'Nuit "Blanche" 🌙',
      'track[sharing]': expectedSharing,
      'track[downloadable]': 'false',
      'track[asset_data]': Buffer.from('audio'),
    })
  })

  test('returns the URL of a public track', async () => {
    expect(await share.upload(FILE, 'Night Shift', true)).toBe(TRACK_URL)
  })

  test.each([TRACK_URL, `${TRACK_URL}?utm_source=api`, `${TRACK_URL}/s-Ab1`])(
    'returns a private URL with one secret token for the permalink %s',
    async (permalink) => {
      soundCloudServer.setReplies('/tracks', buildTrackReply({ permalink_url: permalink, secret_uri: SECRET_URI }))

      expect(await share.upload(FILE, 'Night Shift', false)).toBe(`${TRACK_URL}/s-Ab1`)
    },
  )

  test.each([
    ['refused', { status: 400, body: { code: 400, message: 'Invalid title' } }],
    ['emailUnconfirmed', { status: 401 }],
    ['forbidden', { status: 403, body: '<html>Forbidden</html>' }],
    ['refused', { status: 422, body: { code: 422, message: 'Invalid audio' } }],
    ['rateLimited', { status: 429, body: { error_code: 'track_creation_limit_reached', resume_at: null } }],
    ['serviceFailure', { status: 502, body: '<html>Bad Gateway</html>' }],
  ])('reports %s without a second attempt for the reply %j', async (reason, reply) => {
    soundCloudServer.setReplies('/tracks', reply, buildTrackReply())

    await expect(share.upload(FILE, 'Night Shift', true)).rejects.toMatchObject({ reason })
  })

  test('asks to reconnect when a refreshed token is rejected too', async () => {
    soundCloudServer.setReplies('/me', { status: 401 })
    soundCloudServer.setReplies('/tracks', { status: 401 })

    await expect(share.upload(FILE, 'Night Shift', true)).rejects.toMatchObject({ reason: 'reconnectRequired' })
  })

  test('times out when it stalls', async () => {
    soundCloudServer.setReplies('/tracks', timers.stallUntilTimeout)

    await expect(share.upload(FILE, 'Night Shift', true)).rejects.toMatchObject({ reason: 'timeout' })
  })
})
