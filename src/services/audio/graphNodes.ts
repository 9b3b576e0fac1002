// The track and bus nodes of every backend.
import type { FrameRange } from '@/domain/time'

import type { FileLocation } from '../fileSystem'
import type { AudioGraph, BusNode, GraphNode, PcmBuffer, Recording, TrackNode } from './audioGraph'
import { encodeCommand, encodeEffect, encodeReading, encodeTransport, type NodeKind } from './nodeProtocol'

/** `Limiter::LATENCY_FRAMES` in native/dsp/Limiter.h. */
const BUS_LATENCY_FRAMES = 128

/** How one backend reaches the C++ processors. `Handle` identifies a node. */
export interface NodeDriver<Handle> {
  createNode: (kind: NodeKind) => Handle
  connectNode: (handle: Handle, target: Handle | 'destination') => void
  applyCommand: (handle: Handle, values: Float64Array, buffers?: readonly PcmBuffer[]) => void
  takeReading: (handle: Handle, values: Float64Array) => number
  startRecording: (handle: Handle, file: FileLocation, range: FrameRange) => Promise<Recording>
  /** Disconnects and frees the node, after the time that its gain takes to fall to 0. */
  removeNode: (handle: Handle) => void
}

interface NodeFactory<Handle> extends Pick<AudioGraph, 'createTrackNode' | 'createBusNode'> {
  getBusHandle: (bus: BusNode) => Handle
}

function createTrackControls<Handle>(driver: NodeDriver<Handle>, handle: Handle): Omit<TrackNode, keyof GraphNode> {
  const effectNumbers = new Map<string, number>()

  function getEffectNumber(effectId: string): number {
    const effectNumber = effectNumbers.get(effectId) ?? effectNumbers.size + 1
    effectNumbers.set(effectId, effectNumber)
    return effectNumber
  }

  return {
    setSequence: ({ events, buffers }, transport) => {
      const values = transport
        ? encodeCommand('startSequence', encodeTransport(transport), events)
        : encodeCommand('setSequence', [], events)
      driver.applyCommand(handle, values, buffers)
    },
    triggerSequence: ({ events, buffers }) =>
      driver.applyCommand(handle, encodeCommand('triggerSequence', [], events), buffers),
    setTransport: (transport) => {
      const values = transport
        ? encodeCommand('startTransport', encodeTransport(transport))
        : encodeCommand('stopTransport')
      driver.applyCommand(handle, values)
    },
    setEffects: (effects) => {
      const encodedEffects = effects.flatMap((effect) => encodeEffect(effect, getEffectNumber(effect.id)))
      driver.applyCommand(handle, encodeCommand('setEffects', encodedEffects))
    },
    setPan: (pan) => driver.applyCommand(handle, encodeCommand('setPan', [pan])),
    setGainEnvelope: (points) => {
      const encodedPoints = points.flatMap(({ frame, gain }) => [frame, gain])
      driver.applyCommand(handle, encodeCommand('setGainEnvelope', encodedPoints))
    },
    readGainReductionDb: (effectId) =>
      driver.takeReading(handle, encodeReading('gainReductionDb', getEffectNumber(effectId))),
  }
}

export function createNodeFactory<Handle>(driver: NodeDriver<Handle>): NodeFactory<Handle> {
  const busHandles = new WeakMap<BusNode, Handle>()

  function getBusHandle(bus: BusNode): Handle {
    const handle = busHandles.get(bus)
    if (handle === undefined) throw new Error('bus belongs to another graph')
    return handle
  }

  function createGraphNode(handle: Handle): GraphNode {
    let isDisposed = false
    const setGain = (gain: number): void => driver.applyCommand(handle, encodeCommand('setGain', [gain]))
    return {
      setGain,
      connectTo: (target) => driver.connectNode(handle, target === 'destination' ? target : getBusHandle(target)),
      readMeter: () => ({
        leftPeak: driver.takeReading(handle, encodeReading('leftPeak')),
        rightPeak: driver.takeReading(handle, encodeReading('rightPeak')),
      }),
      dispose: () => {
        if (isDisposed) return
        isDisposed = true
        setGain(0)
        driver.removeNode(handle)
      },
    }
  }

  return {
    getBusHandle,
    createTrackNode: () => {
      const handle = driver.createNode('track')
      return { ...createGraphNode(handle), ...createTrackControls(driver, handle) }
    },
    createBusNode: () => {
      const handle = driver.createNode('bus')
      const bus: BusNode = {
        ...createGraphNode(handle),
        latencyFrames: BUS_LATENCY_FRAMES,
        readGainReductionDb: () => driver.takeReading(handle, encodeReading('gainReductionDb')),
        startRecording: (file, range) => driver.startRecording(handle, file, range),
      }
      busHandles.set(bus, handle)
      return bus
    },
  }
}
