import type { AudioBackend } from '@/services/audio/audioBackend'
import type { FileSystem } from '@/services/fileSystem'

export type WasmAudioBackend = AudioBackend

function throwUnavailable(): never {
  throw new Error('The WebAssembly audio engine is not built')
}

export function createWasmAudioBackend(_fileSystem: FileSystem): WasmAudioBackend {
  return {
    createLiveGraph: throwUnavailable,
    createOfflineGraph: throwUnavailable,
    createBuffer: throwUnavailable,
    decodeFile: throwUnavailable,
    stretchBuffer: throwUnavailable,
    measurePeaks: throwUnavailable,
    writeWav: throwUnavailable,
    computeCrc32: throwUnavailable,
  }
}
