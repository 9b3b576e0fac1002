import {
  buildNote,
  buildPatternClip,
  buildProject,
  buildSample,
  buildTrack,
  indexSamples,
} from '../../../tests/support/factories'
import { compileTrack } from './compileTrack'

/** At 105 BPM a beat is 25,200 frames, which every roll and swing position divides. */
const BEAT_FRAMES = 25_200
const BASS = { track: { category: 'bass' }, sample: { rootNote: 36, durationMs: 3000 } }

function compileClips(clips, { sample = {}, track = {}, song = {} } = {}) {
  return compileTrack(
    buildTrack({
      ...track,
      clips: clips.map((clip) => buildPatternClip({ ...clip, notes: clip.notes.map(buildNote) })),
    }),
    buildProject({ bpm: 105, ...song }),
    indexSamples(buildSample(sample)),
  ).trackEvents.getValue().events
}

function listStartBeats(events) {
  return events.map((event) => event.startFrame / BEAT_FRAMES)
}

test("tunes a note by the sample's root note and the track's pitch", () => {
  const events = compileClips([{ notes: [{ pitch: 43 }] }], { sample: { rootNote: 36 }, track: { pitchSemitones: 5 } })

  expect(events[0].rate).toBe(2)
})

test('lets a drum ring out past its note', () => {
  expect(compileClips([{ notes: [{}] }])).toMatchObject([{ lengthFrames: 44_100, fadeOutFrames: 0 }])
})

test('repeats only the notes inside the trim', () => {
  const notes = [0, 1, 2, 3].map((startBeat) => ({ startBeat }))

  const events = compileClips([{ notes, startBeat: 8, trimStartBeat: 0.5, trimEndBeat: 3, loopCount: 2 }])

  expect(listStartBeats(events)).toEqual([8.5, 9.5, 11, 12])
})

test('moves every second sixteenth to the triplet position at full swing', () => {
  const notes = [0, 0.25, 0.5, 0.75].map((startBeat) => ({ startBeat }))

  expect(listStartBeats(compileClips([{ notes }], { song: { swing: 1 } }))).toEqual([0, 1 / 3, 1 / 2, 5 / 6])
})

test('keeps triplets even at full swing', () => {
  const notes = [0, 1 / 3, 2 / 3].map((startBeat) => ({ startBeat }))

  expect(listStartBeats(compileClips([{ notes }], { song: { swing: 1 } }))).toEqual([0, 1 / 3, 2 / 3])
})

test("raises the volume of a roll evenly to the note's velocity", () => {
  const events = compileClips([{ notes: [{ velocity: 0.5, roll: { hitCount: 4, ramp: 'volumeUp' } }] }])

  expect(events.map((event) => event.startGain)).toEqual([0.125, 0.25, 0.375, 0.5])
})

test('lowers the pitch of a roll by a fifth', () => {
  const events = compileClips([{ notes: [{ roll: { hitCount: 2, ramp: 'pitchDown' } }] }])

  expect(events.map((event) => event.rate)).toEqual([1, 2 ** (-7 / 12)])
})

test('plays a chord on a synth track', () => {
  expect(compileClips([{ notes: [{ pitch: 60 }, { pitch: 63 }] }], { track: { category: 'synth' } })).toHaveLength(2)
})

test('plays one of two simultaneous notes on a bass track', () => {
  expect(compileClips([{ notes: [{ pitch: 36 }, { pitch: 39 }] }], BASS)).toHaveLength(1)
})

test('cuts a bass note at a note of another clip', () => {
  const notes = [{ pitch: 36, lengthBeats: 4 }]

  expect(compileClips([{ notes }, { notes, startBeat: 1 }], BASS)[0].lengthFrames).toBe(BEAT_FRAMES)
})

test('cuts a held note at the end of a trimmed clip', () => {
  const events = compileClips([{ notes: [{ pitch: 36, lengthBeats: 4 }], trimEndBeat: 1 }], BASS)

  expect(events[0].lengthFrames).toBe(BEAT_FRAMES)
})

test('compiles a split pattern like the unsplit one', () => {
  const notes = [
    { pitch: 36, lengthBeats: 2 },
    { pitch: 43, startBeat: 2, lengthBeats: 1, glide: true },
  ]

  const events = compileClips(
    [
      { notes, trimEndBeat: 1 },
      { notes, startBeat: 1, trimStartBeat: 1 },
    ],
    BASS,
  )

  expect(events).toEqual(compileClips([{ notes }], BASS))
})

test('continues the sample through a glide from a held note', () => {
  const notes = [
    { pitch: 36, lengthBeats: 1 },
    { pitch: 48, startBeat: 1, glide: true },
  ]

  expect(compileClips([{ notes }], BASS)[1]).toMatchObject({ offsetFrames: BEAT_FRAMES, glideStartRate: 1, rate: 2 })
})

test('triggers the sample again for a glide from a note that has decayed', () => {
  const notes = [
    { pitch: 36, lengthBeats: 2.25 },
    { pitch: 48, startBeat: 2.25, glide: true },
  ]

  expect(compileClips([{ notes }], BASS)[1]).toMatchObject({ offsetFrames: 0, glideStartRate: 1, rate: 2 })
})

test('plays each hit of a reversed pattern backwards', () => {
  expect(compileClips([{ notes: [{}], reversed: true }])).toMatchObject([{ offsetFrames: 44_099, rate: -1 }])
})

test("plays only the clip's region of the sample, with its fades", () => {
  const sampleRegion = { startMs: 100, endMs: 500, startFadeMs: 20, endFadeMs: 40 }

  expect(compileClips([{ notes: [{ pitch: 72 }], sampleRegion }])).toMatchObject([
    { offsetFrames: 4410, rate: 2, lengthFrames: 8820, fadeInFrames: 441, fadeOutFrames: 882 },
  ])
})

test.each([
  ['direction', { reversed: true }, { rate: -1 }],
  ['region', { sampleRegion: { startMs: 100, endMs: 500, startFadeMs: 0, endFadeMs: 0 } }, { offsetFrames: 4410 }],
])('keeps the %s of a clip that shares its pattern with another', (_, overrides, expectedEvent) => {
  const clip = { notes: [], pattern: buildPatternClip({ notes: [buildNote()] }).pattern }

  expect(compileClips([clip, { ...clip, startBeat: 4, ...overrides }])[1]).toMatchObject(expectedEvent)
})
