import { buildAudioClip, buildProject, buildSample, buildTrack, indexSamples } from '../../../tests/support/factories'
import { compileTrack } from './compileTrack'

/** One bar at 120 BPM. */
const LOOP = { originalBpm: 120, durationMs: 2000 }

function compileClips(clips, { sample = {}, track = {}, song = {} } = {}) {
  const audioClips = clips.map((clip) => buildAudioClip({ trimEndMs: sample.durationMs ?? 1000, ...clip }))
  const { sources, trackEvents } = compileTrack(
    buildTrack({ ...track, clips: audioClips }),
    buildProject({ bpm: 120, ...song }),
    indexSamples(buildSample(sample)),
  )
  return { sources, ...trackEvents.getValue() }
}

test('rounds the start of each repeat from its absolute position', () => {
  const { events } = compileClips([{ loopCount: 64 }], { sample: LOOP, song: { bpm: 110 } })

  expect(events[63].startFrame).toBe(Math.round((63 * 4 * 60 * 44_100) / 110))
})

test('plays both of two overlapping clips, in song order', () => {
  const { events } = compileClips([{ startBeat: 1 }, { startBeat: 0 }])

  expect(events).toMatchObject([
    { startFrame: 0, lengthFrames: 44_100 },
    { startFrame: 22_050, lengthFrames: 44_100 },
  ])
})

test('plays nothing for a clip whose sample is missing', () => {
  expect(compileClips([{ sampleId: 'deleted' }])).toMatchObject({ events: [], sources: [] })
})

test('plays nothing for a clip whose pack was removed', () => {
  expect(compileClips([{}], { sample: { downloaded: false } })).toMatchObject({ events: [], sources: [] })
})

test('halves the length of a short one-shot pitched up an octave', () => {
  const { events } = compileClips([{}], { sample: { durationMs: 400 }, track: { pitchSemitones: 12 } })

  expect(events).toMatchObject([{ rate: 2, lengthFrames: 8820 }])
})

test('keeps the length of a one-second sample pitched up an octave by stretching it first', () => {
  expect(compileClips([{}], { track: { pitchSemitones: 12 } })).toMatchObject({
    events: [{ rate: 2, lengthFrames: 44_100 }],
    sources: [{ frameCount: 88_200 }],
  })
})

test('stretches only the 20-second block of a long loop that its clips use', () => {
  const sample = { originalBpm: 120, durationMs: 300_000 }

  const { sources } = compileClips([{ trimStartMs: 45_000, trimEndMs: 47_000 }], { sample, song: { bpm: 60 } })

  expect(sources[0].range).toEqual({ startFrame: 40 * 44_100, endFrame: 60 * 44_100 })
})

test.each([
  [true, 2 ** (-2 / 12)],
  [false, 1],
])('plays a G minor loop in an F minor song, with followsKey %s, at rate %d', (followsKey, rate) => {
  const sample = { ...LOOP, key: { tonic: 7, scale: 'minor' } }

  expect(compileClips([{}], { sample, track: { followsKey } }).events[0].rate).toBe(rate)
})

test('does not fade an untrimmed one-shot', () => {
  expect(compileClips([{}]).events).toMatchObject([{ fadeInFrames: 0, fadeOutFrames: 0 }])
})

test('does not fade between the repeats of an untrimmed loop', () => {
  const { events } = compileClips([{ loopCount: 2 }], { sample: LOOP })

  expect(events).toMatchObject([{ fadeOutFrames: 0 }, { fadeInFrames: 0 }])
})

test('fades between the halves of a split clip whose gains differ', () => {
  const { events } = compileClips([{ trimEndMs: 500 }, { startBeat: 1, trimStartMs: 500, gainDb: -6 }])

  expect(Math.min(events[0].fadeOutFrames, events[1].fadeInFrames)).toBeGreaterThan(0)
})

test('counts a split clip as one onset', () => {
  expect(compileClips([{ trimEndMs: 500 }, { startBeat: 1, trimStartMs: 500 }]).onsetFrames).toEqual([0])
})

test('plays a reversed clip backwards from the last frame of its trim', () => {
  const { events } = compileClips([{ trimEndMs: 500, reversed: true }])

  expect(events).toMatchObject([{ offsetFrames: 22_049, rate: -1, lengthFrames: 22_050 }])
})

test('converts the gain of a clip from decibels', () => {
  expect(compileClips([{ gainDb: -20 }]).events).toMatchObject([{ startGain: 0.1, endGain: 0.1 }])
})

test('spreads the fades of a clip over its repeats', () => {
  const { events } = compileClips([{ loopCount: 3, fadeInBeats: 4, fadeOutBeats: 1 }])

  expect(events.map(({ startFrame, startGain, endGain }) => [startFrame, startGain, endGain])).toEqual([
    [0, 0, 0.5],
    [44_100, 0.5, 1],
    [88_200, 1, 1],
    [110_250, 1, 0],
  ])
})

test('shrinks fades that are together longer than the clip', () => {
  const { events } = compileClips([{ fadeInBeats: 8, fadeOutBeats: 8 }])

  expect(events).toMatchObject([{ lengthFrames: 22_050, endGain: 1 }, { startGain: 1 }])
})
