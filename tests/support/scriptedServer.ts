import formBody from '@fastify/formbody'
import multipart from '@fastify/multipart'
import fastify from 'fastify'

/**
 * Starts a loopback server that records its requests and answers each path from a script.
 * A reply is `{ status, headers, body }`, or a function of the request that returns one. The last reply repeats.
 */
export async function startScriptedServer() {
  const repliesByPath = new Map()
  const requests = []
  const server = fastify({ forceCloseConnections: true })
  server.register(formBody)
  server.register(multipart, { attachFieldsToBody: 'keyValues' })
  server.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, async (_request, body) => body)
  server.all('*', async ({ url, headers, body }, reply) => {
    const request = { path: url, headers, body }
    requests.push(request)
    const replies = repliesByPath.get(url) ?? [{ status: 404 }]
    const nextReply = replies.length > 1 ? replies.shift() : replies[0]
    const response = typeof nextReply === 'function' ? await nextReply(request) : nextReply
    return reply
      .code(response.status ?? 200)
      .headers(response.headers ?? {})
      .send(response.body)
  })
  return {
    origin: await server.listen({ host: '127.0.0.1', port: 0 }),
    setReplies: (path, ...replies) => repliesByPath.set(path, replies),
    getRequests: (path) => requests.filter((request) => request.path === path),
    close: () => server.close(),
  }
}
