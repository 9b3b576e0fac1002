// These effects are separate from the app's, so that a change to the app cannot change a released sample.
import { convertDbToGain } from '@/domain/decibels'
import { convertBeatsToMs } from '@/domain/time'

import { applyChorus, applyPingPongEcho, applyTapeStop, applyWow } from '../dsp/delay'
import { applyBitCrush, applyDistortion, type BitCrush, type DistortionCurve } from '../dsp/distortion'
import { createDecayEnvelope } from '../dsp/envelope'
import { applyEqBand, applyFilter, type EqBand } from '../dsp/filter'
import { resampleSignal } from '../dsp/resample'
import { applyReverb, type Reverb } from '../dsp/reverb'
import {
  convertSemitonesToRatio,
  mixSounds,
  mixToMono,
  multiplySignals,
  normalizeSound,
  type Sound,
} from '../dsp/signal'
import type { RecordingName } from './recordings'
import type { Voice } from './voice'

/** The stages run in the order of these fields. An omitted stage is skipped. */
export interface Processing {
  /** Resamples, which also changes the length. */
  pitchSemitones?: number
  /** Shortens the sound with an envelope that reaches −40 dB at this time. */
  gateMs?: number
  driveDb?: number
  curve?: DistortionCurve
  crush?: BitCrush
  highPassHz?: number
  lowPassHz?: number
  eq?: EqBand
  wowCents?: number
  chorusGain?: number
  echo?: { delayBeats: number; wetDb: number }
  reverb?: Reverb
  isMono?: boolean
  tapeStopMs?: number
  isReversed?: boolean
}

export const ROOM: Reverb = { decayMs: 320, wetDb: -14 }
export const PLATE: Reverb = { decayMs: 900, wetDb: -8 }
export const HALL: Reverb = { decayMs: 1700, wetDb: -5 }
export const CAVERN: Reverb = { decayMs: 2800, wetDb: -3 }
export const SAMPLER_12_BIT: BitCrush = { bitDepth: 12, sampleRateHz: 22_050 }
export const SAMPLER_8_BIT: BitCrush = { bitDepth: 8, sampleRateHz: 11_025 }

const GATE_CURVATURE = 2.5

function shapeTone(input: Sound, processing: Processing): Sound {
  const { pitchSemitones, gateMs, driveDb, curve, crush, highPassHz, lowPassHz, eq } = processing
  let sound = input
  if (pitchSemitones) sound = sound.map((channel) => resampleSignal(channel, convertSemitonesToRatio(pitchSemitones)))
  if (gateMs) {
    const envelope = createDecayEnvelope({ decayMs: gateMs, curvature: GATE_CURVATURE })
    sound = sound.map((channel) => multiplySignals(channel, envelope))
  }
  if (driveDb) sound = normalizeSound(sound).map((channel) => applyDistortion(channel, driveDb, curve))
  if (crush) sound = normalizeSound(sound).map((channel) => applyBitCrush(channel, crush))
  if (highPassHz) sound = sound.map((channel) => applyFilter(channel, 'highPass', highPassHz))
  if (lowPassHz) sound = sound.map((channel) => applyFilter(channel, 'lowPass', lowPassHz))
  if (eq) sound = sound.map((channel) => applyEqBand(channel, eq))
  return sound
}

export function processSound(input: Sound, processing: Processing, bpm: number): Sound {
  const { wowCents, chorusGain, echo, reverb, isMono, tapeStopMs, isReversed } = processing
  let sound = shapeTone(input, processing)
  if (wowCents) sound = sound.map((channel) => applyWow(channel, wowCents))
  if (chorusGain) sound = applyChorus(sound, chorusGain)
  if (echo) sound = applyPingPongEcho(sound, convertBeatsToMs(echo.delayBeats, bpm), convertDbToGain(echo.wetDb))
  if (reverb) sound = applyReverb(sound, reverb)
  if (isMono) sound = [mixToMono(sound)]
  if (tapeStopMs) sound = sound.map((channel) => applyTapeStop(channel, tapeStopMs))
  if (isReversed) sound = sound.map((channel) => channel.toReversed())
  return sound
}

export function processVoice(voice: Voice, processing: Processing): Voice {
  return (context) => processSound(voice(context), processing, context.bpm)
}

export function playRecording(name: RecordingName, processing: Processing = {}): Voice {
  return processVoice(({ recordings }) => [recordings[name]], processing)
}

/** Mixes two voices. `layerDb` is the peak of `layer` relative to the peak of `base`. */
export function layerVoices(base: Voice, layer: Voice, layerDb: number, processing: Processing = {}): Voice {
  const renderLayers: Voice = (context) =>
    mixSounds([
      { sound: normalizeSound(base(context)) },
      { sound: normalizeSound(layer(context)), gain: convertDbToGain(layerDb) },
    ])
  return processVoice(renderLayers, processing)
}

/** Plays `voice` at each of `intervals`, in semitones from the note. */
export function stackIntervals(voice: Voice, intervals: readonly number[], processing: Processing = {}): Voice {
  const renderChord: Voice = ({ note, ...context }) =>
    mixSounds(
      intervals.map((interval) => ({
        sound: voice({ ...context, note: { ...note, midiNote: note.midiNote + interval } }),
      })),
    )
  return processVoice(renderChord, processing)
}
