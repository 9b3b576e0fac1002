import type { Faults, FaultStore } from '../../faults'
import { formatFaultCookie } from '../../server/faultCookie'

function writeFaultCookie({ packDownload }: Faults): void {
  document.cookie = formatFaultCookie(packDownload)
}

/** Returns the URL of Vite's proxy to the pack server, and from then on sends it the selected download fault. */
export function getPackServerUrl(faults: FaultStore): string {
  writeFaultCookie(faults.getState())
  faults.subscribe(writeFaultCookie)
  return `${location.origin}/server`
}
