import { once } from 'node:events'
import { readFile } from 'node:fs/promises'
import { createServer } from 'node:http'

import sirv from 'sirv'

import { downloadPack } from '@/core/packs/packDownloads'

import { TEST_PACK_ID } from '../tests/support/packArchive'
import { getPackStatus, setUpPackHost } from '../tests/support/packHost'
import { readServerConfig } from './config'

const host = setUpPackHost()

function requestArchive(headers, method = 'HEAD') {
  return fetch(`${host.url}/packs/test-pack.zip`, { method, headers })
}

test('lists the packs', async () => {
  const archive = await readFile(`${host.directory}/test-pack.zip`)

  const index = await (await fetch(`${host.url}/packs`)).json()

  expect(index).toMatchObject([
    { id: 'test-pack', title: 'Test Pack', sampleCount: 2, sizeBytes: archive.length, remoteKey: 'test-pack.zip' },
  ])
})

test('sends the requested range of an archive', async () => {
  const archive = await readFile(`${host.directory}/test-pack.zip`)

  const response = await requestArchive({ Range: 'bytes=100-199' }, 'GET')

  expect(response.headers.get('Content-Range')).toBe(`bytes 100-199/${archive.length}`)
  expect(Buffer.from(await response.arrayBuffer())).toEqual(archive.subarray(100, 200))
})

test('honors a range whose If-Range matches the ETag', async () => {
  const etag = (await requestArchive({})).headers.get('ETag')

  expect((await requestArchive({ Range: 'bytes=100-199', 'If-Range': etag })).status).toBe(206)
})

test('ignores a range whose If-Range differs from the ETag', async () => {
  expect((await requestArchive({ Range: 'bytes=100-199', 'If-Range': '"outdated"' })).status).toBe(200)
})

test('refuses a range beyond the archive', async () => {
  expect((await requestArchive({ Range: 'bytes=99999999-' })).status).toBe(416)
})

test('reports an unknown remoteKey', async () => {
  expect((await fetch(`${host.url}/packs/unknown.zip`)).status).toBe(404)
})

test('refuses a remoteKey that leaves the packs directory', async () => {
  const directoryName = host.directory.split('/').at(-1)

  expect((await fetch(`${host.url}/packs/..%2F${directoryName}%2Findex.json`)).ok).toBe(false)
})

test.each([
  ['with', true],
  ['without', false],
])('can be replaced by a static host %s Range support', async (_description, supportsRange) => {
  const serveFile = sirv(host.directory, { etag: true, extensions: ['json'] })
  const staticHost = createServer((request, response) => {
    request.url = request.url.replace(/^\/packs\/?/, '/')
    if (!supportsRange) delete request.headers.range
    serveFile(request, response)
  })
  await once(staticHost.listen(0, '127.0.0.1'), 'listening')
  const app = await host.startApp(`http://127.0.0.1:${staticHost.address().port}`)

  await downloadPack(app, TEST_PACK_ID)
  staticHost.close()
  staticHost.closeAllConnections()

  expect(getPackStatus(app)).toEqual({ state: 'ready' })
})

describe('the configuration', () => {
  test('comes from the environment', () => {
    const environment = { HOST: '::1', PORT: '9000', PACKS_DIRECTORY: host.directory, LOG_LEVEL: 'warn' }

    expect(readServerConfig(environment)).toEqual({
      host: '::1',
      port: 9000,
      packsDirectory: host.directory,
      logLevel: 'warn',
    })
  })

  test('names an invalid variable', () => {
    expect(() => readServerConfig({ PORT: 'http', PACKS_DIRECTORY: host.directory })).toThrow('PORT')
  })

  test('refuses a directory without an index', () => {
    expect(() => readServerConfig({ PACKS_DIRECTORY: `${host.directory}/absent` })).toThrow('has no index.json')
  })
})
