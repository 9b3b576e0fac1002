// One audition sounds at a time; starting one stops the previous.
import type { PlayOptions, Song } from '@/audio/projectPlayer'
import { createNoteAudition, createSampleAudition } from '@/domain/auditionProject'
import type { BeatRange } from '@/domain/beatRange'
import type { PatternClip } from '@/domain/clip'
import type { Note } from '@/domain/pattern/pattern'
import type { Project } from '@/domain/project'
import type { Sample } from '@/domain/sample'
import { convertMsToBeats, convertMsToFrames } from '@/domain/time'
import { getProjectLengthBars } from '@/domain/timeline'
import type { Track } from '@/domain/track'
import { getTransportBeat } from '@/domain/transport'
import { playbackText } from '@/lang/playback'
import type { FileLocation } from '@/services/fileSystem'

import type { App } from '../app'
import { getOpenProject } from '../editor/editor'
import { getSample } from '../library/samples'
import { reportFailure } from '../toast'
import { pausePlayback } from './transport'

interface AuditionFile {
  id: string
  file: FileLocation
  durationMs: number
}

export function stopAudition(app: App): void {
  app.audio.filePlayer.stopFile()
  app.audio.auditionPlayer.unloadSong()
  app.stores.playback.setState({ auditionId: null })
}

async function playSong(app: App, auditionId: string | null, song: Song, options?: PlayOptions): Promise<void> {
  const { auditionPlayer, filePlayer } = app.audio
  filePlayer.stopFile()
  auditionPlayer.pausePlayback()
  auditionPlayer.seekToBeat(0)
  auditionPlayer.loadSong(song)
  app.stores.playback.setState({ auditionId })
  try {
    await auditionPlayer.startPlayback({ isImmediate: song.loop === null, ...options })
  } catch (error) {
    stopAudition(app)
    reportFailure(app, error, playbackText.playFailed)
  }
}

function getWholeProjectLoop({ project, samples }: Song): BeatRange {
  return { startBeat: 0, endBeat: Math.max(1, getProjectLengthBars(project, samples)) * project.beatsPerBar }
}

function createSong(app: App, project: Project): Song {
  return { project, samples: app.stores.library.getState().samples, soloTrackId: null, loop: null }
}

/** While the open project plays, a loop joins it on the beat and repeats. Anything else plays once. */
export function auditionSample(app: App, sample: Sample): Promise<void> {
  const openProject = getOpenProject(app)
  if (openProject === undefined) pausePlayback(app)
  const { transport } = app.stores.playback.getState()
  const song = { ...createSong(app, createSampleAudition(sample, openProject)), samples: { [sample.id]: sample } }
  if (sample.originalBpm === null || transport === null) {
    const endBeat = convertMsToBeats(sample.durationMs, sample.originalBpm ?? song.project.bpm)
    return playSong(app, sample.id, { ...song, endBeat })
  }
  const loop = getWholeProjectLoop(song)
  const getStartBeat = (contextFrame: number): number =>
    getTransportBeat(app.stores.playback.getState().transport ?? transport, contextFrame) % loop.endBeat
  return playSong(app, sample.id, { ...song, loop }, { getStartBeat })
}

/** Puts an auditioned loop back on the beat after the song's transport changed, or stops it with the song. */
export function realignAudition(app: App): void {
  const { auditionId, transport } = app.stores.playback.getState()
  if (auditionId === null) return
  const sample = getSample(app, auditionId)
  if (sample?.originalBpm === null) return
  if (sample === undefined || transport === null || getOpenProject(app) === undefined) stopAudition(app)
  else void auditionSample(app, sample)
}

/** Plays `note` of `clip` on `track` of the open project. */
export async function auditionNote(app: App, track: Track, clip: PatternClip, note: Note): Promise<void> {
  const project = getOpenProject(app)
  if (project !== undefined) await playSong(app, null, createSong(app, createNoteAudition(project, track, clip, note)))
}

/** Loops a project that need not be saved. */
export function auditionProject(app: App, project: Project): Promise<void> {
  pausePlayback(app)
  const song = createSong(app, project)
  return playSong(app, project.id, { ...song, loop: getWholeProjectLoop(song) })
}

/** Resolves when the file has ended or was stopped. */
export async function auditionFile(app: App, { id, file, durationMs }: AuditionFile): Promise<void> {
  pausePlayback(app)
  stopAudition(app)
  app.stores.playback.setState({ auditionId: id })
  try {
    const hasEnded = await app.audio.filePlayer.playFile({ file, frameCount: convertMsToFrames(durationMs) })
    if (hasEnded) stopAudition(app)
  } catch (error) {
    if (app.stores.playback.getState().auditionId === id) stopAudition(app)
    reportFailure(app, error, playbackText.fileUnreadable)
  }
}
