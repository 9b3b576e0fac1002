import { buildAudioClip, buildProject, buildSample, buildTrack, indexSamples } from '../../../tests/support/factories'
import { updateTrack } from '../projectTree'
import { compileGainEnvelope, compileMix } from './mix'

const samples = indexSamples(buildSample())
const DUCKED_TRACKS = [{ id: 'kick' }, { id: 'bass', ducking: { sourceTrackId: 'kick', depth: 0.75, releaseMs: 100 } }]

function compileTracks(tracks, soloTrackId = null) {
  const project = buildProject({
    bpm: 120,
    tracks: tracks.map((track) => buildTrack({ volume: 0.5, clips: [buildAudioClip({ startBeat: 2 })], ...track })),
  })
  return compileMix({ project, samples, soloTrackId })
}

function changeTrack(mix, trackId, changes) {
  return compileMix({ ...mix, project: updateTrack(mix.project, trackId, (track) => ({ ...track, ...changes })) }, mix)
}

function listGains(mix) {
  return mix.tracks.map((track) => track.gain)
}

test('plays only soloed tracks that are not muted', () => {
  expect(listGains(compileTracks([{}, { solo: true }, { solo: true, muted: true }]))).toEqual([0, 0.5, 0])
})

test('lets a temporary solo override mute and solo', () => {
  expect(listGains(compileTracks([{ id: 'kick', muted: true }, { solo: true }], 'kick'))).toEqual([0.5, 0])
})

test('silences the other tracks when an edit solos one', () => {
  expect(listGains(changeTrack(compileTracks([{ id: 'kick' }, {}]), 'kick', { solo: true }))).toEqual([0.5, 0])
})

test('keeps the identity of a track that an edit did not touch', () => {
  const mix = compileTracks([...DUCKED_TRACKS, { id: 'hats' }])

  expect(changeTrack(mix, 'hats', { clips: [] }).tracks[1]).toBe(mix.tracks[1])
})

test('keeps the events of a track whose volume changed', () => {
  const mix = compileTracks([{ id: 'kick' }])

  expect(changeTrack(mix, 'kick', { volume: 1 }).tracks[0].trackEvents).toBe(mix.tracks[0].trackEvents)
})

test('compiles no events before they are read', () => {
  expect(compileTracks(DUCKED_TRACKS).tracks.map(({ trackEvents }) => trackEvents.isComputed())).toEqual([false, false])
})

test('compiles a track again when its sample changes', () => {
  const mix = compileTracks([{}])

  const nextMix = compileMix({ ...mix, samples: indexSamples(buildSample({ downloaded: false })) }, mix)

  expect(nextMix.tracks[0].trackEvents.getValue().events).toEqual([])
})

test("completes a ducking dip at the source's hit and recovers over the release", () => {
  expect(compileGainEnvelope(compileTracks(DUCKED_TRACKS).tracks[1])).toEqual([
    { frame: 44_100 - 221, gain: 1 },
    { frame: 44_100, gain: 0.25 },
    { frame: 44_100 + 4410, gain: 1 },
  ])
})

test('moves a ducking dip with the clip of its source', () => {
  const mix = changeTrack(compileTracks(DUCKED_TRACKS), 'kick', { clips: [buildAudioClip({ startBeat: 0 })] })

  expect(compileGainEnvelope(mix.tracks[1])[0]).toEqual({ frame: 0, gain: 0.25 })
})

test('stops ducking when the source is muted', () => {
  expect(compileGainEnvelope(changeTrack(compileTracks(DUCKED_TRACKS), 'kick', { muted: true }).tracks[1])).toEqual([])
})
