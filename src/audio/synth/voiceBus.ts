import { LFO_TARGETS, type SynthSound } from '@/domain/synth/patch'
import { getLfoSwing } from '@/domain/synth/voiceParameters'
import type { BusNode, LiveGraph } from '@/services/audio/audioGraph'
import type { StockGain, StockNode, StockNodeFactory } from '@/services/audio/stockNodes'

import { convertFrameToTime, createParamSetter, moveParam } from './automation'

/** The nodes that all voices of an instrument share: the LFO, the tremolo and an output fader. */
export interface VoiceBus {
  nodes: StockNodeFactory
  input: StockNode
  /** The LFO in cents, for a voice to connect to its parameters. */
  pitchModulation: StockNode
  cutoffModulation: StockNode
  setSound: (sound: SynthSound, frame: number) => void
  fadeOut: (frame: number, durationSeconds: number) => void
  dispose: () => void
}

function getTremoloCenter(sound: SynthSound): number {
  return 1 - getLfoSwing(sound, 'amplitude')
}

export function createVoiceBus(graph: LiveGraph, output: BusNode, sound: SynthSound, lfoStartFrame: number): VoiceBus {
  const nodes = graph.stockNodes
  const lfo = nodes.createOscillator('sine', sound.lfo.rateHz)
  const tremolo = nodes.createGain(getTremoloCenter(sound))
  const fader = nodes.createGain(1)
  const swings: Record<SynthSound['lfo']['target'], StockGain> = {
    pitch: nodes.createGain(getLfoSwing(sound, 'pitch')),
    cutoff: nodes.createGain(getLfoSwing(sound, 'cutoff')),
    amplitude: nodes.createGain(getLfoSwing(sound, 'amplitude')),
  }
  // A node that is not rendered drops all but 64 parameter changes, so a muted path keeps these running between notes.
  const mutedPath = nodes.createGain(0)

  for (const swing of Object.values(swings)) {
    lfo.connect(swing)
    swing.connect(mutedPath)
  }
  swings.amplitude.connect(tremolo.gain)
  mutedPath.connect(tremolo)
  tremolo.connect(fader)
  const disconnectOutput = graph.connectStockNode(fader, output)
  lfo.start(convertFrameToTime(lfoStartFrame))

  const setRate = createParamSetter(lfo.frequency, sound.lfo.rateHz)
  const setTremoloCenter = createParamSetter(tremolo.gain, getTremoloCenter(sound))
  const swingSetters = LFO_TARGETS.map((target) => ({
    target,
    setSwing: createParamSetter(swings[target].gain, getLfoSwing(sound, target)),
  }))

  return {
    nodes,
    input: tremolo,
    pitchModulation: swings.pitch,
    cutoffModulation: swings.cutoff,
    setSound: (nextSound, frame) => {
      setRate(nextSound.lfo.rateHz, frame)
      setTremoloCenter(getTremoloCenter(nextSound), frame)
      for (const { target, setSwing } of swingSetters) setSwing(getLfoSwing(nextSound, target), frame)
    },
    fadeOut: (frame, durationSeconds) => moveParam(fader.gain, 0, frame, durationSeconds),
    dispose: () => {
      lfo.stop(0)
      disconnectOutput()
    },
  }
}
