// The calling convention of native/wasm/WasmBindings.cpp. It also runs in an AudioWorklet, which has few globals.
export type Address = number

interface WasmExports {
  memory: WebAssembly.Memory
  _initialize: () => void
  resizeValues: (valueCount: number) => Address
  getFailureMessage: () => Address
  resizeBytes: (byteCount: number) => void
  getBytesAddress: () => Address
  getByteCount: () => number
  createBuffer: () => Address
  getChannelAddress: (buffer: Address, index: number) => Address
  deleteBuffer: (buffer: Address) => void
  createDestination: () => Address
  createNode: () => Address
  deleteNode: (node: Address) => void
  getBlockAddress: (node: Address) => Address
  addCommandBuffer: (buffer: Address) => void
  applyCommand: (node: Address) => void
  takeReading: (node: Address) => number
  renderNode: (node: Address, target: Address, contextFrame: number) => void
  normalizeBlock: (node: Address) => void
  startRecording: (bus: Address) => Address
  takeRecordedSamples: (recorder: Address) => 0 | 1
  stopRecording: (recorder: Address) => void
  deleteRecording: (recorder: Address) => void
  encodeWavHeader: (frameCount: number, channelCount: number) => void
  encodeWavSamples: (buffer: Address) => void
  measureBufferPeaks: (buffer: Address) => void
  stretchBuffer: (buffer: Address) => Address
  computeBytesCrc32: () => number
}

export interface WasmInstance {
  exports: WasmExports
  /** Runs `call` with `values` as its numeric arguments. Throws a RangeError if the engine refuses them. */
  callWithValues: <Result>(values: ArrayLike<number>, call: () => Result) => Result
  /** A view is valid until the next call that allocates. */
  viewFloats: (address: Address, length: number) => Float32Array
  viewBytes: () => Uint8Array
  uploadBuffer: (channels: readonly Float32Array[]) => Address
}

/** The module's WASI imports are reachable only when the C++ runtime aborts. */
function createImports(module: WebAssembly.Module): WebAssembly.Imports {
  const functions: WebAssembly.ModuleImports = {}
  for (const { name } of WebAssembly.Module.imports(module)) {
    functions[name] = (): never => {
      throw new Error(`The audio engine aborted in WASI call ${name}`)
    }
  }
  return { wasi_snapshot_preview1: functions }
}

export function createWasmInstance(module: WebAssembly.Module): WasmInstance {
  const exports = new WebAssembly.Instance(module, createImports(module)).exports as unknown as WasmExports
  exports._initialize()

  // `>>> 0` is needed because an address above 2 GB arrives as a negative 32-bit integer.
  const viewFloats = (address: Address, length: number): Float32Array =>
    new Float32Array(exports.memory.buffer, address >>> 0, length)

  function readString(address: Address): string {
    const bytes = new Uint8Array(exports.memory.buffer, address >>> 0)
    return String.fromCharCode(...bytes.subarray(0, bytes.indexOf(0)))
  }

  function callWithValues<Result>(values: ArrayLike<number>, call: () => Result): Result {
    const address = exports.resizeValues(values.length)
    new Float64Array(exports.memory.buffer, address >>> 0, values.length).set(values)
    const result = call()
    const messageAddress = exports.getFailureMessage()
    if (messageAddress !== 0) throw new RangeError(readString(messageAddress))
    return result
  }

  return {
    exports,
    callWithValues,
    viewFloats,
    viewBytes: () => new Uint8Array(exports.memory.buffer, exports.getBytesAddress() >>> 0, exports.getByteCount()),
    uploadBuffer: (channels) => {
      const buffer = callWithValues([channels.length, channels[0]?.length ?? 0], exports.createBuffer)
      channels.forEach((channel, index) =>
        viewFloats(exports.getChannelAddress(buffer, index), channel.length).set(channel),
      )
      return buffer
    },
  }
}
