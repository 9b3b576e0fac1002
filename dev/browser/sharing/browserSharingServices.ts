import { proxy, wrap } from 'comlink'

import type { FileSystem } from '@/services/fileSystem'
import type { DeviceServices } from '@/services/services'

import type { FaultStore } from '../../faults'
import { createFakeSystemShare, type ReceivedFile } from '../../sharing/fakeSystemShare'
import type { EncodeM4a } from './m4aWorker'

/** Chromium drops downloads beyond ten per second. */
const DOWNLOAD_INTERVAL_MS = 120

async function downloadFile({ fileName, mimeType, bytes }: ReceivedFile): Promise<void> {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }))
  link.download = fileName
  link.click()
  await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_INTERVAL_MS))
  URL.revokeObjectURL(link.href)
}

function encodeInWorker(wavBytes: Uint8Array, onProgress?: (progress: number) => void): Promise<Uint8Array> {
  const worker = new Worker(new URL('./m4aWorker.ts', import.meta.url), { type: 'module' })
  return wrap<EncodeM4a>(worker)(wavBytes, onProgress && proxy(onProgress)).finally(() => worker.terminate())
}

/** A shared file becomes a download, and a shared link goes to the clipboard. */
export function createBrowserSharingServices(
  fileSystem: FileSystem,
  faults: FaultStore,
): Pick<DeviceServices, 'm4aEncoder' | 'systemShare'> {
  return {
    m4aEncoder: {
      encodeWav: async (wavFile, m4aFile, onProgress) => {
        await fileSystem.writeBytes(m4aFile, await encodeInWorker(await fileSystem.readBytes(wavFile), onProgress))
      },
    },
    systemShare: createFakeSystemShare(fileSystem, faults, {
      receiveFile: downloadFile,
      receiveLink: (url) => navigator.clipboard.writeText(url),
    }),
  }
}
