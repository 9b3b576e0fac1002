// The faults that are hard to cause on a phone. Airplane mode, calls and unplugs are tested for real.
import { DevSettings } from 'react-native'

import type { DeviceServices } from '@/services/services'

import { assertStorageAvailable, type Faults, type FaultStore, limitFreeBytes, NO_FAULTS } from '../faults'

const FAULTS_BY_MENU_TITLE: Record<string, Partial<Faults>> = {
  'Fault: storage low': { isStorageLow: true },
  'Fault: storage full': { isStorageFull: true },
  'Fault: expired token': { isTokenExpired: true },
  'Fault: refused upload': { upload: 'refused' },
  'Fault: stalled upload': { upload: 'stalled' },
  'Clear faults': NO_FAULTS,
}

export function addFaultMenuItems(faults: FaultStore): void {
  for (const [title, changes] of Object.entries(FAULTS_BY_MENU_TITLE)) {
    DevSettings.addMenuItem(title, () => faults.setState(changes))
  }
}

export function injectFaults(device: DeviceServices, faults: FaultStore): DeviceServices {
  function guardWrite<Args extends unknown[]>(write: (...args: Args) => Promise<void>): typeof write {
    return async (...args) => {
      assertStorageAvailable(faults)
      await write(...args)
    }
  }

  const { keyValueStore, fileSystem, audioBackend } = device
  return {
    ...device,
    keyValueStore: { ...keyValueStore, setItem: guardWrite(keyValueStore.setItem) },
    audioBackend: {
      ...audioBackend,
      createWavWriter: (file) => {
        const writer = audioBackend.createWavWriter(file)
        return { ...writer, appendFrames: guardWrite(writer.appendFrames) }
      },
    },
    fileSystem: {
      ...fileSystem,
      writeBytes: guardWrite(fileSystem.writeBytes),
      appendBytes: guardWrite(fileSystem.appendBytes),
      copyFile: guardWrite(fileSystem.copyFile),
      getFreeBytes: async () => limitFreeBytes(faults, await fileSystem.getFreeBytes()),
    },
  }
}
