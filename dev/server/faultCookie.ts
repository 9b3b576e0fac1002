import type { Faults } from '../faults'

/** Each preview selects its download fault with this cookie, so previews that share a server do not interfere. */
export function formatFaultCookie(fault: Faults['packDownload']): string {
  return `packDownloadFault=${fault}`
}
