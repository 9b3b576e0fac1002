import path from 'node:path'

import fastifyStatic from '@fastify/static'
import fastify, { type FastifyInstance } from 'fastify'

export const INDEX_FILE_NAME = 'index.json'

export interface PackServerOptions {
  /** Holds the index and the archives that it lists. */
  packsDirectory: string
  logLevel: string
}

/** `@fastify/static` handles Range, ETag and If-Range, and refuses paths outside `packsDirectory`. */
export function createPackServer({ packsDirectory, logLevel }: PackServerOptions): FastifyInstance {
  const server = fastify({ logger: { level: logLevel }, forceCloseConnections: true })
  server.register(fastifyStatic, {
    root: path.resolve(packsDirectory),
    prefix: '/packs/',
    index: false,
    dotfiles: 'ignore',
  })
  server.get('/packs', (_request, reply) => reply.sendFile(INDEX_FILE_NAME))
  return server
}
