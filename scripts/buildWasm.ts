// Compiles native/ to WebAssembly with a Clang that is itself WebAssembly, so that Node is the only requirement.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import type { Tree } from '@yowasp/clang'

import { buildIfStale } from './buildCache'

const OUTPUT_DIRECTORY = 'build/wasm'
const OUTPUT_NAME = 'engine.wasm'
const FFT_DIRECTORY = 'node_modules/react-native-audio-api/common/cpp/audioapi/libs/pffft'
const SOURCE_DIRECTORIES = ['dsp', 'effects', 'files', 'nodes', 'sampler', 'stretch', 'wasm']
const COMMON_FLAGS = ['-O3', '-msimd128', '-mnontrapping-fptoint', '-DNDEBUG', '-I.']
const ENGINE_FLAGS = ['-std=c++20', '-fno-exceptions', '-mexec-model=reactor', '-Wl,--strip-all,-z,stack-size=1048576']

function readSources(directory: string): Tree {
  return Object.fromEntries(
    readdirSync(directory, { withFileTypes: true }).map((entry) => {
      const entryPath = path.posix.join(directory, entry.name)
      return [entry.name, entry.isDirectory() ? readSources(entryPath) : readSource(entryPath)]
    }),
  )
}

/** The compiler's virtual file system cannot resolve `..`, so such includes become relative to the repository. */
function readSource(filePath: string): string {
  return readFileSync(filePath, 'utf8').replace(/(?<=#include ")\.\.[^"]+/g, (includePath) =>
    path.posix.join(path.posix.dirname(filePath), includePath),
  )
}

async function compileEngine(): Promise<void> {
  const { commands, runLLVM } = await import('@yowasp/clang')
  // Without arguments this only loads the compiler, which would otherwise print its progress to stdout.
  await runLLVM(undefined, undefined, { fetchProgress: () => undefined })
  const sources: Tree = {
    native: Object.fromEntries(SOURCE_DIRECTORIES.map((name) => [name, readSources(`native/${name}`)])),
    audioapi: { libs: { pffft: readSources(FFT_DIRECTORY) } },
  }

  const fftArguments = [...COMMON_FLAGS, '-DPFFFT_SIMD_DISABLE', '-c', 'audioapi/libs/pffft/pffft.c']
  const objects = await commands.clang([...fftArguments, '-o', 'pffft.o'], sources)
  const engineArguments = [...COMMON_FLAGS, ...ENGINE_FLAGS, 'native/wasm/WasmBindings.cpp', 'pffft.o']
  const outputs = await commands['clang++']([...engineArguments, '-o', OUTPUT_NAME], objects)

  const engine = outputs?.[OUTPUT_NAME]
  if (!(engine instanceof Uint8Array)) throw new Error(`clang++ did not write ${OUTPUT_NAME}`)
  writeFileSync(path.join(OUTPUT_DIRECTORY, OUTPUT_NAME), engine)
}

buildIfStale({
  name: 'the WebAssembly audio engine',
  inputPaths: ['scripts/buildWasm.ts', FFT_DIRECTORY, ...SOURCE_DIRECTORIES.map((name) => `native/${name}`)],
  outputDirectory: OUTPUT_DIRECTORY,
  runBuild: compileEngine,
}).catch((error: unknown) => {
  // Printed as an object, the compiler's error would list the text of every source file.
  console.error(String(error))
  process.exitCode = 1
})
