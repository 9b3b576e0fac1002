// Checks the C++ as far as it can be checked without the phones' SDKs: its format, and that it compiles with their
// compiler and standard library against their JSI and FFmpeg headers. Requires clang, libc++ and clang-format.
import { execFileSync, spawnSync } from 'node:child_process'

const SYSTEM_INCLUDE_DIRECTORIES = [
  'node_modules/react-native/ReactCommon/jsi',
  'node_modules/react-native/ReactCommon/callinvoker',
  'node_modules/react-native-audio-api/common/cpp',
  'node_modules/react-native-audio-api/common/cpp/audioapi/external/include_ffmpeg',
]
/** The library's headers need a newer Clang and libc++ than Debian 12's default, version 14. */
const COMPILER = process.env.CLANGXX ?? 'clang++-19'
const COMPILER_FLAGS = ['-std=c++20', '-stdlib=libc++', '-fsyntax-only', '-Wall', '-Wextra', '-Werror']

function runCheck(command: string, commandArguments: string[]): void {
  const { status, error } = spawnSync(command, commandArguments, { stdio: 'inherit' })
  if (error !== undefined) console.error(error.message)
  if (status !== 0) process.exitCode = 1
}

const sourcePaths = execFileSync('git', ['ls-files', 'native', 'dev/host', 'tests'], { encoding: 'utf8' })
  .split('\n')
  .filter((filePath) => /\.(cpp|h)$/.test(filePath))

runCheck('clang-format', ['--dry-run', '-Werror', ...sourcePaths])
runCheck(COMPILER, [
  ...COMPILER_FLAGS,
  ...SYSTEM_INCLUDE_DIRECTORIES.flatMap((directory) => ['-isystem', directory]),
  // This file of the patch includes all of native/, as it does in the phone builds.
  'node_modules/react-native-audio-api/common/cpp/audioapi/dsp/AppBindings.cpp',
])
