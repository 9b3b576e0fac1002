import {
  buildAudioClip,
  buildNote,
  buildPatternClip,
  buildProject,
  buildSample,
  buildTrack,
  indexSamples,
} from '../../../tests/support/factories'
import { replaceTrackSample } from './replaceTrackSample'

function swapSample(trackOverrides, newOverrides = {}, oldOverrides = {}) {
  const project = buildProject({ tracks: [buildTrack({ id: 'track', ...trackOverrides })] })
  const newSample = buildSample({ id: 'new', name: 'Snare', ...newOverrides })
  return replaceTrackSample(project, 'track', newSample, indexSamples(buildSample(oldOverrides), newSample)).tracks[0]
}

test('a one-shot clip plays the whole new sample', () => {
  const { clips } = swapSample({ clips: [buildAudioClip({ trimStartMs: 500 })] }, { durationMs: 300 })

  expect(clips).toMatchObject([{ sampleId: 'new', trimStartMs: 0, trimEndMs: 300 }])
})

test('a shorter loop repeats to fill the same beats', () => {
  const clips = [buildAudioClip({ trimEndMs: 8000 })]

  const track = swapSample({ clips }, { originalBpm: 120, durationMs: 2000 }, { originalBpm: 60, durationMs: 8000 })

  expect(track.clips).toMatchObject([{ trimEndMs: 2000, loopCount: 2 }])
})

test('a longer loop ends with a partial repeat where the old clip ended', () => {
  const clips = [buildAudioClip({ trimEndMs: 2000, loopCount: 3 })]

  const track = swapSample({ clips }, { originalBpm: 120, durationMs: 4000 }, { originalBpm: 120, durationMs: 2000 })

  expect(track.clips).toMatchObject([
    { startBeat: 0, trimEndMs: 4000, loopCount: 1 },
    { startBeat: 8, trimEndMs: 2000, loopCount: 1 },
  ])
})

test('clips of other samples on the track are kept', () => {
  const otherClip = buildAudioClip({ sampleId: 'other' })

  expect(swapSample({ clips: [buildAudioClip(), otherClip] }).clips[1]).toBe(otherClip)
})

test("a pitched pattern moves by whole octaves towards the new sample's root note", () => {
  const clips = [buildPatternClip({ notes: [buildNote({ pitch: 32 })] })]

  expect(swapSample({ clips }, { rootNote: 55 }, { rootNote: 29 }).clips[0].pattern.notes[0].pitch).toBe(56)
})

test('a track that is named after its sample takes the new name', () => {
  expect(swapSample({ name: 'Kick 2' }).name).toBe('Snare')
})

test('a name that the user chose is kept', () => {
  expect(swapSample({ name: 'Low end' }).name).toBe('Low end')
})
