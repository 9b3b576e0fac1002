// Compiles the phone's audio engine as a Node addon. Requires Linux, g++, CMake, Ninja and FFmpeg's headers.
import { execFileSync } from 'node:child_process'
import { existsSync } from 'node:fs'
import { availableParallelism } from 'node:os'

import { buildIfStale } from '../../scripts/buildCache'

const OUTPUT_DIRECTORY = 'build/host'
/** Only its JSI implementation is used, so it is not worth installing with its dependencies. */
const JSI_PACKAGE = 'react-native-windows@0.84.0'
const JSI_DIRECTORY = 'package/Microsoft.ReactNative.Cxx'

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, { stdio: ['ignore', process.stderr, process.stderr] })
}

function extractJsiSources(): void {
  const archiveName = execFileSync('npm', ['pack', '--silent', JSI_PACKAGE], {
    cwd: OUTPUT_DIRECTORY,
    encoding: 'utf8',
  })
  execFileSync('tar', ['xzf', archiveName.trim(), JSI_DIRECTORY], { cwd: OUTPUT_DIRECTORY })
}

function compileAddon(): void {
  if (!existsSync(`${OUTPUT_DIRECTORY}/${JSI_DIRECTORY}`)) extractJsiSources()
  const jobCount = process.env.CMAKE_BUILD_PARALLEL_LEVEL ?? String(availableParallelism())
  runCommand('cmake', ['-S', 'dev/host/addon', '-B', OUTPUT_DIRECTORY, '-G', 'Ninja', '--log-level=WARNING'])
  runCommand('cmake', ['--build', OUTPUT_DIRECTORY, '--parallel', jobCount, '--target', 'engine'])
}

export function buildAddonIfStale(): Promise<void> {
  return buildIfStale({
    name: 'the Linux audio engine',
    inputPaths: ['dev/host/buildAddon.ts', 'dev/host/addon', 'native', 'patches/react-native-audio-api+0.13.6.patch'],
    outputDirectory: OUTPUT_DIRECTORY,
    runBuild: compileAddon,
  })
}
