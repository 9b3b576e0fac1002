// The stored form of a project. A song repeats a few patterns in many clips, so each distinct pattern is stored once
// and clips refer to it by index. That makes a full song's record, and its validation at start-up, several times smaller.
import { z } from 'zod'

import { audioClipSchema, type Clip, patternClipFieldsSchema } from '@/domain/clip'
import { type Pattern, patternSchema } from '@/domain/pattern/pattern'
import { type Project, projectSchema } from '@/domain/project'
import { trackSchema } from '@/domain/track'

const storedClipSchema = z.discriminatedUnion('kind', [
  audioClipSchema,
  patternClipFieldsSchema.safeExtend({ patternIndex: z.number() }),
])
type StoredClip = z.infer<typeof storedClipSchema>

const storedProjectSchema = projectSchema.extend({
  tracks: z.array(trackSchema.extend({ clips: z.array(storedClipSchema) })),
  patterns: z.array(patternSchema).default([]),
})
type StoredProject = z.infer<typeof storedProjectSchema>

export function encodeProject(project: Project): StoredProject {
  const patternIndices = new Map<Pattern, number>()

  function encodeClip(clip: Clip): StoredClip {
    if (clip.kind === 'audio') return clip
    const { pattern, ...fields } = clip
    const patternIndex = patternIndices.get(pattern) ?? patternIndices.size
    patternIndices.set(pattern, patternIndex)
    return { ...fields, patternIndex }
  }

  const tracks = project.tracks.map((track) => ({ ...track, clips: track.clips.map(encodeClip) }))
  return { ...project, tracks, patterns: [...patternIndices.keys()] }
}

function decodeProject({ patterns, ...project }: StoredProject, context: z.RefinementCtx): Project {
  function decodeClip(clip: StoredClip): Clip | null {
    if (clip.kind === 'audio') return clip
    const { patternIndex, ...fields } = clip
    const pattern = patterns[patternIndex]
    if (pattern !== undefined) return { ...fields, pattern }
    context.addIssue(`patternIndex must be in [0, ${patterns.length}), received ${patternIndex}`)
    return null
  }

  return {
    ...project,
    tracks: project.tracks.map((track) => ({
      ...track,
      clips: track.clips.map(decodeClip).filter((clip) => clip !== null),
    })),
  }
}

/** Validates a stored project and yields the `Project`. */
export const projectRecordSchema = storedProjectSchema.transform(decodeProject)
