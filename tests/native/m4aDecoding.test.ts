// Playing an M4A export decodes it one range at a time.
import { execFileSync } from 'node:child_process'

import { SAMPLE_RATE } from '@/config/limits'

import { createEngine } from '../support/engine'
import { generateSine } from '../support/signal/generate'
import { measureMaxDifference } from '../support/signal/measure'
import { encodeWav } from '../support/signal/wav'

const M4A_FILE = { root: 'documents', path: 'export.m4a' }
const SINE = generateSine({ frequencyHz: 440, frameCount: 3 * SAMPLE_RATE })

test.each([
  [0, SAMPLE_RATE],
  [SAMPLE_RATE, 2 * SAMPLE_RATE],
  [2 * SAMPLE_RATE, SINE.length],
])('decodes frames %p to %p of an M4A file as ffmpeg does', async (startFrame, endFrame) => {
  const engine = createEngine()
  const m4aPath = await engine.fileSystem.getWritablePath(M4A_FILE)
  execFileSync('ffmpeg', ['-v', 'fatal', '-i', '-', m4aPath], { input: encodeWav([SINE]) })
  const expectedBytes = execFileSync('ffmpeg', ['-v', 'fatal', '-i', m4aPath, '-f', 'f32le', '-'])
  const expected = new Float32Array(new Uint8Array(expectedBytes).buffer)

  const [decoded] = engine.backend.readChannels(await engine.backend.decodeFile(M4A_FILE, { startFrame, endFrame }))

  expect(decoded).toHaveLength(endFrame - startFrame)
  expect(measureMaxDifference(expected.subarray(startFrame, endFrame), decoded)).toBeLessThan(1 / 32_768)
})
