// Encodes calls to the C++ engine as lists of numbers. native/nodes/ decodes and validates them.
import { EFFECT_TYPES } from '@/domain/effects/effectSlot'
import type { SampleEvent } from '@/domain/events/sampleEvent'
import type { FrameRange } from '@/domain/time'

import type { StretchRequest } from './audioBackend'
import type { EffectSettings, Transport } from './audioGraph'

// These lists have the order of the enums in native/nodes/Processor.h.
const NODE_KINDS = ['track', 'bus'] as const
const READINGS = ['leftPeak', 'rightPeak', 'gainReductionDb'] as const
const COMMANDS = [
  'setGain',
  'setPan',
  'setGainEnvelope',
  'setEffects',
  'setSequence',
  'startSequence',
  'triggerSequence',
  'startTransport',
  'stopTransport',
] as const

const VALUES_PER_EVENT = 12

export type NodeKind = (typeof NODE_KINDS)[number]
type Command = (typeof COMMANDS)[number]

export function encodeNodeKind(kind: NodeKind): Float64Array {
  return Float64Array.of(NODE_KINDS.indexOf(kind))
}

export function encodeReading(reading: (typeof READINGS)[number], effectNumber = 0): Float64Array {
  return Float64Array.of(READINGS.indexOf(reading), effectNumber)
}

export function encodeCommand(
  command: Command,
  commandArguments: readonly number[] = [],
  events: readonly SampleEvent[] = [],
): Float64Array {
  let index = 1 + commandArguments.length
  const values = new Float64Array(index + events.length * VALUES_PER_EVENT)
  values[0] = COMMANDS.indexOf(command)
  values.set(commandArguments, 1)
  for (const event of events) {
    values[index++] = event.startFrame
    values[index++] = event.lengthFrames
    values[index++] = event.bufferIndex
    values[index++] = event.offsetFrames
    values[index++] = event.rate
    values[index++] = event.glideStartRate
    values[index++] = event.glideFrames
    values[index++] = event.startGain
    values[index++] = event.endGain
    values[index++] = event.fadeInFrames
    values[index++] = event.fadeOutFrames
    values[index++] = event.ringsAcrossLoop ? 1 : 0
  }
  return values
}

export function encodeTransport({ contextFrame, songFrame, loop }: Transport): number[] {
  return loop === null ? [contextFrame, songFrame, 0] : [contextFrame, songFrame, 1, loop.startFrame, loop.endFrame]
}

export function encodeEffect({ type, bypass, values }: EffectSettings, effectNumber: number): number[] {
  return [effectNumber, EFFECT_TYPES.indexOf(type), Number(bypass), values.length, ...values]
}

export function encodeRange({ startFrame, endFrame }: FrameRange, ...otherArguments: number[]): Float64Array {
  return Float64Array.of(startFrame, endFrame, ...otherArguments)
}

export function encodeStretchRequest({ range, outputFrameCount, isLoop }: StretchRequest): Float64Array {
  return encodeRange(range, outputFrameCount, Number(isLoop))
}
