// A project stores notes and no chords, so a regenerated part reads its harmony from what is playing.
import { type BeatRange, containsBeat } from '../beatRange'
import type { PatternClip } from '../clip'
import { listClipRepeats } from '../events/clipRepeat'
import { getBarCount } from '../pattern/barEdits'
import { listConcurrentPatterns, listKickBeats } from '../pattern/concurrentClips'
import { getPatternOriginBeat, getTrimRange } from '../pattern/patternClips'
import type { Project } from '../project'
import type { SamplesById } from '../sample'
import { detectChordDegree, type SoundingNote } from './harmony'
import type { PartContext } from './partContext'

/** Returns the notes of pitched samples that start within `range` of the song. */
function listPitchedNotes(project: Project, range: BeatRange, samples: SamplesById): SoundingNote[] {
  return project.tracks.flatMap((track) => {
    const clips = track.clips
      .filter((clip) => clip.kind === 'pattern')
      .filter((clip) => typeof samples[clip.sampleId]?.rootNote === 'number')
    return listClipRepeats(clips, undefined, project.bpm)
      .filter((repeat) => repeat.startBeat < range.endBeat && repeat.endBeat > range.startBeat)
      .flatMap(({ clip, startBeat }) =>
        clip.pattern.notes
          .filter((note) => containsBeat(getTrimRange(clip), note.startBeat))
          .filter((note) => containsBeat(range, startBeat - clip.trimStartBeat + note.startBeat)),
      )
      .map(({ pitch, lengthBeats }) => ({ pitch, lengthBeats, isBass: track.category === 'bass' }))
  })
}

/** Prefers an untrimmed clip in a hook, where every other part plays, to one in an intro. */
function findBusiestClip(project: Project, clips: readonly PatternClip[]): PatternClip {
  return clips
    .map((clip) => ({
      clip,
      score: (clip.trimEndBeat - clip.trimStartBeat) * listConcurrentPatterns(project, clip).length,
    }))
    .reduce((best, candidate) => (candidate.score > best.score ? candidate : best)).clip
}

/** `copies` are one or more clips with patterns of the same length. */
export function readAccompaniment(
  project: Project,
  copies: readonly PatternClip[],
  samples: SamplesById,
): Pick<PartContext, 'chordDegrees' | 'kickBeats'> {
  const { key, beatsPerBar } = project
  const clip = findBusiestClip(project, copies)
  const chordDegrees = Array.from({ length: getBarCount(clip.pattern, beatsPerBar) }, (_, barIndex) => {
    const startBeat = getPatternOriginBeat(clip) + barIndex * beatsPerBar
    return detectChordDegree(listPitchedNotes(project, { startBeat, endBeat: startBeat + beatsPerBar }, samples), key)
  })
  return { chordDegrees, kickBeats: listKickBeats(project, clip, samples) }
}
