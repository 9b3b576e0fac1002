import { convertMsToFrames } from '@/domain/time'

import { applyDistortion, type DistortionCurve } from '../dsp/distortion'
import { createDecayEnvelope } from '../dsp/envelope'
import { applyEqBand, applyFilter } from '../dsp/filter'
import { createNoiseBurst, createWave } from '../dsp/oscillator'
import { mixSignals, mixSounds, mixToMono, multiplySignals, normalizeSignal } from '../dsp/signal'
import { createPitchDrop, type Voice } from './voice'

interface Kick {
  pitchHz: number
  /** The body falls from this frequency to `pitchHz` within `sweepMs`. */
  punchHz: number
  sweepMs: number
  decayMs: number
  clickGain?: number
  driveDb?: number
  curve?: DistortionCurve
}

const BEATER_CHIRP = { startHz: 1400, sweepMs: 7 }
const BEATER_CLICK = { centerHz: 3400, decayMs: 14 }

export function createKick({ pitchHz, punchHz, sweepMs, decayMs, clickGain = 0.25, driveDb = 4, curve }: Kick): Voice {
  return ({ random }) => {
    const envelope = createDecayEnvelope({ holdMs: 12, decayMs, curvature: 1.15 })
    const sweepHz = mixSignals([
      [createPitchDrop(envelope.length, punchHz, pitchHz, sweepMs), 1],
      [createPitchDrop(envelope.length, BEATER_CHIRP.startHz, 0, BEATER_CHIRP.sweepMs), 1],
    ])
    const hit = mixSignals([
      [multiplySignals(createWave('sine', sweepHz), envelope), 1],
      [createNoiseBurst(BEATER_CLICK, random), clickGain],
    ])
    return [applyDistortion(hit, driveDb, curve)]
  }
}

interface Membrane {
  pitchHz: number
  decayMs: number
  /** The head starts at this multiple of `pitchHz`, because the strike stretches it. */
  tension?: number
  slapGain?: number
}

/** The lowest modes of an ideal circular membrane. */
const MEMBRANE_RATIOS = [1, 1.59, 2.14, 2.65]

/** A tom, conga or bongo. */
export function createMembrane({ pitchHz, decayMs, tension = 1.4, slapGain = 0.3 }: Membrane): Voice {
  return ({ random }) => {
    const modes = MEMBRANE_RATIOS.map((ratio) => {
      const envelope = createDecayEnvelope({ decayMs: decayMs / ratio })
      const sweepHz = createPitchDrop(envelope.length, pitchHz * tension, pitchHz, decayMs / 4)
      return [multiplySignals(createWave('sine', sweepHz, ratio), envelope), 1 / (ratio * ratio)] as const
    })
    return [mixSignals([...modes, [createNoiseBurst({ centerHz: 2600, decayMs: 18 }, random), slapGain]])]
  }
}

interface Snare {
  pitchHz: number
  /** Level of the drum head relative to the wires. */
  bodyGain: number
  wiresHz: number
  decayMs: number
  /** Level of the shell's ring, as in a rimshot. */
  ringGain?: number
  driveDb?: number
}

const SHELL_RING_RATIO = 3.7

export function createSnare({ pitchHz, bodyGain, wiresHz, decayMs, ringGain = 0, driveDb = 5 }: Snare): Voice {
  const renderHead = createMembrane({ pitchHz, decayMs: decayMs * 0.65, tension: 1.6, slapGain: 0.9 })
  const renderRing = createMembrane({ pitchHz: pitchHz * SHELL_RING_RATIO, decayMs: decayMs * 0.8, tension: 1 })
  return (context) => {
    const wires = createNoiseBurst({ centerHz: wiresHz, q: 0.6, holdMs: 6, decayMs }, context.random)
    const hit = mixSignals([
      [applyFilter(applyFilter(wires, 'highPass', 450), 'lowPass', 2.8 * wiresHz), 1],
      [normalizeSignal(mixToMono(renderHead(context))), bodyGain],
      [normalizeSignal(mixToMono(renderRing(context))), ringGain],
    ])
    return [applyDistortion(normalizeSignal(hit), driveDb)]
  }
}

interface Clap {
  toneHz: number
  decayMs: number
  handCount?: number
  /** Mean time between two hands. */
  spreadMs?: number
  q?: number
}

/** Short noise bursts in quick succession. The last one carries the tail. */
export function createClap({ toneHz, decayMs, handCount = 4, spreadMs = 9, q = 1.6 }: Clap): Voice {
  return ({ random }) => {
    const hands = Array.from({ length: handCount }, (_, handIndex) => ({
      sound: [createNoiseBurst({ centerHz: toneHz * (0.85 + 0.3 * random()), q, decayMs: spreadMs * 2 }, random)],
      gain: 0.8 + 0.2 * random(),
      startFrame: convertMsToFrames(handIndex * spreadMs * (0.9 + 0.2 * random())),
    }))
    const tail = {
      sound: [createNoiseBurst({ centerHz: toneHz * 1.1, q: q * 0.8, decayMs }, random)],
      gain: 0.7,
      startFrame: convertMsToFrames((handCount - 1) * spreadMs),
    }
    const clap = applyFilter(mixToMono(mixSounds([...hands, tail])), 'highPass', toneHz / 2.5)
    return [applyDistortion(normalizeSignal(applyEqBand(clap, { frequencyHz: 2800, gainDb: 3 })), 2)]
  }
}
