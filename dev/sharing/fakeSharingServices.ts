import type { FileSystem } from '@/services/fileSystem'
import type { DeviceServices } from '@/services/services'

import type { FaultStore } from '../faults'

export type FakeSharingServices = Pick<DeviceServices, 'm4aEncoder' | 'systemShare'>

function throwUnavailable(): never {
  throw new Error('Sharing has no stand-in')
}

export function createFakeSharingServices(_fileSystem: FileSystem, _faults: FaultStore): FakeSharingServices {
  return {
    m4aEncoder: { encodeWav: throwUnavailable },
    systemShare: { shareFiles: throwUnavailable, saveFiles: throwUnavailable, composeEmail: throwUnavailable },
  }
}
