// Builds the preview and serves it for Playwright. Usage: tsx scripts/servePreview.ts PORT
import { build, preview } from 'vite'

import { createViteConfig } from '../dev/browser/viteConfig'

async function servePreview(port: number): Promise<void> {
  const config = createViteConfig({ mode: 'production', port, packServerUrl: `http://127.0.0.1:${port + 1}` })
  await build(config)
  await preview(config)
}

void servePreview(Number(process.argv[2]))
