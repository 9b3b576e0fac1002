// Bundles main.ts in memory and runs it. Starting tsx takes longer than stretching a minute of audio.
const path = require('node:path')
const { compileFunction } = require('node:vm')

const { build } = require('esbuild')

const entryPoints = [path.join(__dirname, 'main.ts')]

build({ entryPoints, bundle: true, platform: 'node', packages: 'external', write: false }).then(({ outputFiles }) =>
  compileFunction(outputFiles[0].text, ['require'])(require),
)
