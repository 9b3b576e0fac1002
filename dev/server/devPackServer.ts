import type { FastifyRequest } from 'fastify'

import { DEFAULT_PACKS_DIRECTORY } from '../../server/config'
import { createPackServer } from '../../server/packServer'
import { type ArchiveFault, injectArchiveFaults } from './archiveFaults'
import { formatFaultCookie } from './faultCookie'

function selectFaultByCookie({ headers: { cookie = '' } }: FastifyRequest): ArchiveFault | undefined {
  if (cookie.includes(formatFaultCookie('slow'))) return { responseDelayMs: 1000 }
  if (cookie.includes(formatFaultCookie('dropped'))) return { dropPosition: 0.5 }
  if (cookie.includes(formatFaultCookie('corrupt'))) return { corruptPosition: 0.5 }
  return undefined
}

/** Serves the built packs on the loopback interface, with the download faults. Returns the server's URL. */
export function startDevPackServer(port: number): Promise<string> {
  const server = createPackServer({ packsDirectory: DEFAULT_PACKS_DIRECTORY, logLevel: 'error' })
  injectArchiveFaults(server, selectFaultByCookie)
  return server.listen({ host: '127.0.0.1', port })
}
