import path from 'node:path'

import { transformAsync } from '@babel/core'
import sirv from 'sirv'
import type { Connect, InlineConfig, Plugin, ProxyOptions } from 'vite'

import { ASSET_DIRECTORIES } from '../assetDirectories'

// The view libraries ship their own react-native-web renderers as `.web.*` files. The app has none.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json']
// Several dependencies publish JSX in `.js` files.
const MODULE_TYPES = { '.js': 'jsx' } as const

/** Runs the Babel plugin that Reanimated and Gesture Handler callbacks require. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.tsx?$/, exclude: /node_modules/ }, code: /worklet|reanimated|gesture-handler/ },
    async handler(source, id) {
      const result = await transformAsync(source, {
        filename: id,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        parserOpts: { plugins: id.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'] },
        plugins: ['react-native-worklets/plugin'],
      })
      return { code: result?.code ?? source, map: result?.map }
    },
  },
}

function serveAssets({ middlewares }: { middlewares: Connect.Server }): void {
  for (const [root, directory] of Object.entries(ASSET_DIRECTORIES)) {
    middlewares.use(`/${root}`, sirv(directory, { dev: true }))
  }
}

const assetsPlugin: Plugin = { name: 'assets', configureServer: serveAssets, configurePreviewServer: serveAssets }

interface ViteOptions {
  mode: 'development' | 'production'
  port: number
  /** Proxied at `/server`, because the pack server is written for phones and sends no CORS headers. */
  packServerUrl: string
}

export function createViteConfig({ mode, port, packServerUrl }: ViteOptions): InlineConfig {
  const packServerProxy: ProxyOptions = {
    target: packServerUrl,
    rewrite: (url) => url.replace('/server', ''),
    // The proxy would otherwise keep the browser waiting after the server drops a response.
    configure: (proxy) =>
      proxy.on('proxyRes', (upstream, _request, response) => upstream.on('error', () => response.destroy())),
  }
  const server = { host: '127.0.0.1', port, strictPort: true, proxy: { '/server': packServerProxy } }
  return {
    configFile: false,
    root: 'dev/browser',
    appType: 'mpa',
    mode,
    logLevel: 'warn',
    cacheDir: path.resolve('build/vite'),
    plugins: [workletsPlugin, assetsPlugin],
    define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
    resolve: {
      alias: [
        { find: /^react-native$/, replacement: 'react-native-web' },
        { find: /^@\//, replacement: `${path.resolve('src')}/` },
      ],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      // Only a worker imports these, so the dev server would discover them late and reload the page.
      include: ['mediabunny', '@mediabunny/aac-encoder'],
      rolldownOptions: { moduleTypes: MODULE_TYPES, resolve: { extensions: EXTENSIONS } },
    },
    worker: { format: 'es' },
    build: {
      outDir: path.resolve('build/preview'),
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: { moduleTypes: MODULE_TYPES, checks: { moduleLevelDirective: false, bundlerTimings: false } },
    },
    server,
    preview: server,
  }
}
