import { buildAudioClip, buildPatternClip, buildSample } from '../../../tests/support/factories'
import { cutClip } from './splitClip'

/** At 120 BPM a beat is 500 ms, and the one-second sample is two beats. */
function cutAtBeat(clip, beat) {
  return cutClip(clip, beat, buildSample(), 120)
}

test('the two halves meet at the cut', () => {
  expect(cutAtBeat(buildAudioClip({ startBeat: 4 }), 4.5)).toMatchObject([
    { startBeat: 4, trimStartMs: 0, trimEndMs: 250 },
    { startBeat: 4.5, trimStartMs: 250, trimEndMs: 1000 },
  ])
})

test('a looped clip cut inside a repeat yields four clips', () => {
  expect(cutAtBeat(buildAudioClip({ loopCount: 6 }), 5)).toMatchObject([
    { startBeat: 0, loopCount: 2, trimStartMs: 0, trimEndMs: 1000 },
    { startBeat: 4, loopCount: 1, trimStartMs: 0, trimEndMs: 500 },
    { startBeat: 5, loopCount: 1, trimStartMs: 500, trimEndMs: 1000 },
    { startBeat: 6, loopCount: 3, trimStartMs: 0, trimEndMs: 1000 },
  ])
})

test('a cut within 10 ms of a repeat boundary moves to the boundary', () => {
  expect(cutAtBeat(buildAudioClip({ loopCount: 3 }), 2.01)).toMatchObject([
    { startBeat: 0, loopCount: 1 },
    { startBeat: 2, loopCount: 2 },
  ])
})

test('the first half of a reversed clip is the end of its sample', () => {
  expect(cutAtBeat(buildAudioClip({ reversed: true }), 0.5)).toMatchObject([
    { trimStartMs: 750, trimEndMs: 1000 },
    { trimStartMs: 0, trimEndMs: 750 },
  ])
})

test('a pattern is cut in beats', () => {
  expect(cutAtBeat(buildPatternClip(), 3)).toMatchObject([
    { startBeat: 0, trimEndBeat: 3 },
    { startBeat: 3, trimStartBeat: 3 },
  ])
})

test('the fades stay at the outer ends', () => {
  expect(cutAtBeat(buildAudioClip({ fadeInBeats: 0.25, fadeOutBeats: 0.5 }), 1)).toMatchObject([
    { fadeInBeats: 0.25, fadeOutBeats: 0 },
    { fadeInBeats: 0, fadeOutBeats: 0.5 },
  ])
})

test.each([0, 0.01, 1.99, 3])(
  'a cut at beat %p, outside the clip or within 10 ms of an end, changes nothing',
  (beat) => {
    const clip = buildAudioClip()

    expect(cutAtBeat(clip, beat)).toEqual([clip])
  },
)
