import type { FileSystem } from '@/services/fileSystem'
import type { M4aEncoder } from '@/services/m4aEncoder'
import type { SystemShare } from '@/services/systemShare'

import type { FaultStore } from '../faults'
import { createFakeSystemShare, type ReceivedFile } from './fakeSystemShare'

interface FakeSharingServices {
  m4aEncoder: M4aEncoder
  systemShare: SystemShare & { receivedFiles: ReceivedFile[] }
}

/** Sharing for Node. The encoder copies its input, so an "M4A" file holds WAV data, which every backend decodes. */
export function createFakeSharingServices(fileSystem: FileSystem, faults: FaultStore): FakeSharingServices {
  const receivedFiles: ReceivedFile[] = []
  const systemShare = createFakeSystemShare(fileSystem, faults, {
    receiveFile: (file) => {
      receivedFiles.push(file)
    },
    receiveLink: () => Promise.resolve(),
  })
  return { m4aEncoder: { encodeWav: fileSystem.copyFile }, systemShare: { ...systemShare, receivedFiles } }
}
