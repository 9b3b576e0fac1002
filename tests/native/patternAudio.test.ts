import { ROLL_HIT_COUNTS } from '@/domain/pattern/pattern'

import { buildNote } from '../support/factories'
import { addSignalSample, buildNoteTrack, renderProject, startAudioApp } from '../support/playback'
import { generateImpulse, generateSine } from '../support/signal/generate'
import {
  findOnsetFrames,
  measureFrequencyHz,
  measureMaxDifference,
  measureMaxStep,
  measurePeak,
} from '../support/signal/measure'

const BEAT_FRAMES = (60 * 44_100) / 143
const A1 = 33

/** Renders `notes` at 143 BPM on a bass track whose 808 is a steady 55 Hz sine. */
async function renderBassLine(...notes) {
  const app = await startAudioApp()
  const signal = generateSine({ frequencyHz: 55, amplitude: 0.5, frameCount: 6 * 44_100 })
  const sample = await addSignalSample(app, signal, { rootNote: A1 })
  const track = buildNoteTrack(sample, { notes: notes.map((note) => buildNote(note)) }, { category: 'bass' })
  return (await renderProject(app, { bpm: 143, tracks: [track] })).left
}

function renderGlides() {
  return renderBassLine(
    { startBeat: 0, lengthBeats: 1, pitch: A1 },
    { startBeat: 1, lengthBeats: 1, pitch: A1 + 12, glide: true },
    { startBeat: 2, lengthBeats: 1, pitch: A1 + 7, glide: true },
  )
}

function listPeriodFrames(signal) {
  const crossings = [...signal.keys()].filter((frame) => signal[frame - 1] < 0 && signal[frame] >= 0)
  return crossings.slice(1).map((frame, index) => frame - crossings[index])
}

test.each(ROLL_HIT_COUNTS)('plays each hit of a roll of %i on its exact frame at 143 BPM', async (hitCount) => {
  const app = await startAudioApp()
  const impulse = await addSignalSample(app, generateImpulse())
  const notes = [buildNote({ startBeat: 3.25, lengthBeats: 0.25, roll: { hitCount, ramp: 'none' } })]
  const hitBeats = [0, 4, 8, 12].flatMap((barBeat) =>
    Array.from({ length: hitCount }, (_, hit) => barBeat + 3.25 + hit / (4 * hitCount)),
  )

  const { left } = await renderProject(app, { bpm: 143, tracks: [buildNoteTrack(impulse, { notes, loopCount: 4 })] })

  expect(findOnsetFrames(left)).toEqual(hitBeats.map((beat) => Math.round(beat * BEAT_FRAMES)))
})

test('ends a glide within 2 cents of its note', async () => {
  const output = await renderGlides()

  const frequencyHz = measureFrequencyHz(output.subarray(1.5 * BEAT_FRAMES, 2 * BEAT_FRAMES))

  expect(Math.abs(1200 * Math.log2(frequencyHz / 110))).toBeLessThan(2)
})

test('passes through the pitches between the notes of a glide', async () => {
  const periods = listPeriodFrames((await renderGlides()).subarray(0, 2 * BEAT_FRAMES))

  const stepsInSemitones = periods.slice(1).map((period, index) => Math.abs(12 * Math.log2(periods[index] / period)))

  expect(Math.max(...stepsInSemitones)).toBeLessThan(2)
})

test('keeps the waveform continuous through consecutive glides', async () => {
  const output = await renderGlides()

  // The steepest step of a 110 Hz sine of amplitude 0.5 is 0.0078.
  expect(measureMaxStep(output)).toBeLessThan(0.008)
})

test('plays only the new note after it cuts a held 808', async () => {
  const newNote = { startBeat: 1.25, lengthBeats: 1, pitch: A1 + 5 }
  const cutFrame = Math.round(1.25 * BEAT_FRAMES)

  const withHeldNote = await renderBassLine({ lengthBeats: 4, pitch: A1 }, newNote)
  const withoutHeldNote = await renderBassLine(newNote)

  expect(measurePeak(withoutHeldNote)).toBeCloseTo(0.5, 2)
  expect(measureMaxDifference(withHeldNote.subarray(cutFrame), withoutHeldNote.subarray(cutFrame))).toBe(0)
})

test('cuts 808 notes without a click', async () => {
  const notes = Array.from({ length: 16 }, (_, step) => ({
    startBeat: step / 4,
    lengthBeats: 1,
    pitch: A1 + (step % 7),
  }))

  expect(measureMaxStep(await renderBassLine(...notes))).toBeLessThan(0.01)
})
