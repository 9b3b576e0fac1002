import { getBarCount } from '@/domain/pattern/barEdits'
import { listKickBeats, type TrackPattern } from '@/domain/pattern/concurrentClips'
import { generateBassLine } from '@/domain/pattern/generateBassLine'
import { generatePattern } from '@/domain/pattern/generatePattern'
import { setNotes } from '@/domain/pattern/noteEdits'
import type { Note, Pattern } from '@/domain/pattern/pattern'
import { skipRepeatsBefore, updatePattern } from '@/domain/pattern/patternClips'
import { getStepLengthBeats } from '@/domain/pattern/stepEdits'
import { getVoicing, type Voicing } from '@/domain/pattern/voicing'
import type { Project } from '@/domain/project'
import { type ClipAddress, findClip, findTrack } from '@/domain/projectTree'
import type { Random } from '@/domain/random'
import type { Sample, SamplesById } from '@/domain/sample'
import { SIXTEENTHS_PER_BEAT } from '@/domain/time'
import { notesText } from '@/lang/pattern'

import type { App } from '../app'
import { editProject } from '../editor/editor'
import { previewEdit } from '../playback/loadedProject'
import { showToast } from '../toast'

/** The pattern in the editor, with its surroundings. `clip` starts with the repeat that the editor loops. */
export interface OpenPattern extends TrackPattern {
  project: Project
  address: ClipAddress
  sample: Sample | undefined
  voicing: Voicing
}

type PatternEdit = (pattern: Pattern) => Pattern

/** `songBeat` selects the repeat of a looped clip. */
export function findOpenPattern(
  project: Project,
  address: ClipAddress,
  samples: SamplesById,
  songBeat = 0,
): OpenPattern | undefined {
  const track = findTrack(project, address.trackId)
  const clip = findClip(project, address)
  if (track === undefined || clip?.kind !== 'pattern') return undefined
  const sample = samples[clip.sampleId]
  const voicing = getVoicing(project, track, sample)
  return { project, address, track, clip: skipRepeatsBefore(clip, songBeat), sample, voicing }
}

export function editPattern(app: App, { address }: OpenPattern, edit: PatternEdit): void {
  editProject(app, (project) => updatePattern(project, address, edit))
}

export function previewPatternEdit(app: App, { address }: OpenPattern, edit: PatternEdit): void {
  previewEdit(app, (project) => updatePattern(project, address, edit))
}

/** Only a bass glides. */
function createBassNotes({ project, clip, voicing }: OpenPattern, kickBeats: number[], random: Random): Note[] {
  const request = { kickBeats, lengthBeats: clip.pattern.lengthBeats, key: project.key, rootNote: voicing.pitch }
  return generateBassLine(voicing.isMonophonic ? request : { ...request, glideProbability: 0 }, random)
}

/** Replaces the notes with a rhythm that suits the sound. A pitched sound also gets a line in key. */
export function randomizePattern(app: App, openPattern: OpenPattern, random: Random): void {
  const { project, clip, sample, voicing } = openPattern
  const { beatsPerBar, styleId } = project
  const pattern: Pattern = { ...clip.pattern, stepsPerBeat: SIXTEENTHS_PER_BEAT }
  const barCount = getBarCount(pattern, beatsPerBar)
  const request = { role: sample?.role ?? 'other', barCount, beatsPerBar, pitch: voicing.pitch, styleId }
  const rhythm = generatePattern(request, random)
    .filter((note) => note.startBeat < pattern.lengthBeats)
    .map((note) => (note.roll === null ? { ...note, lengthBeats: getStepLengthBeats(pattern, voicing) } : note))
  const startBeats = rhythm.map((note) => note.startBeat)
  const notes = voicing.isPitched ? createBassNotes(openPattern, startBeats, random) : rhythm
  editPattern(app, openPattern, () => setNotes(pattern, notes, voicing))
}

/** Replaces the notes with a bass line on the rhythm of the kick that plays at the same time. */
export function followKick(app: App, openPattern: OpenPattern, random: Random): void {
  const kickBeats = listKickBeats(openPattern.project, openPattern.clip, app.stores.library.getState().samples)
  const notes = createBassNotes(openPattern, kickBeats, random)
  if (notes.length === 0) showToast(app, notesText.noKick)
  else editPattern(app, openPattern, (pattern) => setNotes(pattern, notes, openPattern.voicing))
}
