import { buildNote, buildPatternClip } from '../../../tests/support/factories'
import { addBar, deleteBar } from './barEdits'
import { addNote } from './noteEdits'
import { applyRoll, clearStep, createStepNote, fillSteps, setRollLength, setStepNote } from './stepEdits'

const DRUM = { pitch: 60, holdBeats: 0, isPitched: false, isMonophonic: false }
const BASS = { pitch: 29, holdBeats: 2.9, isPitched: true, isMonophonic: true }

function buildPattern(startBeats, overrides = {}) {
  return {
    ...buildPatternClip({ notes: startBeats.map((startBeat) => buildNote({ startBeat })) }).pattern,
    ...overrides,
  }
}

function listStartBeats(pattern) {
  return pattern.notes.map((note) => note.startBeat)
}

test('holds a bass step for the length of its sample', () => {
  expect(createStepNote(buildPattern([]), 2, BASS)).toMatchObject({ startBeat: 0.5, lengthBeats: 3, pitch: 29 })
})

test('shortens a held bass note to the start of a new one', () => {
  const pattern = buildPattern([], { notes: [buildNote({ lengthBeats: 4, pitch: 29 })] })

  expect(addNote(pattern, buildNote({ startBeat: 1, pitch: 36 }), BASS).notes[0].lengthBeats).toBe(1)
})

test('replaces a bass note that starts with a new one', () => {
  expect(addNote(buildPattern([0]), buildNote({ pitch: 36 }), BASS).notes).toMatchObject([{ pitch: 36 }])
})

test('ends a new note with the pattern', () => {
  expect(addNote(buildPattern([]), buildNote({ startBeat: 3, lengthBeats: 4 }), DRUM).notes[0].lengthBeats).toBe(1)
})

test('clears every note within a step', () => {
  expect(listStartBeats(clearStep(buildPattern([0, 0.25, 0.375, 0.5]), 1, DRUM))).toEqual([0, 0.5])
})

test('fills every second step of a bar of three', () => {
  expect(listStartBeats(fillSteps(buildPattern([0.25], { lengthBeats: 3 }), 2, DRUM))).toEqual([0, 0.5, 1, 1.5, 2, 2.5])
})

test('replaces only the straight note within a triplet step', () => {
  const pattern = buildPattern([0, 0.5, 1, 1.5], { stepsPerBeat: 3 })

  expect(listStartBeats(setStepNote(pattern, createStepNote(pattern, 1, DRUM), DRUM))).toEqual([0, 1 / 3, 1, 1.5])
})

test('holds a bass note again after the step that cut it is cleared', () => {
  const notes = [buildNote({ lengthBeats: 1, pitch: 29 }), buildNote({ startBeat: 1, pitch: 29 })]

  expect(clearStep(buildPattern([], { notes }), 4, BASS).notes).toMatchObject([{ lengthBeats: 3 }])
})

test('keeps the ramp of a roll when its hit count changes', () => {
  const note = buildNote({ roll: { hitCount: 3, ramp: 'pitchUp' } })

  expect(applyRoll(buildPattern([]), note, 6, DRUM).roll).toEqual({ hitCount: 6, ramp: 'pitchUp' })
})

test('clears the steps that a longer roll covers', () => {
  const pattern = buildPattern([0, 0.5, 1])

  expect(setRollLength(pattern, pattern.notes[0], 4, DRUM).notes).toMatchObject([{ lengthBeats: 1 }, { startBeat: 1 }])
})

test('adds a bar as a copy of the last', () => {
  expect(listStartBeats(addBar(buildPattern([0, 5], { lengthBeats: 8 }), 4))).toEqual([0, 5, 9])
})

test('adds no ninth bar', () => {
  expect(addBar(buildPattern([], { lengthBeats: 32 }), 4).lengthBeats).toBe(32)
})

test('moves the later bars forward when a bar is deleted', () => {
  expect(listStartBeats(deleteBar(buildPattern([1, 4, 10], { lengthBeats: 12 }), 1, 4))).toEqual([1, 6])
})
