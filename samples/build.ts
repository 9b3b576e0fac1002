import path from 'node:path'
import { parseArgs } from 'node:util'

import { buildLibraryIfStale, SERVER_DIRECTORY } from './builder/buildLibrary'
import { writeServerPack } from './builder/packOutput'
import { releaseNewSamples } from './release/fingerprints'
import { readVendorPack } from './vendor/vendorPack'

const USAGE = `Usage:
  npm run build:samples                 Build the sample library.
  npm run build:samples -- --release    Build it and record the fingerprints of new samples.
  npm run build:samples -- DIRECTORY [--title TEXT] [--description TEXT] [--output DIRECTORY]
                                        Turn a directory of WAV files into a server pack.`

async function runCommand(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      title: { type: 'string' },
      description: { type: 'string' },
      output: { type: 'string' },
      release: { type: 'boolean' },
      help: { type: 'boolean' },
    },
  })
  const [vendorDirectory] = positionals
  const hasVendorOption = (values.title ?? values.description ?? values.output) !== undefined
  if (positionals.length > 1 || (hasVendorOption && vendorDirectory === undefined)) throw new Error(USAGE)

  if (values.help) {
    console.log(USAGE)
  } else if (vendorDirectory === undefined) {
    await buildLibraryIfStale()
    if (values.release) console.log(`Recorded ${releaseNewSamples()} new fingerprints`)
  } else {
    const outputDirectory = values.output ?? SERVER_DIRECTORY
    const { sampleCount, remoteKey } = writeServerPack(readVendorPack(vendorDirectory, values), outputDirectory)
    console.log(`Wrote ${sampleCount} samples to ${path.join(outputDirectory, remoteKey)}`)
  }
}

runCommand().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error)
  process.exitCode = 1
})
