import { Readable } from 'node:stream'
import { buffer as readStream } from 'node:stream/consumers'
import { setTimeout as sleep } from 'node:timers/promises'

import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify'

/** The positions are fractions of the archive's size. */
export interface ArchiveFault {
  responseDelayMs?: number
  /** The connection closes on every request for a range that reaches this position. */
  dropPosition?: number
  /** The byte at this position is inverted. */
  corruptPosition?: number
}

/** Returns the index, in the body of the range response `reply`, of the archive's byte at `position`. */
function getBodyIndex(reply: FastifyReply, position: number): number {
  const [, offset, totalBytes] = /(\d+)-\d+\/(\d+)/.exec(String(reply.getHeader('Content-Range'))) ?? []
  return Math.floor(Number(totalBytes) * position) - Number(offset)
}

/** Applies the fault that `selectFault` returns for a request to its response, if that is a range of a file. */
export function injectArchiveFaults(
  server: FastifyInstance,
  selectFault: (request: FastifyRequest) => ArchiveFault | undefined,
): void {
  server.addHook('onSend', async (request, reply, payload) => {
    const fault = selectFault(request)
    if (fault === undefined || reply.statusCode !== 206 || !(payload instanceof Readable)) return payload
    const body = await readStream(payload)
    if (fault.responseDelayMs !== undefined) await sleep(fault.responseDelayMs, undefined, { ref: false })
    if (fault.corruptPosition !== undefined) {
      const index = getBodyIndex(reply, fault.corruptPosition)
      if (index >= 0 && index < body.length) body.writeUInt8(body.readUInt8(index) ^ 0xff, index)
    }
    if (fault.dropPosition !== undefined && getBodyIndex(reply, fault.dropPosition) < body.length) {
      request.socket.destroy()
    }
    return body
  })
}
