import type { FaultStore } from '../../faults'

export function getPackServerUrl(_faults: FaultStore): string | null {
  return null
}
