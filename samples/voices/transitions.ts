import { convertBeatsToMs, convertMsToFrames } from '@/domain/time'

import { applyDistortion } from '../dsp/distortion'
import { applyFades, createDecayEnvelope } from '../dsp/envelope'
import { applyFilter } from '../dsp/filter'
import { createNoise, createWave, type Waveform } from '../dsp/oscillator'
import { addSignal, createCurve, mixSignals, multiplySignals, normalizeSignal, type Signal } from '../dsp/signal'
import { renderUnison, type Unison } from './subtractive'
import { convertNoteToHz, createPitchDrop, type Voice } from './voice'

interface Sweep {
  beats: number
  /** Number of tremolo cycles. They accelerate in a rise and slow down in a fall. */
  pulseCount?: number
}

/** A rising frequency gets louder, and a falling one fades out. */
function createSweepCurves(
  { beats, pulseCount = 0 }: Sweep,
  startHz: number,
  endHz: number,
  bpm: number,
): { frequencyHz: Signal; envelope: Signal } {
  const durationMs = convertBeatsToMs(beats, bpm)
  const frameCount = convertMsToFrames(durationMs)
  return {
    frequencyHz: createCurve(frameCount, (timeMs) => startHz * (endHz / startHz) ** (timeMs / durationMs)),
    envelope: createCurve(frameCount, (timeMs) => {
      const intensity = endHz > startHz ? timeMs / durationMs : 1 - timeMs / durationMs
      const tremolo = 0.55 + 0.45 * Math.cos(2 * Math.PI * pulseCount * intensity * intensity)
      return (0.15 * intensity + 0.85 * intensity * intensity) * tremolo
    }),
  }
}

interface NoiseSweep extends Sweep {
  startHz: number
  endHz: number
  q: number
}

export function createNoiseSweep(sweep: NoiseSweep): Voice {
  return ({ bpm, random }) => {
    const { frequencyHz, envelope } = createSweepCurves(sweep, sweep.startHz, sweep.endHz, bpm)
    const mid = createNoise(envelope.length, random)
    const side = createNoise(envelope.length, random)
    return [-0.6, 0.6].map((sideGain) => {
      const noise = mixSignals([
        [mid, 1],
        [side, sideGain],
      ])
      return multiplySignals(applyFilter(noise, 'bandPass', frequencyHz, sweep.q), envelope)
    })
  }
}

interface ToneSweep extends Sweep, Unison {
  /** Relative to the pack's tonic. */
  startOctave: number
  endOctave: number
}

export function createToneSweep(sweep: ToneSweep): Voice {
  return ({ note, bpm, random }) => {
    const startHz = convertNoteToHz(note.midiNote + 12 * sweep.startOctave)
    const endHz = convertNoteToHz(note.midiNote + 12 * sweep.endOctave)
    const { frequencyHz, envelope } = createSweepCurves(sweep, startHz, endHz, bpm)
    return renderUnison(sweep, frequencyHz, random).map((channel) => multiplySignals(channel, envelope))
  }
}

/** Reverses the first `beats` of `voice`, so that its attack ends on a beat. */
export function createReverseSwell(voice: Voice, beats: number): Voice {
  return (context) =>
    voice(context).map((channel) => {
      const swell = new Float32Array(convertMsToFrames(convertBeatsToMs(beats, context.bpm)))
      addSignal(swell, channel)
      return applyFades(swell.reverse(), Math.round(swell.length / 4), 0)
    })
}

interface Impact {
  boomHz: number
  decayMs: number
  /** The noise of the blast starts with this bandwidth and darkens. */
  blastHz: number
  blastGain: number
  driveDb?: number
}

export function createImpact({ boomHz, decayMs, blastHz, blastGain, driveDb = 6 }: Impact): Voice {
  return ({ random }) => {
    const envelope = createDecayEnvelope({ holdMs: 20, decayMs })
    const cutoffHz = createPitchDrop(envelope.length, blastHz, 260, decayMs * 0.7)
    const impact = mixSignals([
      [createWave('sine', createPitchDrop(envelope.length, boomHz * 3.5, boomHz, 220)), 1],
      [normalizeSignal(applyFilter(createNoise(envelope.length, random), 'lowPass', cutoffHz)), blastGain],
    ])
    return [applyDistortion(multiplySignals(impact, envelope), driveDb)]
  }
}

interface Laser {
  waveform: Waveform
  startHz: number
  endHz: number
  decayMs: number
}

export function createLaser({ waveform, startHz, endHz, decayMs }: Laser): Voice {
  return () => {
    const envelope = createDecayEnvelope({ decayMs, curvature: 2 })
    return [multiplySignals(createWave(waveform, createPitchDrop(envelope.length, startHz, endHz, decayMs)), envelope)]
  }
}
