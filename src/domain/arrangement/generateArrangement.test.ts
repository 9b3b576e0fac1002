import fc from 'fast-check'

import { buildProject } from '../../../tests/support/factories'
import { buildStyledProject, BUNDLED_SAMPLES, getPartTrack } from '../../../tests/support/styledProject'
import { createAudioClip } from '../clip'
import { setBpm } from '../edits/timingEdits'
import { projectSchema } from '../project'
import { createRandom } from '../random'
import { getClipEndBeat, getProjectDurationMs, getProjectLengthBars } from '../timeline'
import { createTrack } from '../track'
import { generateArrangement } from './generateArrangement'

function arrangeProject(project, seed = 1) {
  return generateArrangement(project, BUNDLED_SAMPLES, createRandom(seed))
}

function buildAudioTrack(slug, clipOverrides = {}) {
  const sample = BUNDLED_SAMPLES[`essentials/${slug}`]
  return { ...createTrack(sample), clips: [{ ...createAudioClip(sample, 0), ...clipOverrides }] }
}

function getEndBeat(song, clip) {
  return getClipEndBeat(clip, BUNDLED_SAMPLES[clip.sampleId], song.bpm)
}

function listRolesAt(song, beat) {
  return song.tracks
    .filter((track) => track.clips.some((clip) => clip.startBeat <= beat && beat < getEndBeat(song, clip)))
    .map((track) => BUNDLED_SAMPLES[track.sampleId].role)
}

/** Returns the first beat of every bar of the sections of `kind`. */
function listBarBeats(song, kind) {
  return song.sections
    .filter((section) => section.kind === kind)
    .flatMap(({ startBar, endBar }) =>
      Array.from({ length: endBar - startBar }, (_, bar) => (startBar + bar) * song.beatsPerBar),
    )
}

function listTrackCounts(song, kind) {
  return listBarBeats(song, kind).map(
    (beat) => listRolesAt(song, beat).filter((role) => role !== 'riser' && role !== 'crash').length,
  )
}

describe('a generated beat of eight tracks', () => {
  const song = arrangeProject(buildStyledProject('darkTrap'))
  const hookBeats = song.sections.filter(({ kind }) => kind === 'hook').map(({ startBar }) => 4 * startBar)

  test('runs from an intro through hooks and verses to an outro', () => {
    expect(song.sections.map(({ kind }) => kind).join(' ')).toBe('intro hook verse hook verse bridge hook outro')
  })

  test('has a sparse intro', () => {
    expect(listTrackCounts(song, 'intro')).toEqual([1, 1, 2, 2])
  })

  test('plays every track throughout the hooks', () => {
    expect(new Set(listTrackCounts(song, 'hook'))).toEqual(new Set([8]))
  })

  test('thins the verses without leaving a bar silent', () => {
    expect(listTrackCounts(song, 'verse').filter((count) => count === 0 || count > 5)).toEqual([])
  })

  test('leaves only the riser in the last beat before each hook', () => {
    expect(hookBeats.map((beat) => listRolesAt(song, beat - 0.5))).toEqual([['riser'], ['riser'], ['riser']])
  })

  test.each([60, 142, 200])('ends each riser on the first beat of a hook after a change to %d BPM', (bpm) => {
    const riserTrack = song.tracks.find((track) => BUNDLED_SAMPLES[track.sampleId].role === 'riser')

    expect(riserTrack.clips.map((clip) => getEndBeat(setBpm(song, bpm), clip))).toEqual(
      hookBeats.map((beat) => expect.closeTo(beat, 6)),
    )
  })

  test('fades the melody out at the end', () => {
    expect(getPartTrack(song, 'melody').clips.at(-1).fadeOutBeats).toBeGreaterThanOrEqual(8)
  })

  test('turns looping off', () => {
    expect(song.loopEnabled).toBe(false)
  })

  test('has one riser for each hook when it is arranged again from a verse', () => {
    const verse = song.sections.find(({ kind }) => kind === 'verse')

    const { tracks } = generateArrangement(song, BUNDLED_SAMPLES, createRandom(2), verse)

    expect(tracks.find((track) => BUNDLED_SAMPLES[track.sampleId].role === 'riser').clips).toHaveLength(3)
  })

  test('gains no tracks when it is arranged again', () => {
    expect(arrangeProject(song, 2).tracks).toHaveLength(song.tracks.length)
  })
})

describe('any loop of audio clips at any tempo and meter', () => {
  const trackArbitrary = fc
    .record({
      slug: fc.constantFrom('glass-bells', 'drums-bounce', 'hat-runner', '808-line-gravel', 'kick-punch', '808-trunk'),
      startBeat: fc.integer({ min: 0, max: 32 }).map((step) => step / 4),
      loopCount: fc.integer({ min: 1, max: 3 }),
      trimStartMs: fc.constantFrom(0, 0, 123.4),
      reversed: fc.boolean(),
    })
    .map(({ slug, ...clipOverrides }) => buildAudioTrack(slug, clipOverrides))
  const projectArbitrary = fc.record({
    bpm: fc.integer({ min: 60, max: 200 }),
    beatsPerBar: fc.integer({ min: 2, max: 7 }),
    tracks: fc.array(trackArbitrary, { minLength: 1, maxLength: 4 }),
  })
  const songs = fc
    .sample(projectArbitrary, { seed: 1, numRuns: 200 })
    .map((fields, seed) => arrangeProject(buildProject(fields), seed))

  test('becomes a song of two to three minutes', () => {
    const durationsMs = songs.map((song) => getProjectDurationMs(song, BUNDLED_SAMPLES))

    expect(durationsMs.filter((durationMs) => durationMs < 120_000 || durationMs > 180_000)).toEqual([])
  })

  test('becomes a project that can be stored', () => {
    expect(songs.flatMap((song) => projectSchema.safeParse(song).error?.issues ?? [])).toEqual([])
  })

  test('gives every clip its own id', () => {
    const clipIds = songs.flatMap((song) => song.tracks.flatMap((track) => track.clips.map((clip) => clip.id)))

    expect(new Set(clipIds).size).toBe(clipIds.length)
  })
})

test('fills an eight-bar hook with one clip that repeats a one-bar loop', () => {
  const song = arrangeProject(buildProject({ tracks: [buildAudioTrack('drums-bounce')] }))
  const [hookBeat] = listBarBeats(song, 'hook')

  expect(song.tracks[0].clips.find((clip) => clip.startBeat === hookBeat).loopCount).toBe(8)
})

test('opens a loop without a melody with its hi-hats', () => {
  const song = arrangeProject(
    buildProject({ tracks: [buildAudioTrack('drums-bounce'), buildAudioTrack('hat-runner')] }),
  )

  expect(listRolesAt(song, 0)).toEqual(['hatLoop'])
})

test('does not leave the intro to a muted melody', () => {
  const tracks = [{ ...buildAudioTrack('glass-bells'), muted: true }, buildAudioTrack('hat-runner', { loopCount: 2 })]

  expect(listRolesAt(arrangeProject(buildProject({ tracks })), 0)).toContain('hatLoop')
})

test('lasts to the end of the outro when the loop is mostly empty', () => {
  const loopRegion = { startBar: 0, endBar: 8 }

  const song = arrangeProject(buildProject({ tracks: [buildAudioTrack('kick-punch')], loopRegion, loopEnabled: true }))

  expect(getProjectLengthBars(song, BUNDLED_SAMPLES)).toBe(song.sections.at(-1).endBar)
})

test('returns the same project if it has no clips', () => {
  const project = buildProject()

  expect(arrangeProject(project)).toBe(project)
})
