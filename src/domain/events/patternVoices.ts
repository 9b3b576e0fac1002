import { convertSemitonesToRate } from '../key'
import { DEFAULT_ROOT_NOTE } from '../pattern/pattern'
import { convertMsToFrames } from '../time'
import type { Track } from '../track'
import { applyClipGain } from './clipGain'
import { canJoinClips, MAX_RINGING_FRAMES } from './clipRepeat'
import type { PatternHit } from './patternHits'
import { createSampleEvent, getBufferPosition, type SampleEvent } from './sampleEvent'
import type { Voice } from './trackEvents'

const CUT_FADE_FRAMES = convertMsToFrames(5)
const RELEASE_FRAMES = convertMsToFrames(80)
const GLIDE_FRAMES = convertMsToFrames(110)
/** Beyond this fraction of its length a sample has decayed, so a glide triggers it again. */
const MAX_LEGATO_POSITION = 0.5

interface Gate {
  lengthFrames: number
  fadeOutFrames: number
}

interface HitVoice {
  hit: PatternHit
  event: SampleEvent
  isLegato: boolean
}

/** A drum rings out, a bass note ends at the next one at the latest, and any other note has a release. */
function getGate(hit: PatternHit, nextHit: PatternHit | undefined, { category }: Track): Gate {
  if (category === 'bass' || hit.noteHit.isCutByRoll) {
    const nextFrame = category === 'bass' ? (nextHit?.startFrame ?? Infinity) : Infinity
    const lengthFrames = Math.min(hit.endFrame, nextFrame) - hit.startFrame
    return { lengthFrames, fadeOutFrames: Math.min(CUT_FADE_FRAMES, Math.floor(lengthFrames / 2)) }
  }
  if (category === 'drums') return { lengthFrames: Infinity, fadeOutFrames: 0 }
  return { lengthFrames: Math.max(0, hit.endFrame - hit.startFrame) + RELEASE_FRAMES, fadeOutFrames: RELEASE_FRAMES }
}

/** Returns the buffer position at which `hit` takes over from `previous`, or null if it has to be triggered. */
function getLegatoOffset(hit: PatternHit, { event, hit: previousHit }: HitVoice): number | null {
  const isHeld = event.startFrame + event.lengthFrames === hit.startFrame
  if (!isHeld || hit.clip.reversed || !canJoinClips(previousHit.clip, hit.clip)) return null
  const offsetFrames = getBufferPosition(event, event.lengthFrames)
  return offsetFrames < convertMsToFrames(hit.sample.durationMs) * MAX_LEGATO_POSITION ? offsetFrames : null
}

/** Ends `event` with its buffer or with `gate`, whichever comes first. */
function applyGate(event: SampleEvent, gate: Gate, bufferFrames: number): SampleEvent {
  const framesAfterGlide = (bufferFrames - getBufferPosition(event, event.glideFrames)) / event.rate
  const lengthFrames = event.glideFrames + Math.max(0, Math.ceil(framesAfterGlide))
  return gate.lengthFrames < lengthFrames ? { ...event, ...gate } : { ...event, lengthFrames }
}

/** Plays the same part of the buffer backwards, so that the note ends on the sample's attack. */
function reverseEvent(event: SampleEvent, bufferFrames: number): SampleEvent {
  return {
    ...event,
    offsetFrames: Math.min(getBufferPosition(event, event.lengthFrames - 1), bufferFrames - 1),
    rate: -event.rate,
    glideStartRate: -event.glideStartRate,
    fadeInFrames: event.fadeOutFrames,
    fadeOutFrames: 0,
  }
}

function createHitVoice(hit: PatternHit, gate: Gate, previous: HitVoice | undefined, track: Track): HitVoice {
  const { noteHit, sample } = hit
  const bufferFrames = convertMsToFrames(sample.durationMs)
  const event = createSampleEvent({
    startFrame: hit.startFrame,
    lengthFrames: bufferFrames,
    bufferIndex: hit.bufferIndex,
    rate: convertSemitonesToRate(noteHit.pitch + track.pitchSemitones - (sample.rootNote ?? DEFAULT_ROOT_NOTE)),
    startGain: noteHit.gain,
    endGain: noteHit.gain,
    ringsAcrossLoop: track.category !== 'bass' && Math.min(gate.lengthFrames, bufferFrames) <= MAX_RINGING_FRAMES,
  })
  if (noteHit.glide && previous !== undefined) {
    event.glideStartRate = Math.abs(previous.event.rate)
    event.glideFrames = Math.min(GLIDE_FRAMES, Math.floor(gate.lengthFrames / 2))
    const legatoOffset = getLegatoOffset(hit, previous)
    if (legatoOffset !== null) {
      const legatoEvent = { ...event, offsetFrames: legatoOffset, startGain: previous.event.endGain }
      return { hit, event: applyGate(legatoEvent, gate, bufferFrames), isLegato: true }
    }
  }
  const gatedEvent = applyGate(event, gate, bufferFrames)
  return { hit, event: hit.clip.reversed ? reverseEvent(gatedEvent, bufferFrames) : gatedEvent, isLegato: false }
}

/** `hits` are those of all the pattern clips of `track`, because a bass note also cuts one of another clip. */
export function compilePatternVoices(hits: readonly PatternHit[], track: Track, bpm: number): Voice[] {
  const sortedHits = [...hits].sort((left, right) => left.startFrame - right.startFrame)
  const voices: HitVoice[] = []
  sortedHits.forEach((hit, index) => {
    const gate = getGate(hit, sortedHits[index + 1], track)
    if (gate.lengthFrames > 0) voices.push(createHitVoice(hit, gate, voices.at(-1), track))
  })
  return voices.map(({ hit, event, isLegato }, index) => {
    const joinedEvent = voices[index + 1]?.isLegato === true ? { ...event, fadeOutFrames: 0 } : event
    return {
      events: applyClipGain(joinedEvent, hit.clip, hit.sample, bpm),
      onsetFrame: isLegato ? null : hit.startFrame,
    }
  })
}
