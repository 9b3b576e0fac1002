// Runs a graph of WebAssembly processors, which is the job of react-native-audio-api on the phone.
import { encodeNodeKind, type NodeKind } from '@/services/audio/nodeProtocol'

import { BLOCK_FRAMES } from '../audioBlocks'
import { type Address, createWasmInstance } from './wasmInstance'
import { createWasmRecordings, type RecordedWav } from './wasmRecordings'

export const DESTINATION_ID = 0
/** Longer than a gain ramp. */
const REMOVAL_DELAY_BLOCKS = 8

/** The caller chooses the ids, so that it does not have to wait for a renderer on another thread. */
export interface WasmRenderer {
  addBuffer: (bufferId: number, channels: readonly Float32Array[]) => void
  removeBuffer: (bufferId: number) => void
  addNode: (nodeId: number, kind: NodeKind) => void
  connectNode: (nodeId: number, targetId: number) => void
  removeNode: (nodeId: number) => void
  applyCommand: (nodeId: number, values: Float64Array, bufferIds: readonly number[]) => void
  takeReading: (nodeId: number, values: Float64Array) => number
  recordBus: (recordingId: number, nodeId: number, range: Float64Array) => Promise<RecordedWav>
  stopRecording: (recordingId: number) => void
  /** Feeds one block from outside the graph into a bus, before `renderFrames`. */
  setInputBlock: (nodeId: number, channels: readonly Float32Array[]) => void
  /** Fills `output`. It renders whole blocks and discards the frames that do not fit. */
  renderFrames: (contextFrame: number, output: readonly Float32Array[]) => void
}

interface RenderedNode {
  address: Address
  inputs: Set<RenderedNode>
  target?: RenderedNode
}

export function createWasmRenderer(module: WebAssembly.Module, { isOffline = false } = {}): WasmRenderer {
  const instance = createWasmInstance(module)
  const { exports, callWithValues, viewFloats } = instance
  const recordings = createWasmRecordings(instance)
  const destination: RenderedNode = { address: exports.createDestination(), inputs: new Set() }
  const nodes = new Map([[DESTINATION_ID, destination]])
  const buffers = new Map<number, Address>()
  const blocksUntilRemoval = new Map<number, number>()

  const viewBlock = (node: RenderedNode): Float32Array =>
    viewFloats(exports.getBlockAddress(node.address), 2 * BLOCK_FRAMES)

  function getBuffer(bufferId: number): Address {
    const buffer = buffers.get(bufferId)
    if (buffer === undefined) throw new RangeError(`Unknown bufferId ${bufferId}`)
    return buffer
  }

  function renderInputs(node: RenderedNode, contextFrame: number): void {
    for (const input of node.inputs) {
      renderInputs(input, contextFrame)
      exports.renderNode(input.address, node.address, contextFrame)
    }
  }

  function deleteFadedNodes(): void {
    for (const [nodeId, blockCount] of blocksUntilRemoval) {
      blocksUntilRemoval.set(nodeId, blockCount - 1)
      const node = nodes.get(nodeId)
      if (blockCount > 0 || node === undefined) continue
      node.target?.inputs.delete(node)
      exports.deleteNode(node.address)
      nodes.delete(nodeId)
      blocksUntilRemoval.delete(nodeId)
    }
  }

  function renderFrames(contextFrame: number, output: readonly Float32Array[]): void {
    const frameCount = output[0]?.length ?? 0
    for (let offset = 0; offset < frameCount; offset += BLOCK_FRAMES) {
      renderInputs(destination, contextFrame + offset)
      if (!isOffline) exports.normalizeBlock(destination.address)
      const block = viewBlock(destination)
      const length = Math.min(BLOCK_FRAMES, frameCount - offset)
      output.forEach((channel, index) =>
        channel.set(block.subarray(index * BLOCK_FRAMES, index * BLOCK_FRAMES + length), offset),
      )
      block.fill(0)
      deleteFadedNodes()
      recordings.drainRecordings()
    }
  }

  return {
    renderFrames,
    stopRecording: recordings.stopRecording,
    addBuffer: (bufferId, channels) => void buffers.set(bufferId, instance.uploadBuffer(channels)),
    removeBuffer: (bufferId) => {
      exports.deleteBuffer(getBuffer(bufferId))
      buffers.delete(bufferId)
    },
    addNode: (nodeId, kind) => {
      nodes.set(nodeId, { address: callWithValues(encodeNodeKind(kind), exports.createNode), inputs: new Set() })
    },
    connectNode: (nodeId, targetId) => {
      const node = nodes.get(nodeId)
      if (node === undefined) return
      node.target?.inputs.delete(node)
      node.target = nodes.get(targetId)
      node.target?.inputs.add(node)
    },
    removeNode: (nodeId) => void blocksUntilRemoval.set(nodeId, REMOVAL_DELAY_BLOCKS),
    applyCommand: (nodeId, values, bufferIds) => {
      const node = nodes.get(nodeId)
      if (node === undefined) return
      for (const buffer of bufferIds.map(getBuffer)) exports.addCommandBuffer(buffer)
      callWithValues(values, () => exports.applyCommand(node.address))
    },
    takeReading: (nodeId, values) => {
      const node = nodes.get(nodeId)
      return node === undefined ? 0 : callWithValues(values, () => exports.takeReading(node.address))
    },
    recordBus: (recordingId, nodeId, range) => {
      const node = nodes.get(nodeId)
      if (node === undefined) throw new RangeError(`Unknown nodeId ${nodeId}`)
      return recordings.recordBus(recordingId, node.address, range)
    },
    setInputBlock: (nodeId, channels) => {
      const node = nodes.get(nodeId)
      if (node !== undefined) channels.forEach((channel, index) => viewBlock(node).set(channel, index * BLOCK_FRAMES))
    },
  }
}
