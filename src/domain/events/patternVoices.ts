import type { SampleRegion } from '../clip'
import { convertSemitonesToRate } from '../key'
import type { NoteHit } from '../pattern/noteHits'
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
/** Beyond this fraction of its length an 808 has decayed by about 10 dB, so a glide triggers it again. */
const MAX_LEGATO_POSITION = 0.4

interface Gate {
  lengthFrames: number
  fadeOutFrames: number
}

interface HitVoice {
  hit: PatternHit
  gate: Gate
  event: SampleEvent
  isLegato: boolean
}

function getRegion({ clip, sample }: PatternHit): SampleRegion {
  return clip.sampleRegion ?? { startMs: 0, endMs: sample.durationMs, startFadeMs: 0, endFadeMs: 0 }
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
  const { startMs, endMs } = getRegion(hit)
  return offsetFrames < convertMsToFrames(startMs + (endMs - startMs) * MAX_LEGATO_POSITION) ? offsetFrames : null
}

/** Ends `event` at `bufferEndFrame` or with `gate`, whichever comes first. */
function applyGate(event: SampleEvent, gate: Gate, bufferEndFrame: number): SampleEvent {
  const framesAfterGlide = (bufferEndFrame - getBufferPosition(event, event.glideFrames)) / event.rate
  const lengthFrames = event.glideFrames + Math.max(0, Math.ceil(framesAfterGlide))
  return gate.lengthFrames < lengthFrames ? { ...event, ...gate } : { ...event, lengthFrames }
}

/** Plays the same part of the buffer backwards, so that the note ends on the sample's attack. */
function reverseEvent(event: SampleEvent, bufferEndFrame: number): SampleEvent {
  return {
    ...event,
    offsetFrames: Math.min(getBufferPosition(event, event.lengthFrames - 1), bufferEndFrame - 1),
    rate: -event.rate,
    glideStartRate: -event.glideStartRate,
    fadeInFrames: event.fadeOutFrames,
    fadeOutFrames: event.fadeInFrames,
  }
}

function createHitVoice(hit: PatternHit, gate: Gate, previous: HitVoice | undefined, track: Track): HitVoice {
  const { noteHit, sample } = hit
  const region = getRegion(hit)
  const offsetFrames = convertMsToFrames(region.startMs)
  const bufferEndFrame = convertMsToFrames(region.endMs)
  const lengthFrames = bufferEndFrame - offsetFrames
  const rate = convertSemitonesToRate(noteHit.pitch + track.pitchSemitones - (sample.rootNote ?? DEFAULT_ROOT_NOTE))
  const event = createSampleEvent({
    startFrame: hit.startFrame,
    lengthFrames,
    bufferIndex: hit.bufferIndex,
    offsetFrames,
    rate,
    startGain: noteHit.gain,
    endGain: noteHit.gain,
    fadeInFrames: convertMsToFrames(region.startFadeMs / rate),
    fadeOutFrames: convertMsToFrames(region.endFadeMs / rate),
    ringsAcrossLoop: track.category !== 'bass' && Math.min(gate.lengthFrames, lengthFrames) <= MAX_RINGING_FRAMES,
  })
  if (noteHit.glide && previous !== undefined) {
    event.glideStartRate = Math.abs(previous.event.rate)
    event.glideFrames = Math.min(GLIDE_FRAMES, Math.floor(gate.lengthFrames / 2))
    const legatoOffset = getLegatoOffset(hit, previous)
    if (legatoOffset !== null) {
      const legatoEvent = { ...event, offsetFrames: legatoOffset, startGain: previous.event.endGain, fadeInFrames: 0 }
      return { hit, gate, event: applyGate(legatoEvent, gate, bufferEndFrame), isLegato: true }
    }
  }
  const gatedEvent = applyGate(event, gate, bufferEndFrame)
  return {
    hit,
    gate,
    event: hit.clip.reversed ? reverseEvent(gatedEvent, bufferEndFrame) : gatedEvent,
    isLegato: false,
  }
}

/** Whether `hit` differs only in its start from `voice`, an earlier playback of the same `NoteHit`. */
function canRepeatVoice(voice: HitVoice, { noteHit, clip }: PatternHit, gate: Gate): boolean {
  return (
    !noteHit.glide &&
    gate.lengthFrames === voice.gate.lengthFrames &&
    clip.reversed === voice.hit.clip.reversed &&
    clip.sampleRegion === voice.hit.clip.sampleRegion
  )
}

/** `hits` are those of all the pattern clips of `track`, because a bass note also cuts one of another clip. */
export function compilePatternVoices(hits: readonly PatternHit[], track: Track, bpm: number): Voice[] {
  const sortedHits = [...hits].sort((left, right) => left.startFrame - right.startFrame)
  const voices: HitVoice[] = []
  const lastVoices = new Map<NoteHit, HitVoice>()
  sortedHits.forEach((hit, index) => {
    const gate = getGate(hit, sortedHits[index + 1], track)
    if (gate.lengthFrames <= 0) return
    const lastVoice = lastVoices.get(hit.noteHit)
    const voice =
      lastVoice !== undefined && canRepeatVoice(lastVoice, hit, gate)
        ? { hit, gate, event: { ...lastVoice.event, startFrame: hit.startFrame }, isLegato: false }
        : createHitVoice(hit, gate, voices.at(-1), track)
    lastVoices.set(hit.noteHit, voice)
    voices.push(voice)
  })
  return voices.map(({ hit, event, isLegato }, index) => {
    const joinedEvent = voices[index + 1]?.isLegato === true ? { ...event, fadeOutFrames: 0 } : event
    return {
      events: applyClipGain(joinedEvent, hit.clip, hit.sample, bpm),
      onsetFrame: isLegato ? null : hit.startFrame,
    }
  })
}
