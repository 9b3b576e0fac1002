import { AccountError } from '@/services/accounts/accountError'
import type { AudioShare } from '@/services/accounts/audioShare'

import { createFakeSession, type FakeEnvironment } from './fakeSession'

export function createFakeAudioShare(environment: FakeEnvironment): AudioShare {
  const session = createFakeSession(environment, 'SoundCloud', 'test-producer')
  return {
    ...session.account,
    upload: async ({ location }, title, isPublic, options = {}) => {
      const sizeBytes = await environment.device.fileSystem.getFileSize(location)
      if (sizeBytes === null) throw new Error(`ENOENT: ${location.path} does not exist`)
      const fault = environment.faults.getState().upload
      await session.simulateTransfer(options, fault === 'stalled')
      if (fault === 'refused') throw new AccountError('refused', 'The upload fault is set to refused')
      return `https://soundcloud.example/test-producer/${encodeURIComponent(title)}${isPublic ? '' : '/s-private'}`
    },
  }
}
