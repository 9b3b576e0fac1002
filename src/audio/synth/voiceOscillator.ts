import type { SynthSound } from '@/domain/synth/patch'
import {
  CENTS_PER_SEMITONE,
  getOscillatorFrequencyHz,
  getOscillatorGain,
  type OscillatorName,
} from '@/domain/synth/voiceParameters'
import type { StockNode } from '@/services/audio/stockNodes'

import { convertFrameToTime, createParamSetter, DECLICK_SECONDS, getSilenceFrame, moveParam } from './automation'
import type { VoiceBus } from './voiceBus'

/** One of a voice's two sources, with its level. Its wave is fixed. */
export interface VoiceOscillator {
  name: OscillatorName
  setSound: (sound: SynthSound, frame: number) => void
  glideTo: (pitch: number, frame: number, durationSeconds: number) => void
  fadeOut: (frame: number) => void
  stopAt: (frame: number) => void
  dispose: () => void
}

interface OscillatorRequest {
  name: OscillatorName
  sound: SynthSound
  pitch: number
  startFrame: number
  /** For an oscillator that joins a sounding voice. */
  fadesIn: boolean
}

export function startVoiceOscillator(bus: VoiceBus, output: StockNode, request: OscillatorRequest): VoiceOscillator {
  const { name, sound, pitch, startFrame, fadesIn } = request
  const { wave } = sound[name]
  const frequencyHz = getOscillatorFrequencyHz(sound[name], pitch)
  const oscillator =
    wave === 'noise' ? null : bus.nodes.createOscillator(wave === 'saw' ? 'sawtooth' : wave, frequencyHz)
  const source = oscillator ?? bus.nodes.createNoise()
  const initialGain = fadesIn ? 0 : getOscillatorGain(sound, name)
  const level = bus.nodes.createGain(initialGain)
  const setGain = createParamSetter(level.gain, initialGain)
  const setFrequency = oscillator && createParamSetter(oscillator.frequency, frequencyHz)

  if (oscillator) bus.pitchModulation.connect(oscillator.detune)
  source.connect(level)
  level.connect(output)
  setGain(getOscillatorGain(sound, name), startFrame)
  source.start(convertFrameToTime(startFrame))

  return {
    name,
    setSound: (nextSound, frame) => {
      setGain(getOscillatorGain(nextSound, name), frame)
      setFrequency?.(getOscillatorFrequencyHz(nextSound[name], pitch), frame)
    },
    glideTo: (targetPitch, frame, durationSeconds) => {
      if (oscillator) moveParam(oscillator.detune, (targetPitch - pitch) * CENTS_PER_SEMITONE, frame, durationSeconds)
    },
    fadeOut: (frame) => {
      setGain(0, frame)
      source.stop(convertFrameToTime(getSilenceFrame(frame, DECLICK_SECONDS)))
    },
    stopAt: (frame) => source.stop(convertFrameToTime(frame)),
    dispose: () => {
      if (oscillator) bus.pitchModulation.disconnect(oscillator.detune)
    },
  }
}
