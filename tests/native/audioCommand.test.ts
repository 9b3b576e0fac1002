import { spawnSync } from 'node:child_process'
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { getBundledSample } from '../support/bundledSamples'
import { buildAudioClip, buildProject, buildTrack } from '../support/factories'
import { generateSine } from '../support/signal/generate'
import { measurePeak } from '../support/signal/measure'
import { encodeWav, parseWav } from '../support/signal/wav'

const SINE = generateSine({ frequencyHz: 440, frameCount: 4800 })

let directory

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'audio-command-'))
})
afterEach(() => rmSync(directory, { recursive: true }))

function runAudioCommand(commandName, inputContent, ...otherArguments) {
  const [inputPath, outputPath] = ['input', 'output.wav'].map((name) => path.join(directory, name))
  writeFileSync(inputPath, inputContent)
  const commandLine = ['dev/host/cli/start.cjs', commandName, inputPath, outputPath, ...otherArguments]
  const { status, stderr } = spawnSync(process.execPath, commandLine, { encoding: 'utf8' })
  return { status, stderr, wav: existsSync(outputPath) ? parseWav(readFileSync(outputPath)) : null }
}

function buildProjectJson(sampleId) {
  const clip = buildAudioClip({ sampleId, trimEndMs: 100 })
  return JSON.stringify(buildProject({ tracks: [buildTrack({ clips: [clip] })] }))
}

test('stretch multiplies the length by the ratio', () => {
  expect(runAudioCommand('stretch', encodeWav([SINE]), '1.5').wav.frameCount).toBe(7200)
})

test('stretch refuses a ratio that is not a number', () => {
  expect(runAudioCommand('stretch', encodeWav([SINE]), 'fast')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('RATIO'),
  })
})

test('import converts 48 kHz to 44.1 kHz', () => {
  expect(runAudioCommand('import', encodeWav([SINE], 48_000)).wav.frameCount).toBe(4410)
})

test("import prints the user's message and writes no file when it refuses", () => {
  expect(runAudioCommand('import', 'Not audio')).toEqual({ status: 1, stderr: 'Unsupported file\n', wav: null })
})

test('render exports a project that uses a bundled sample', () => {
  const { wav } = runAudioCommand('render', buildProjectJson(getBundledSample('Kick Punch').id))

  expect(measurePeak(wav.channels[0])).toBeGreaterThan(0.1)
})

test('render names a sample that the library lacks', () => {
  expect(runAudioCommand('render', buildProjectJson('no-such-sample')).stderr).toContain('no-such-sample')
})

test('an unknown command prints the usage', () => {
  expect(runAudioCommand('reverse', '')).toMatchObject({ status: 1, stderr: expect.stringContaining('Usage') })
})
