// The entry point of the AudioWorklet, which renders the whole live graph in one node.
import { expose } from 'comlink'

import { createWasmRenderer, type WasmRenderer } from '../../wasm/wasmRenderer'

// TypeScript's DOM library does not declare the AudioWorkletGlobalScope.
declare const currentFrame: number
declare const AudioWorkletProcessor: new () => { readonly port: MessagePort }
declare function registerProcessor(name: string, processorClass: unknown): void

export interface WorkletApi extends WasmRenderer {
  /** Routes each input of the AudioWorkletNode to a bus, or nowhere. */
  setInputBuses: (nodeIds: (number | null)[]) => void
  /** Discards the captured output and captures from the next block on. */
  startCapture: () => void
  getCapturedFrameCount: () => number
  getCapturedChannels: () => Float32Array[]
}

class EngineProcessor extends AudioWorkletProcessor {
  private readonly renderer: WasmRenderer
  private inputBusIds: (number | null)[] = []
  private capturedChannels: number[][] = []
  private nextFrame = 0

  constructor({ processorOptions }: { processorOptions: { module: WebAssembly.Module } }) {
    super()
    this.renderer = createWasmRenderer(processorOptions.module)
    const api: WorkletApi = {
      ...this.renderer,
      setInputBuses: (nodeIds) => void (this.inputBusIds = nodeIds),
      startCapture: () => void (this.capturedChannels = [[], []]),
      getCapturedFrameCount: () => this.capturedChannels[0]?.length ?? 0,
      getCapturedChannels: () => this.capturedChannels.map((channel) => Float32Array.from(channel)),
    }
    expose(api, this.port)
  }

  process(inputs: Float32Array[][], [output = []]: Float32Array[][]): boolean {
    this.inputBusIds.forEach((nodeId, index) => {
      if (nodeId !== null) this.renderer.setInputBlock(nodeId, inputs[index] ?? [])
    })
    // Chromium leaves `currentFrame` stale for a block that is rendered while the main thread connects a node.
    const frame = Math.max(currentFrame, this.nextFrame)
    this.nextFrame = frame + (output[0]?.length ?? 0)
    this.renderer.renderFrames(frame, output)
    output.forEach((channel, index) => this.capturedChannels[index]?.push(...channel))
    return true
  }
}

registerProcessor('engine', EngineProcessor)
