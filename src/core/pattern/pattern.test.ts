import { addBar } from '@/domain/pattern/barEdits'
import { createRandom } from '@/domain/random'

import { buildAudioClip, buildPatternClip, buildSample, buildTrack } from '../../../tests/support/factories'
import { openNewProject, startAudioApp } from '../../../tests/support/playback'
import { getOpenProject } from '../editor/editor'
import { putSamples } from '../library/samples'
import { editPattern, findOpenPattern, followKick, randomizePattern } from './editPattern'
import { createPatternOnLane, editClipAsPattern } from './openPattern'

const ADDRESS = { trackId: 'track', clipId: 'clip' }

/** The default sample is a one-second kick, which lasts two beats. */
async function startWithClip(clip, { otherTracks = [], beatsPerBar = 4 } = {}) {
  const app = await startAudioApp()
  putSamples(app, [
    buildSample(),
    buildSample({ id: 'loop', originalBpm: 120 }),
    buildSample({ id: 'bass', role: 'bass808', rootNote: 29 }),
  ])
  const track = buildTrack({ id: 'track', clips: [{ ...clip, id: 'clip' }] })
  const project = openNewProject(app, { bpm: 120, beatsPerBar, tracks: [track, ...otherTracks] })
  return { app, openPattern: findOpenPattern(project, ADDRESS, app.stores.library.getState().samples) }
}

function getClips(app) {
  return getOpenProject(app).tracks[0].clips
}

test('turns a repeated one-shot into a pattern with a note for each repeat', async () => {
  const { app } = await startWithClip(buildAudioClip({ startBeat: 5, loopCount: 3 }))

  editClipAsPattern(app, ADDRESS)

  expect(getClips(app)).toMatchObject([
    { startBeat: 4, pattern: { lengthBeats: 8, notes: [{ startBeat: 1 }, { startBeat: 3 }, { startBeat: 5 }] } },
  ])
})

test('keeps the trims and the fade of a single hit as the sound of its pattern', async () => {
  const { app } = await startWithClip(buildAudioClip({ trimStartMs: 200, trimEndMs: 700, fadeOutBeats: 0.5 }))

  editClipAsPattern(app, ADDRESS)

  expect(getClips(app)).toMatchObject([{ fadeOutBeats: 0, sampleRegion: { startMs: 200, endMs: 700, endFadeMs: 250 } }])
})

test('keeps a fade over the repeats of a one-shot as the fade of its pattern', async () => {
  const { app } = await startWithClip(buildAudioClip({ loopCount: 4, fadeInBeats: 6 }))

  editClipAsPattern(app, ADDRESS)

  expect(getClips(app)).toMatchObject([{ kind: 'pattern', fadeInBeats: 6, sampleRegion: null }])
})

test('keeps the repeats that do not fit in eight bars as an audio clip', async () => {
  const { app } = await startWithClip(buildAudioClip({ loopCount: 20 }))

  editClipAsPattern(app, ADDRESS)

  expect(getClips(app)).toMatchObject([
    { kind: 'pattern', trimEndBeat: 32 },
    { kind: 'audio', startBeat: 32, loopCount: 4 },
  ])
})

test('does not turn a loop into a pattern', async () => {
  const { app } = await startWithClip(buildAudioClip({ sampleId: 'loop' }))

  editClipAsPattern(app, ADDRESS)

  expect(getClips(app)[0].kind).toBe('audio')
})

test('creates a pattern that fills the tapped bar and takes the next letter', async () => {
  const { app } = await startWithClip(buildPatternClip(), { beatsPerBar: 5 })

  createPatternOnLane(app, 'track', 12.7)

  expect(getClips(app)[1]).toMatchObject({ startBeat: 10, pattern: { name: 'Pattern B', lengthBeats: 5, notes: [] } })
})

test('keeps the length of a looped clip when its pattern gains a bar', async () => {
  const { app, openPattern } = await startWithClip(buildPatternClip({ loopCount: 4 }))

  editPattern(app, openPattern, (pattern) => addBar(pattern, 4))

  expect(getClips(app)).toMatchObject([{ trimEndBeat: 8, loopCount: 2 }])
})

test('follows the kicks that play during the pattern', async () => {
  const otherTracks = [buildTrack({ clips: [buildAudioClip({ startBeat: 0.5, loopCount: 8 })] })]
  const { app, openPattern } = await startWithClip(buildPatternClip({ sampleId: 'bass', startBeat: 4 }), {
    otherTracks,
  })

  followKick(app, openPattern, createRandom(1))

  expect(getClips(app)[0].pattern.notes.map((note) => note.startBeat)).toEqual([0.5, 2.5])
})

test('follows a kick that enters during a later repeat', async () => {
  const otherTracks = [buildTrack({ clips: [buildAudioClip({ startBeat: 9 })] })]
  const { app, openPattern } = await startWithClip(buildPatternClip({ sampleId: 'bass', loopCount: 4 }), {
    otherTracks,
  })

  followKick(app, openPattern, createRandom(1))

  expect(getClips(app)[0].pattern.notes).toMatchObject([{ startBeat: 1 }])
})

test('randomizes a pattern without glides on a track that is not a bass', async () => {
  const { app, openPattern } = await startWithClip(buildPatternClip({ sampleId: 'bass', lengthBeats: 32 }))

  randomizePattern(app, openPattern, createRandom(1))

  expect(new Set(getClips(app)[0].pattern.notes.map((note) => note.glide))).toEqual(new Set([false]))
})

test('asks for a kick when there is none to follow', async () => {
  const { app, openPattern } = await startWithClip(buildPatternClip({ sampleId: 'bass' }))

  followKick(app, openPattern, createRandom(1))

  expect(app.stores.toast.getState().message.text).toBe('Put a kick under this pattern first.')
})
