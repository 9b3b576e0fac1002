import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { generateImpulse } from '../../tests/support/signal/generate'
import { encodeWav } from '../../tests/support/signal/wav'
import { createManifest } from '../builder/pack'
import { readVendorPack } from './vendorPack'

const WAV_BYTES = encodeWav([generateImpulse()])
let vendorDirectory

beforeEach(() => {
  vendorDirectory = mkdtempSync(path.join(tmpdir(), 'trunkline-vendor-'))
})

afterEach(() => rmSync(vendorDirectory, { recursive: true }))

function buildManifest(contentsByPath, options) {
  for (const [relativePath, contents] of Object.entries(contentsByPath)) {
    const filePath = path.join(vendorDirectory, relativePath)
    mkdirSync(path.dirname(filePath), { recursive: true })
    writeFileSync(filePath, contents)
  }
  return createManifest(readVendorPack(vendorDirectory, options))
}

function listNames(manifest) {
  return manifest.samples.map((sample) => sample.name)
}

test('finds WAV files in subdirectories, whatever the case of the extension', () => {
  const manifest = buildManifest({ 'Drums/Kicks/Big_Kick.WAV': WAV_BYTES, 'Snare.wav': WAV_BYTES })

  expect(listNames(manifest)).toEqual(['Big Kick', 'Snare'])
})

test('ignores macOS metadata and files of other types', () => {
  const manifest = buildManifest({
    'Kick.wav': WAV_BYTES,
    '._Kick.wav': 'x',
    '__MACOSX/Kick.wav': 'x',
    'Kick.wav.asd': 'x',
  })

  expect(listNames(manifest)).toEqual(['Kick'])
})

test('numbers equal names from different directories', () => {
  expect(listNames(buildManifest({ 'A/Kick.wav': WAV_BYTES, 'B/Kick.wav': WAV_BYTES }))).toEqual(['Kick', 'Kick 2'])
})

test('gives distinct ids to names that differ only in symbols or non-Latin letters', () => {
  const names = ['808 C.wav', '808 C#.wav', 'бочка.wav', '🔥.wav', '_.wav', `${'Long '.repeat(30)}.wav`]

  const manifest = buildManifest(Object.fromEntries(names.map((name) => [name, WAV_BYTES])))

  expect(new Set(manifest.samples.map((sample) => sample.id)).size).toBe(names.length)
})

test("keeps a sample's id when a file with the same name is added", () => {
  const [original] = buildManifest({ 'B/Kick.wav': WAV_BYTES }).samples

  expect(buildManifest({ 'A/Kick.wav': WAV_BYTES }).samples[1].id).toBe(original.id)
})

test("derives the pack's id from its title", () => {
  expect(buildManifest({ 'Kick.wav': WAV_BYTES }, { title: 'Café Trap, Vol. 2' }).id).toBe('cafe-trap-vol-2')
})

test('names every file that cannot be converted', () => {
  const files = {
    'Empty.wav': '',
    'Good.wav': WAV_BYTES,
    'Header.wav': WAV_BYTES.subarray(0, 44),
    'Sub/Text.wav': 'text',
  }

  expect(() => buildManifest(files)).toThrow(/Empty\.wav: .*\n {2}Header\.wav: .*\n {2}Sub\/Text\.wav: /)
})

test('rejects a directory without WAV files', () => {
  expect(() => buildManifest({ 'Kick.mp3': 'x' })).toThrow('contains no WAV files')
})

test('rejects the title of a built-in pack', () => {
  expect(() => buildManifest({ 'Kick.wav': WAV_BYTES }, { title: 'Essentials' })).toThrow('belongs to a built-in pack')
})
