import { execFileSync, spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

const TIMEOUT_MS = 15 * 60_000
const CLEAN_EXIT = { status: 0, stderr: '' }

function buildTarget(target) {
  execFileSync('cmake', ['--build', 'build/host', '--target', target])
}

function findLibrary(name) {
  return execFileSync('g++', [`-print-file-name=${name}`], { encoding: 'utf8' }).trim()
}

function runInEmptyDirectory(command, commandArguments, variables) {
  const directory = mkdtempSync(path.join(tmpdir(), 'trunkline-'))
  const { status, stderr } = spawnSync(command, commandArguments, {
    cwd: directory,
    env: { ...process.env, ...variables },
    encoding: 'utf8',
  })
  rmSync(directory, { recursive: true })
  return { status, stderr }
}

jest.setTimeout(TIMEOUT_MS)

test('the processors and effects take 10,000 random commands without a sanitizer report or an allocation', () => {
  buildTarget('processor_stress')

  expect(runInEmptyDirectory(path.resolve('build/host/processor_stress'), [], {})).toEqual(CLEAN_EXIT)
})

test('the bindings take invalid arguments without a sanitizer report', () => {
  buildTarget('sanitized_engine')

  const result = runInEmptyDirectory(process.execPath, [path.resolve('tests/native/sanitizers/fuzzBindings.cjs')], {
    TRUNKLINE_ADDON_PATH: path.resolve('build/host/sanitized_engine.node'),
    // Node is not built with AddressSanitizer, whose runtime must be loaded first and must find the C++ runtime.
    LD_PRELOAD: `${findLibrary('libasan.so')} ${findLibrary('libstdc++.so')}`,
    ASAN_OPTIONS: 'detect_leaks=0',
  })

  expect(result).toEqual(CLEAN_EXIT)
})
