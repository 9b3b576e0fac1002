import {
  buildAudioClip,
  buildPatternClip,
  buildProject,
  buildSample,
  buildTrack,
  indexSamples,
} from '../../../tests/support/factories'
import { trimClip } from './trimClip'

/** At 120 BPM a beat is 500 ms, and the one-second sample is two beats. */
function trimOnlyClip(clip, edge, deltaBeats, sample = buildSample()) {
  const project = buildProject({ bpm: 120, tracks: [buildTrack({ id: 'track', clips: [clip] })] })
  const address = { trackId: 'track', clipId: clip.id }
  return trimClip(project, address, edge, deltaBeats, indexSamples(sample)).tracks[0].clips[0]
}

test('trimming the start keeps the remaining audio in position', () => {
  expect(trimOnlyClip(buildAudioClip({ startBeat: 4 }), 'start', 0.5)).toMatchObject({
    startBeat: 4.5,
    trimStartMs: 250,
  })
})

test("a loop is trimmed in its own tempo, not the project's", () => {
  expect(trimOnlyClip(buildAudioClip(), 'end', -0.5, buildSample({ originalBpm: 60 })).trimEndMs).toBe(500)
})

test('the start of a reversed clip is the end of its sample', () => {
  const clip = trimOnlyClip(buildAudioClip({ reversed: true }), 'start', 0.5)

  expect(clip).toMatchObject({ startBeat: 0.5, trimStartMs: 0, trimEndMs: 750 })
})

test('a clip is never shorter than 10 ms', () => {
  expect(trimOnlyClip(buildAudioClip(), 'end', -99).trimEndMs).toBeCloseTo(10)
})

test('the end never passes the end of the sample', () => {
  expect(trimOnlyClip(buildAudioClip({ trimEndMs: 400 }), 'end', 99).trimEndMs).toBe(1000)
})

test('the start never moves before beat 0', () => {
  const clip = trimOnlyClip(buildAudioClip({ startBeat: 0.5, trimStartMs: 800 }), 'start', -99)

  expect(clip).toMatchObject({ startBeat: 0, trimStartMs: 550 })
})

test('a pattern is trimmed in beats', () => {
  expect(trimOnlyClip(buildPatternClip(), 'start', 1)).toMatchObject({ startBeat: 1, trimStartBeat: 1, trimEndBeat: 4 })
})

test('extending an untrimmed clip changes nothing', () => {
  const clip = buildAudioClip()

  expect(trimOnlyClip(clip, 'end', 1)).toBe(clip)
})
