import type { Address, WasmInstance } from './wasmInstance'

const CHANNEL_COUNT = 2
const BYTES_PER_FRAME = 2 * CHANNEL_COUNT

export interface RecordedWav {
  bytes: Uint8Array
  frameCount: number
}

interface ActiveRecording {
  recorder: Address
  chunks: Uint8Array[]
  resolve: (wav: RecordedWav) => void
}

interface WasmRecordings {
  /** Resolves when the recording has ended. */
  recordBus: (recordingId: number, bus: Address, range: Float64Array) => Promise<RecordedWav>
  stopRecording: (recordingId: number) => void
  drainRecordings: () => void
}

/** Collects recordings in memory, where the phone streams them to a file. */
export function createWasmRecordings({ exports, callWithValues, viewBytes }: WasmInstance): WasmRecordings {
  const recordings = new Map<number, ActiveRecording>()

  function assembleWav(chunks: readonly Uint8Array[]): RecordedWav {
    const dataByteCount = chunks.reduce((sum, chunk) => sum + chunk.length, 0)
    const frameCount = dataByteCount / BYTES_PER_FRAME
    exports.encodeWavHeader(frameCount, CHANNEL_COUNT)
    const header = viewBytes()
    const bytes = new Uint8Array(header.length + dataByteCount)
    let offset = 0
    for (const chunk of [header, ...chunks]) {
      bytes.set(chunk, offset)
      offset += chunk.length
    }
    return { bytes, frameCount }
  }

  function drainRecordings(): void {
    for (const [recordingId, { recorder, chunks, resolve }] of recordings) {
      const isFinished = exports.takeRecordedSamples(recorder) === 1
      chunks.push(viewBytes().slice())
      if (!isFinished) continue
      exports.deleteRecording(recorder)
      recordings.delete(recordingId)
      resolve(assembleWav(chunks))
    }
  }

  return {
    drainRecordings,
    recordBus: (recordingId, bus, range) => {
      const recorder = callWithValues(range, () => exports.startRecording(bus))
      return new Promise((resolve) => recordings.set(recordingId, { recorder, chunks: [], resolve }))
    },
    stopRecording: (recordingId) => {
      const recording = recordings.get(recordingId)
      if (recording !== undefined) exports.stopRecording(recording.recorder)
      drainRecordings()
    },
  }
}
