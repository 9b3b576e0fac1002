import { createPatternClip } from '../clip'
import { SEMITONES_PER_OCTAVE } from '../key'
import { listOnsetBeats } from '../pattern/concurrentClips'
import type { Project, StyleId } from '../project'
import type { Random } from '../random'
import type { SamplesById } from '../sample'
import { SIXTEENTHS_PER_BEAT } from '../time'
import { createTrack, type Track } from '../track'
import { generatePart } from './generatePart'
import { type PartContext, PHRASE_BAR_COUNT } from './partContext'
import { listPartSamples, PART_IDS, type PartId } from './style'
import { STYLES } from './styles'

const BAR_COUNT = 2 * PHRASE_BAR_COUNT
/** These parts end their second phrase differently. The others repeat one phrase. */
const TWO_PHRASE_PART_IDS: readonly PartId[] = ['melody', 'bass']

interface StyleRequest {
  styleId: StyleId
  /** Must include the bundled samples. */
  samples: SamplesById
  patternNames: Readonly<Record<PartId, string>>
}

function generateTrack(partId: PartId, context: PartContext, request: StyleRequest, random: Random): Track {
  const part = context.style.parts[partId]
  const sample = random.pickItem(listPartSamples(context.style, part, request.samples))
  const barCount = TWO_PHRASE_PART_IDS.includes(partId) ? BAR_COUNT : PHRASE_BAR_COUNT
  const clip = createPatternClip(sample.id, 0, {
    name: request.patternNames[partId],
    lengthBeats: barCount * context.beatsPerBar,
    stepsPerBeat: SIXTEENTHS_PER_BEAT,
    notes: generatePart(sample, { ...context, chordDegrees: context.chordDegrees.slice(0, barCount) }, random),
  })
  return {
    ...createTrack(sample),
    volume: part.volume,
    pan: part.pan ?? 0,
    effects: part.createEffects?.() ?? [],
    clips: [{ ...clip, loopCount: BAR_COUNT / barCount }],
  }
}

/** Fills `blankProject` with a looping eight-bar beat. */
export function generateProject(blankProject: Project, request: StyleRequest, random: Random): Project {
  const { styleId } = request
  const { beatsPerBar } = blankProject
  const style = STYLES[styleId]
  const { bpm, swing } = style
  const { scale, chordDegrees } = random.pickItem(style.progressions)
  const key = { tonic: random.drawInteger(0, SEMITONES_PER_OCTAVE - 1), scale }
  const context = { style, styleId, key, beatsPerBar, chordDegrees: [...chordDegrees, ...chordDegrees], kickBeats: [] }

  const kickTrack = generateTrack('kick', context, request, random)
  const range = { startBeat: 0, endBeat: BAR_COUNT * beatsPerBar }
  const kickBeats = kickTrack.clips.flatMap((clip) => listOnsetBeats(clip, undefined, bpm, range))
  const tracks = PART_IDS.map((partId) => {
    if (partId === 'kick') return kickTrack
    const { ducking } = style.parts[partId]
    const track = generateTrack(partId, { ...context, kickBeats }, request, random)
    return { ...track, ducking: ducking ? { ...ducking, sourceTrackId: kickTrack.id } : null }
  })
  const loopRegion = { startBar: 0, endBar: BAR_COUNT }
  return { ...blankProject, styleId, bpm, swing, key, tracks, loopRegion, loopEnabled: true }
}
