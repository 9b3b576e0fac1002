import { Readable } from 'node:stream'
import { buffer as readStream } from 'node:stream/consumers'
import { setTimeout as sleep } from 'node:timers/promises'

import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify'

/** The positions are fractions of the archive's size. */
export interface ArchiveFault {
  responseDelayMs?: number
  /** The connection closes when a response reaches this position. */
  dropPosition?: number
  /** The byte at this position is inverted. */
  corruptPosition?: number
}

/** Returns the index, in the body of the range response `reply`, of the archive's byte at `position`. */
function getBodyIndex(reply: FastifyReply, position: number): number {
  const [, offset, totalBytes] = /(\d+)-\d+\/(\d+)/.exec(String(reply.getHeader('Content-Range'))) ?? []
  return Math.floor(Number(totalBytes) * position) - Number(offset)
}

/** Fastify closes the connection when a body stream fails after the headers were sent. */
function createDroppedStream(sentBytes: Buffer): Readable {
  async function* generateBody(): AsyncGenerator<Buffer> {
    yield sentBytes
    await sleep(0)
    throw new Error('Simulated loss of the connection')
  }
  return Readable.from(generateBody())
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
    const dropIndex = fault.dropPosition === undefined ? Infinity : getBodyIndex(reply, fault.dropPosition)
    return dropIndex < body.length ? createDroppedStream(body.subarray(0, Math.max(0, dropIndex))) : body
  })
}
