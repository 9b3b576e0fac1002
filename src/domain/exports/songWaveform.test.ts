import { buildAudioClip, buildProject, buildSample, buildTrack, indexSamples } from '../../../tests/support/factories'
import { compileMix } from '../events/mix'
import { createSongWaveform } from './songWaveform'

/** Returns the level in the middle of each beat of a one-bar song, in which the sample lasts one beat. */
function getBeatLevels(tracks) {
  const mix = compileMix({
    project: buildProject({ bpm: 60, tracks }),
    samples: indexSamples(buildSample()),
    soloTrackId: null,
  })
  const levels = createSongWaveform(mix, new Map([['sample', new Uint8Array(345).fill(100)]]))
  return [0.5, 1.5, 2.5, 3.5].map((beat) => levels[(levels.length * beat) / 4])
}

test('shows a clip at its position', () => {
  expect(getBeatLevels([buildTrack({ clips: [buildAudioClip({ startBeat: 2 })] })])).toEqual([0, 0, 255, 0])
})

test('scales each track by its volume', () => {
  const loudTrack = buildTrack({ volume: 1, clips: [buildAudioClip()] })
  const quietTrack = buildTrack({ volume: 0.2, clips: [buildAudioClip({ startBeat: 1 })] })

  expect(getBeatLevels([loudTrack, quietTrack])).toEqual([255, 51, 0, 0])
})

test('is flat when every track is muted', () => {
  expect(getBeatLevels([buildTrack({ muted: true, clips: [buildAudioClip()] })])).toEqual([0, 0, 0, 0])
})
