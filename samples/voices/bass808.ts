import { applyDistortion, type DistortionCurve } from '../dsp/distortion'
import { createDecayEnvelope, createNoteEnvelope } from '../dsp/envelope'
import { applyFilter } from '../dsp/filter'
import { createNoiseBurst, createWave } from '../dsp/oscillator'
import { mixSignals, multiplySignals, normalizeSignal } from '../dsp/signal'
import { createPitchCurve, type Voice } from './voice'

interface Bass808 {
  holdMs?: number
  decayMs: number
  driveDb: number
  curve: DistortionCurve
  /** Cutoff of the low-pass filter after the distortion. */
  toneHz: number
  /** The pitch drop that gives the attack its knock. */
  punchSemitones?: number
  punchMs?: number
  /** Level of the harmonics around `presenceHz`, which carry the note on a phone speaker. */
  presenceGain?: number
  presenceHz?: number
  /** Level of the undistorted sine. */
  subGain?: number
  clickGain?: number
}

const RELEASE_MS = 25

export function create808(bass: Bass808): Voice {
  const { holdMs = 40, decayMs, driveDb, curve, toneHz, punchSemitones = 22, punchMs = 70 } = bass
  const { presenceGain = 0.65, presenceHz = 370, subGain = 0.4, clickGain = 0.15 } = bass
  return ({ note, random }) => {
    const gate = createNoteEnvelope({ attackMs: 0.3, releaseMs: RELEASE_MS }, note.gateMs)
    const envelope = createDecayEnvelope({ holdMs, decayMs, curvature: 1.6 }).subarray(0, gate.length)
    const pitchHz = createPitchCurve(note, envelope.length, { bendSemitones: punchSemitones, bendMs: punchMs })
    // Half of the decay follows the distortion, so that the harmonics last as long as the note.
    const halfEnvelope = envelope.map(Math.sqrt)
    const sine = multiplySignals(createWave('sine', pitchHz), halfEnvelope)
    const distorted = applyFilter(applyDistortion(sine, driveDb, curve), 'lowPass', toneHz)
    const harmonics = applyFilter(createWave('saw', pitchHz), 'bandPass', presenceHz, 1.2)
    const presence = multiplySignals(applyFilter(harmonics, 'lowPass', presenceHz * 1.6), halfEnvelope)
    const body = mixSignals([
      [normalizeSignal(distorted), 1],
      [sine, subGain],
      [normalizeSignal(presence), -presenceGain],
      [createNoiseBurst({ centerHz: 2200, decayMs: 12 }, random), clickGain],
    ])
    return [multiplySignals(multiplySignals(body, halfEnvelope), gate)]
  }
}
