import { randomBytes } from 'node:crypto'

import { buildPageReply, buildRouteErrorReply, interceptTimers, signIn, startDropbox } from './adapterSupport'

const LIST_PATH = '/2/files/list_folder'
const CONTINUE_PATH = '/2/files/list_folder/continue'
const LINK_PATH = '/2/files/get_temporary_link'
const CONTENT_PATH = '/temporary-link'
const DOWNLOAD_PATH = '/2/files/download'

let server, services, dropbox, timers

beforeEach(async () => {
  ;({ server, services, dropbox } = await startDropbox())
  await signIn(dropbox, services)
  timers = interceptTimers()
})
afterEach(() => {
  jest.restoreAllMocks()
  return server.close()
})

function buildFileEntry(name, overrides = {}) {
  return { '.tag': 'file', id: `id:${name}`, name, size: 100, is_downloadable: true, ...overrides }
}

async function listRootNames() {
  return (await dropbox.listFolder(null)).map((entry) => entry.name)
}

test('sends JSON null in a call without an argument', () => {
  const [request] = server.getRequests('/2/users/get_current_account')

  expect(request).toMatchObject({ headers: { 'content-type': 'application/json' }, body: null })
})

describe('listFolder', () => {
  test.each([
    [null, ''],
    ['id:drums', 'id:drums'],
  ])('requests the folder %p as the path %p', async (folderId, expectedPath) => {
    server.setReplies(LIST_PATH, buildPageReply())

    await dropbox.listFolder(folderId)

    expect(server.getRequests(LIST_PATH)[0].body.path).toBe(expectedPath)
  })

  test('returns folders and downloadable files', async () => {
    const folder = { '.tag': 'folder', id: 'id:drums', name: 'Drums' }
    const onlineDocument = buildFileEntry('Notes.paper', { is_downloadable: false })
    server.setReplies(LIST_PATH, buildPageReply([folder, buildFileEntry('Kick.wav'), onlineDocument]))

    expect(await dropbox.listFolder(null)).toEqual([
      { kind: 'folder', id: 'id:drums', name: 'Drums' },
      { kind: 'file', id: 'id:Kick.wav', name: 'Kick.wav', sizeBytes: 100 },
    ])
  })

  test('follows the cursor through every page', async () => {
    const pages = {
      second: buildPageReply([buildFileEntry('b')], 'third'),
      third: buildPageReply([buildFileEntry('c')]),
    }
    server.setReplies(LIST_PATH, buildPageReply([buildFileEntry('a')], 'second'))
    server.setReplies(CONTINUE_PATH, ({ body }) => pages[body.cursor])

    expect(await listRootNames()).toEqual(['a', 'b', 'c'])
  })

  test('starts again when the cursor is reset', async () => {
    server.setReplies(
      LIST_PATH,
      buildPageReply([buildFileEntry('old')], 'second'),
      buildPageReply([buildFileEntry('new')]),
    )
    server.setReplies(CONTINUE_PATH, buildRouteErrorReply('reset'))

    expect(await listRootNames()).toEqual(['new'])
  })

  test('waits for Retry-After before repeating a rate-limited call', async () => {
    server.setReplies(LIST_PATH, { status: 429, headers: { 'Retry-After': '7' } }, buildPageReply())

    await dropbox.listFolder(null)

    expect(timers.retryDelaysMs).toEqual([7000])
  })

  test('reports a rate limit instead of waiting 5 minutes', async () => {
    server.setReplies(LIST_PATH, { status: 429, headers: { 'Retry-After': '300' } }, buildPageReply())

    await expect(dropbox.listFolder(null)).rejects.toMatchObject({ reason: 'rateLimited' })
  })

  test('waits longer after each server error', async () => {
    server.setReplies(LIST_PATH, { status: 500 }, { status: 503 }, buildPageReply())

    await dropbox.listFolder(null)

    expect(timers.retryDelaysMs[1]).toBeGreaterThan(timers.retryDelaysMs[0])
  })

  test.each([
    ['refused', { status: 400, body: 'Error in call to API function' }],
    ['forbidden', { status: 403, body: { error: { '.tag': 'invalid_account_type' } } }],
    ['notFound', buildRouteErrorReply('path', 'not_found')],
    ['rateLimited', { status: 429, body: 'Too many requests' }],
    ['serviceFailure', { status: 500 }],
    ['serviceFailure', { status: 200, body: '<html>Wi-Fi sign-in</html>' }],
  ])('reports %s for the reply %j', async (reason, reply) => {
    server.setReplies(LIST_PATH, reply)

    await expect(dropbox.listFolder(null)).rejects.toMatchObject({ reason })
  })

  test('times out when no reply comes', async () => {
    server.setReplies(LIST_PATH, timers.stallUntilTimeout)

    await expect(dropbox.listFolder(null)).rejects.toMatchObject({ reason: 'timeout' })
  })

  test('reports an unreachable service', async () => {
    await server.close()

    await expect(dropbox.listFolder(null)).rejects.toMatchObject({ reason: 'unreachable' })
  })
})

