import type { FileSystem } from '@/services/fileSystem'
import type { SharedFile, ShareResult, SystemShare } from '@/services/systemShare'

import type { FaultStore } from '../faults'

export interface ReceivedFile extends Omit<SharedFile, 'location'> {
  bytes: Uint8Array
}

/** Stands in for the other apps on the phone. */
interface ShareRecipient {
  receiveFile: (file: ReceivedFile) => Promise<void> | void
  receiveLink: SystemShare['shareLink']
}

export function createFakeSystemShare(
  fileSystem: FileSystem,
  faults: FaultStore,
  recipient: ShareRecipient,
): SystemShare {
  async function deliverFiles(files: SharedFile[]): Promise<ShareResult> {
    for (const { location, ...file } of files) {
      await recipient.receiveFile({ ...file, bytes: await fileSystem.readBytes(location) })
    }
    return 'completed'
  }

  return {
    shareFiles: deliverFiles,
    shareLink: recipient.receiveLink,
    saveFiles: deliverFiles,
    composeEmail: async (_subject, files) =>
      faults.getState().hasNoMailAccount ? 'noMailAccount' : deliverFiles(files),
  }
}
