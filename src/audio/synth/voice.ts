import type { SynthSound } from '@/domain/synth/patch'
import { convertMsToFrames } from '@/domain/time'

import { DECLICK_SECONDS, getSilenceFrame, moveParam, startEnvelope } from './automation'
import type { VoiceBus } from './voiceBus'
import { startVoiceFilter, type VoiceFilter } from './voiceFilter'
import { startVoiceOscillator, type VoiceOscillator } from './voiceOscillator'

/** A tap can begin and end between two readings of the audio clock. */
const MIN_NOTE_FRAMES = convertMsToFrames(15)

/** One note: two oscillators → filter → volume envelope. Its nodes are not reused. */
export interface Voice {
  readonly startFrame: number
  /** Infinity while the note is held. */
  getReleaseFrame: () => number
  getEndFrame: () => number
  isCut: () => boolean
  setSound: (sound: SynthSound, frame: number) => void
  glideTo: (pitch: number, frame: number) => void
  /** A note that is released before its start never sounds. */
  releaseAt: (frame: number) => void
  /** Ends the note as fast as it can without a click. */
  cutAt: (frame: number) => void
  dispose: () => void
}

export function startVoice(bus: VoiceBus, initialSound: SynthSound, initialPitch: number, startFrame: number): Voice {
  let sound = initialSound
  let pitch = initialPitch
  let releaseFrame = Infinity
  let endFrame = Infinity
  let isCut = false

  const amplifier = bus.nodes.createGain(0)
  const setAmpEnvelope = startEnvelope(amplifier.gain, sound.ampEnv, 1, startFrame)
  const replacedParts: (VoiceOscillator | VoiceFilter)[] = []
  let filter = startVoiceFilter(bus, amplifier, sound, startFrame)
  let oscillators = (['osc1', 'osc2'] as const).map((name) =>
    startVoiceOscillator(bus, filter.input, { name, sound, pitch, startFrame, fadesIn: false }),
  )
  amplifier.connect(bus.input)

  /** Switching the type of a sounding node clicks, so new oscillators fade in, through a new filter if need be. */
  function replaceChangedParts(previousSound: SynthSound, frame: number): void {
    const isNewFilter = sound.filter.type !== previousSound.filter.type
    if (isNewFilter) {
      replacedParts.push(filter)
      filter = startVoiceFilter(bus, amplifier, sound, frame)
    }
    oscillators = oscillators.map((oscillator) => {
      const { name } = oscillator
      if (!isNewFilter && sound[name].wave === previousSound[name].wave) return oscillator
      oscillator.fadeOut(frame)
      replacedParts.push(oscillator)
      return startVoiceOscillator(bus, filter.input, { name, sound, pitch, startFrame: frame, fadesIn: true })
    })
  }

  function setSound(nextSound: SynthSound, frame: number): void {
    const previousSound = sound
    sound = nextSound
    if (releaseFrame === Infinity) {
      replaceChangedParts(previousSound, Math.max(frame, startFrame))
      setAmpEnvelope(sound.ampEnv, 1, frame)
    }
    for (const part of [filter, ...oscillators]) part.setSound(sound, frame)
  }

  function fadeOut(frame: number, durationSeconds: number): void {
    const silenceFrame = getSilenceFrame(frame, durationSeconds)
    if (silenceFrame >= endFrame) return
    releaseFrame = Math.min(releaseFrame, frame)
    endFrame = silenceFrame
    moveParam(amplifier.gain, 0, frame, durationSeconds)
    for (const oscillator of oscillators) oscillator.stopAt(endFrame)
  }

  function cutAt(frame: number): void {
    isCut = true
    fadeOut(Math.max(frame, startFrame), DECLICK_SECONDS)
  }

  function releaseAt(frame: number): void {
    if (frame < startFrame) cutAt(frame)
    if (releaseFrame !== Infinity) return
    fadeOut(Math.max(frame, startFrame + MIN_NOTE_FRAMES), sound.ampEnv.r)
    filter.releaseAt(releaseFrame, sound.filterEnv.r)
  }

  return {
    startFrame,
    setSound,
    releaseAt,
    cutAt,
    getReleaseFrame: () => releaseFrame,
    getEndFrame: () => endFrame,
    isCut: () => isCut,
    glideTo: (targetPitch, frame) => {
      pitch = targetPitch
      for (const oscillator of oscillators) oscillator.glideTo(pitch, frame, sound.glideSeconds)
    },
    dispose: () => {
      for (const part of [filter, ...oscillators, ...replacedParts]) part.dispose()
      amplifier.disconnect()
    },
  }
}
