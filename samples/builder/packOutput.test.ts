import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { unzipSync } from 'fflate'

import { createPackServer } from '../../server/packServer'
import { createClap } from '../voices/drums'
import { readPackIndex, writeServerPack } from './packOutput'
import { renderPack } from './renderPack'

let serverDirectory

beforeEach(() => {
  serverDirectory = mkdtempSync(path.join(tmpdir(), 'trunkline-packs-'))
})

afterEach(() => {
  jest.useRealTimers()
  rmSync(serverDirectory, { recursive: true })
})

function buildPack({ id = 'claps', decayMs = 50 } = {}) {
  const recipe = {
    summary: { id, title: 'Claps', description: '', artwork: { motif: 'waves', hue: 0 } },
    bpm: 140,
    key: { tonic: 0, scale: 'minor' },
    samples: { clap: { 'Clap Test': createClap({ toneHz: 1200, decayMs }) } },
  }
  return writeServerPack(renderPack(recipe, {}), serverDirectory)
}

function readArchive({ remoteKey }) {
  return readFileSync(path.join(serverDirectory, remoteKey))
}

async function requestEtag({ remoteKey }) {
  const server = createPackServer({ packsDirectory: serverDirectory, logLevel: 'silent' })
  return (await server.inject(`/packs/${remoteKey}`)).headers.etag
}

test('builds the same bytes from the same recipe on another day', () => {
  const firstArchive = readArchive(buildPack())
  jest.useFakeTimers({ now: Date.now() + 86_400_000 })

  expect(readArchive(buildPack()).equals(firstArchive)).toBe(true)
})

test('keeps the ETag of an archive that is rebuilt unchanged', async () => {
  const firstEtag = await requestEtag(buildPack())

  expect(await requestEtag(buildPack())).toBe(firstEtag)
})

test('archives the manifest, the audio and the peaks without directories', () => {
  expect(Object.keys(unzipSync(readArchive(buildPack())))).toEqual([
    'pack.json',
    'clap-test.wav',
    'clap-test.wav.peaks',
  ])
})

test('keeps the other packs in the index', () => {
  buildPack({ id: 'first' })
  buildPack({ id: 'second' })
  buildPack({ id: 'first' })

  expect(readPackIndex(serverDirectory).map((entry) => entry.id)).toEqual(['first', 'second'])
})

test('removes the outdated archive of a rebuilt pack', () => {
  buildPack({ decayMs: 50 })
  const { remoteKey } = buildPack({ decayMs: 60 })

  expect(readdirSync(serverDirectory)).toEqual([remoteKey, 'index.json'])
})
