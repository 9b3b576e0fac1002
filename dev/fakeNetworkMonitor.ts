import type { NetworkMonitor } from '@/services/device'

import type { FaultStore } from './faults'

export function createFakeNetworkMonitor(faults: FaultStore): NetworkMonitor {
  return {
    subscribeToConnection: (listener) => {
      listener(!faults.getState().isOffline)
      return faults.subscribe(({ isOffline }, previous) => {
        if (isOffline !== previous.isOffline) listener(!isOffline)
      })
    },
  }
}
