// Starts the local pack server and the browser preview.
import { createServer } from 'vite'

import { createViteConfig } from '../dev/browser/viteConfig'
import { PACK_SERVER_PORT, PREVIEW_PORT } from '../dev/ports'
import { startDevPackServer } from '../dev/server/devPackServer'

async function startServers(): Promise<void> {
  const packServerUrl = await startDevPackServer(PACK_SERVER_PORT)
  const previewServer = await createServer(createViteConfig({ mode: 'development', port: PREVIEW_PORT, packServerUrl }))
  await previewServer.listen()
  console.log(`Preview:      http://127.0.0.1:${PREVIEW_PORT}`)
  console.log(`Pack server:  ${packServerUrl}/packs`)
}

void startServers()
