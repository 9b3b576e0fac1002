import type { SynthSound } from '@/domain/synth/patch'
import { getBaseCutoffHz, getFilterEnvelopeCents, getFilterNodeQ } from '@/domain/synth/voiceParameters'
import { convertMsToFrames } from '@/domain/time'

import { createParamSetter, DECLICK_SECONDS, getSilenceFrame, moveParam, startEnvelope } from './automation'
import type { VoiceBus } from './voiceBus'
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

  const filter = bus.nodes.createFilter(sound.filter.type, getBaseCutoffHz(sound), getFilterNodeQ(sound))
  const amplifier = bus.nodes.createGain(0)
  const setCutoff = createParamSetter(filter.frequency, getBaseCutoffHz(sound))
  const setQ = createParamSetter(filter.Q, getFilterNodeQ(sound))
  const setAmpEnvelope = startEnvelope(amplifier.gain, sound.ampEnv, 1, startFrame)
  const setFilterEnvelope = startEnvelope(filter.detune, sound.filterEnv, getFilterEnvelopeCents(sound), startFrame)
  const replacedOscillators: VoiceOscillator[] = []
  let oscillators = (['osc1', 'osc2'] as const).map((name) =>
    startVoiceOscillator(bus, filter, { name, sound, pitch, startFrame, fadesIn: false }),
  )
  bus.cutoffModulation.connect(filter.detune)
  filter.connect(amplifier)
  amplifier.connect(bus.input)

  function crossfadeOscillator(oscillator: VoiceOscillator, frame: number): VoiceOscillator {
    oscillator.fadeOut(frame)
    replacedOscillators.push(oscillator)
    return startVoiceOscillator(bus, filter, { name: oscillator.name, sound, pitch, startFrame: frame, fadesIn: true })
  }

  function setSound(nextSound: SynthSound, frame: number): void {
    const previousSound = sound
    sound = nextSound
    if (sound.filter.type !== previousSound.filter.type) filter.type = sound.filter.type
    setCutoff(getBaseCutoffHz(sound), frame)
    setQ(getFilterNodeQ(sound), frame)
    for (const oscillator of oscillators) oscillator.setSound(sound, frame)
    if (releaseFrame !== Infinity) return

    setAmpEnvelope(sound.ampEnv, 1, frame)
    setFilterEnvelope(sound.filterEnv, getFilterEnvelopeCents(sound), frame)
    oscillators = oscillators.map((oscillator) => {
      const { name } = oscillator
      return sound[name].wave === previousSound[name].wave ? oscillator : crossfadeOscillator(oscillator, frame)
    })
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
    moveParam(filter.detune, 0, releaseFrame, sound.filterEnv.r)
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
      for (const oscillator of [...oscillators, ...replacedOscillators]) oscillator.dispose()
      bus.cutoffModulation.disconnect(filter.detune)
      amplifier.disconnect()
    },
  }
}
