// The entry point of the AudioWorklet, which renders the whole live graph in one node.
import { expose } from 'comlink'

import { createWasmRenderer, type WasmRenderer } from '../../wasm/wasmRenderer'

// TypeScript's DOM library does not declare the AudioWorkletGlobalScope.
declare const currentFrame: number
declare const AudioWorkletProcessor: new () => { readonly port: MessagePort }
declare function registerProcessor(name: string, processorClass: unknown): void

export interface WorkletApi extends WasmRenderer {
  /** Routes the AudioWorkletNode's input to a bus. */
  setInputBus: (nodeId: number) => void
  /** Discards the captured output and captures from the next block on. */
  startCapture: () => void
  getCapturedFrameCount: () => number
  getCapturedChannels: () => Float32Array[]
}

class EngineProcessor extends AudioWorkletProcessor {
  private readonly renderer: WasmRenderer
  private inputBusId: number | null = null
  private capturedChannels: number[][] = []

  constructor({ processorOptions }: { processorOptions: { module: WebAssembly.Module } }) {
    super()
    this.renderer = createWasmRenderer(processorOptions.module)
    const api: WorkletApi = {
      ...this.renderer,
      setInputBus: (nodeId) => void (this.inputBusId = nodeId),
      startCapture: () => void (this.capturedChannels = [[], []]),
      getCapturedFrameCount: () => this.capturedChannels[0]?.length ?? 0,
      getCapturedChannels: () => this.capturedChannels.map((channel) => Float32Array.from(channel)),
    }
    expose(api, this.port)
  }

  process([input = []]: Float32Array[][], [output = []]: Float32Array[][]): boolean {
    if (this.inputBusId !== null) this.renderer.setInputBlock(this.inputBusId, input)
    this.renderer.renderFrames(currentFrame, output)
    output.forEach((channel, index) => this.capturedChannels[index]?.push(...channel))
    return true
  }
}

registerProcessor('engine', EngineProcessor)
