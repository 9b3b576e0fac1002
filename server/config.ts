import { existsSync } from 'node:fs'
import path from 'node:path'

import { z } from 'zod'

import { INDEX_FILE_NAME, type PackServerOptions } from './packServer'

export const DEFAULT_PACKS_DIRECTORY = 'build/samples/packs'

const environmentSchema = z.object({
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(1).max(65_535).default(8080),
  PACKS_DIRECTORY: z.string().min(1).default(DEFAULT_PACKS_DIRECTORY),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
})

interface ServerConfig extends PackServerOptions {
  host: string
  port: number
}

export function readServerConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  const result = environmentSchema.safeParse(environment)
  if (!result.success) throw new Error(`Invalid environment:\n${z.prettifyError(result.error)}`)
  const { HOST: host, PORT: port, PACKS_DIRECTORY: packsDirectory, LOG_LEVEL: logLevel } = result.data
  if (!existsSync(path.join(packsDirectory, INDEX_FILE_NAME))) {
    throw new Error(`PACKS_DIRECTORY "${packsDirectory}" has no ${INDEX_FILE_NAME}. Run "npm run build:samples".`)
  }
  return { host, port, packsDirectory, logLevel }
}
