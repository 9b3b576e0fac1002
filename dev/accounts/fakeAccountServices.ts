import type { AccountServices } from '@/services/accounts/accountServices'
import type { DeviceServices } from '@/services/services'

import type { FaultStore } from '../faults'

export function createFakeAccountServices(_device: DeviceServices, _faults: FaultStore): AccountServices {
  return { cloudFiles: null, audioShare: null }
}
