import { createHash } from 'node:crypto'

import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32'
import { xoroshiro128plusFromState } from 'pure-rand/generator/xoroshiro128plus'

import { SAMPLE_ROLES, type SampleRole } from '@/domain/sample'
import { convertBeatToFrame } from '@/domain/time'

import type { Random } from '../dsp/signal'
import type { Loop } from '../loops/loop'
import { BEATS_PER_BAR, getNearestOctave } from '../loops/notation'
import type { PackRecipe } from '../packs/packRecipe'
import type { Recordings } from '../voices/recordings'
import type { Note, Voice } from '../voices/voice'
import { masterLoop, masterOneShot } from './mastering'
import { createSlug, encodeSample, type Pack, type SampleAudio } from './pack'
import { ROLE_SETTINGS } from './roles'

/** Tonal effects follow the pack's tonic too, although they have no root note. */
const EFFECT_PITCH = { centerNote: 60, gateMs: 900 }

interface SampleRecipe {
  name: string
  role: SampleRole
  source: Voice | Loop
}

function createRandom(seedText: string): Random {
  const digest = createHash('sha256').update(seedText).digest()
  const generator = xoroshiro128plusFromState([0, 4, 8, 12].map((offset) => digest.readInt32LE(offset)))
  return uniformFloat32.bind(null, generator)
}

function createTonicNote(tonic: number, role: SampleRole): Note {
  const { centerNote, gateMs } = ROLE_SETTINGS[role].pitch ?? EFFECT_PITCH
  return { midiNote: getNearestOctave(tonic, centerNote), gateMs, glides: [] }
}

function renderSample({ name, role, source }: SampleRecipe, pack: PackRecipe, recordings: Recordings): SampleAudio {
  const { bpm, key } = pack
  const { category, pitch } = ROLE_SETTINGS[role]
  const note = createTonicNote(key.tonic, role)
  const context = { note, bpm, recordings, random: createRandom(`${pack.summary.id}/${name}`) }
  const details = { name, slug: createSlug(name), role, category, originalBpm: null, rootNote: null, key: null }
  if (typeof source === 'function') {
    // A riser must end on a bar line, so it follows the project's tempo as a loop does.
    const originalBpm = role === 'riser' ? bpm : null
    return {
      ...details,
      originalBpm,
      rootNote: pitch ? note.midiNote : null,
      sound: masterOneShot(source(context), role),
    }
  }
  const sound = masterLoop(source.render(context), role, convertBeatToFrame(source.barCount * BEATS_PER_BAR, bpm))
  return { ...details, originalBpm: bpm, key: source.midiNotes.length > 0 ? key : null, sound }
}

export function renderPack(pack: PackRecipe, recordings: Recordings): Pack {
  const recipes = SAMPLE_ROLES.flatMap((role) =>
    Object.entries(pack.samples[role] ?? {}).map(([name, source]) => ({ name, role, source })),
  )
  return {
    summary: pack.summary,
    samples: recipes.map((recipe) => encodeSample(pack.summary.id, renderSample(recipe, pack, recordings))),
  }
}
