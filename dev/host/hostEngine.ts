import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { clearInterval, setInterval } from 'node:timers'

import type { DiskFileSystem } from '@/services/fileSystem'

import type { ManualAudioBackend } from '../manualAudioBackend'
import { createHostAudioBackend } from './hostAudioBackend'
import { createHostFileSystem } from './hostFileSystem'

const KEEP_ALIVE_INTERVAL_MS = 60_000

export interface HostEngine {
  fileSystem: DiskFileSystem
  audioBackend: ManualAudioBackend
  /** Deletes the files and lets the process exit. */
  dispose: () => void
}

/** The phone's audio engine, with its files in a new temporary directory. */
export function createHostEngine(): HostEngine {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'trunkline-'))
  const fileSystem = createHostFileSystem(dataDirectory)
  const audioBackend = createHostAudioBackend(fileSystem)
  // Node does not know about the engine's threads, and would exit while one of them is working.
  const keepAliveTimer = setInterval(() => undefined, KEEP_ALIVE_INTERVAL_MS)
  return {
    fileSystem,
    audioBackend,
    dispose: () => {
      clearInterval(keepAliveTimer)
      rmSync(dataDirectory, { recursive: true, force: true })
    },
  }
}
