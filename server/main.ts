import { readServerConfig } from './config'
import { createPackServer } from './packServer'
import { readTokenRouteOptions, registerTokenRoute } from './tokenRoute'

async function startServer(): Promise<void> {
  const { host, port, ...options } = readServerConfig(process.env)
  const server = createPackServer(options)
  const tokenRouteOptions = readTokenRouteOptions(process.env)
  if (tokenRouteOptions !== null) registerTokenRoute(server, tokenRouteOptions)
  await server.listen({ host, port })
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close())
}

startServer().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error)
  process.exitCode = 1
})