describe('download', () => {
  beforeEach(() => server.setReplies(LINK_PATH, { body: { link: server.origin + CONTENT_PATH } }))

  test('saves the content of the temporary link', async () => {
    server.setReplies(CONTENT_PATH, { body: 'audio' })

    expect(await services.fileSystem.readText(await dropbox.download('id:kick'))).toBe('audio')
  })

  test.each([
    ['notFound', LINK_PATH, buildRouteErrorReply('path', 'not_found')],
    ['refused', LINK_PATH, buildRouteErrorReply('unsupported_file')],
    ['notFound', CONTENT_PATH, { status: 410 }],
    ['serviceFailure', CONTENT_PATH, { status: 500 }],
  ])('reports %s when %s replies %j', async (reason, path, reply) => {
    server.setReplies(path, reply)

    await expect(dropbox.download('id:kick')).rejects.toMatchObject({ reason })
  })

  test('times out when the content stalls', async () => {
    server.setReplies(CONTENT_PATH, timers.stallUntilTimeout)

    await expect(dropbox.download('id:kick')).rejects.toMatchObject({ reason: 'timeout' })
  })

  test('leaves no file after a failure', async () => {
    server.setReplies(CONTENT_PATH, { status: 410, body: 'Gone' })

    await expect(dropbox.download('id:kick')).rejects.toThrow()

    expect(await services.fileSystem.listDirectory({ root: 'documents', path: 'temporary' })).toEqual([])
  })
})

describe.each(['email_not_verified', 'not_allowed'])('download when links are refused with %s', (tag) => {
  beforeEach(() => server.setReplies(LINK_PATH, buildRouteErrorReply(tag)))

  test('joins the ranges of files/download', async () => {
    const content = randomBytes(1_200_000)
    server.setReplies(DOWNLOAD_PATH, ({ headers }) => {
      const [firstByte, lastByte] = headers.range.match(/\d+/g).map(Number)
      const body = content.subarray(firstByte, lastByte + 1)
      const contentRange = `bytes ${firstByte}-${firstByte + body.length - 1}/${content.length}`
      return { status: 206, headers: { 'Content-Range': contentRange }, body }
    })

    const bytes = await services.fileSystem.readBytes(await dropbox.download('id:kick'))

    expect(content.equals(bytes)).toBe(true)
  })

  test('accepts the whole file in reply to a range', async () => {
    server.setReplies(DOWNLOAD_PATH, { body: 'audio' })

    expect(await services.fileSystem.readText(await dropbox.download('id:kick'))).toBe('audio')
  })

  test('escapes non-ASCII characters in the argument header', async () => {
    server.setReplies(DOWNLOAD_PATH, { body: 'audio' })

    await dropbox.download('/é🔥')

    expect(server.getRequests(DOWNLOAD_PATH)[0].headers['dropbox-api-arg']).toBe('{"path":"/\\u00e9\\ud83d\\udd25"}')
  })
})
