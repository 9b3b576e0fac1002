import { M4A_BIT_RATE_PER_CHANNEL } from '@/domain/exports/audioFormat'
import type { DiskFileSystem } from '@/services/fileSystem'
import type { M4aEncoder } from '@/services/m4aEncoder'

import mediaModule from './specs/NativeTrunklineMedia'

export function createPhoneM4aEncoder(fileSystem: DiskFileSystem): M4aEncoder {
  return {
    encodeWav: async (wavFile, m4aFile) => {
      const wavPath = await fileSystem.getReadablePath(wavFile)
      const m4aPath = await fileSystem.getWritablePath(m4aFile)
      await mediaModule.encodeM4a(wavPath, m4aPath, M4A_BIT_RATE_PER_CHANNEL)
    },
  }
}
