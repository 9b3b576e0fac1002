// SoundCloud requires the client secret in every token request, even with PKCE. A secret in the app could be
// extracted, so the app sends those requests here. Nothing is stored, and no token is logged.
import formBody from '@fastify/formbody'
import type { FastifyInstance } from 'fastify'
import { z } from 'zod'

const SOUNDCLOUD_TOKEN_URL = 'https://secure.soundcloud.com/oauth/token'
/** Below the app's timeout, so that the app receives the 502. */
const UPSTREAM_TIMEOUT_MS = 25_000
const BODY_LIMIT_BYTES = 16 * 1024

interface TokenRouteOptions {
  clientId: string
  clientSecret: string
  upstreamUrl: string
}

/** Excludes `client_credentials`, which would give any caller a token for the application itself. */
const grantSchema = z.discriminatedUnion('grant_type', [
  z.object({
    grant_type: z.literal('authorization_code'),
    code: z.string(),
    code_verifier: z.string(),
    redirect_uri: z.string(),
  }),
  z.object({ grant_type: z.literal('refresh_token'), refresh_token: z.string(), redirect_uri: z.string() }),
])

/** Returns null if `environment` has no SoundCloud credentials. */
export function readTokenRouteOptions(environment: NodeJS.ProcessEnv): TokenRouteOptions | null {
  const { SOUNDCLOUD_CLIENT_ID: clientId, SOUNDCLOUD_CLIENT_SECRET: clientSecret } = environment
  if (!clientId && !clientSecret) return null
  if (!clientId || !clientSecret)
    throw new Error('Set both SOUNDCLOUD_CLIENT_ID and SOUNDCLOUD_CLIENT_SECRET, or neither')
  return { clientId, clientSecret, upstreamUrl: SOUNDCLOUD_TOKEN_URL }
}

export function registerTokenRoute(
  server: FastifyInstance,
  { clientId, clientSecret, upstreamUrl }: TokenRouteOptions,
): void {
  server.register(formBody)
  server.post('/soundcloud/token', { bodyLimit: BODY_LIMIT_BYTES }, async (request, reply) => {
    reply.header('Cache-Control', 'no-store')
    const grant = grantSchema.safeParse(request.body)
    if (!grant.success) return reply.code(400).send({ error: 'invalid_request' })
    try {
      const response = await fetch(upstreamUrl, {
        method: 'POST',
        headers: { Accept: 'application/json' },
        body: new URLSearchParams({ ...grant.data, client_id: clientId, client_secret: clientSecret }),
        // A redirect would send the secret to another address.
        redirect: 'error',
        signal: AbortSignal.timeout(UPSTREAM_TIMEOUT_MS),
      })
      const text = await response.text()
      return await reply.code(response.status).type('application/json').send(text)
    } catch (error) {
      request.log.error(error, `POST ${upstreamUrl} failed`)
      return reply.code(502).send({ error: 'temporarily_unavailable' })
    }
  })
}
