// Builds the preview and serves it for Playwright, with the pack server on the next port.
// Usage: tsx scripts/servePreview.ts PORT
import { build, preview } from 'vite'

import { createViteConfig } from '../dev/browser/viteConfig'
import { startDevPackServer } from '../dev/server/devPackServer'

async function servePreview(port: number): Promise<void> {
  const packServerUrl = await startDevPackServer(port + 1)
  const config = createViteConfig({ mode: 'production', port, packServerUrl })
  await build(config)
  await preview(config)
}

void servePreview(Number(process.argv[2]))
