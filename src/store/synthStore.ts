import { createStore, type StoreApi } from 'zustand'

import type { Key } from '@/domain/key'
import { type HeldKeys, NO_HELD_KEYS } from '@/domain/synth/heldKeys'
import type { SynthPatch } from '@/domain/synth/patch'
import { DEFAULT_PRESET } from '@/domain/synth/presets/plucks'
import type { UnreadableDocument } from '@/services/documents'
import type { FileLocation } from '@/services/fileSystem'

export interface TakeOptions {
  barCount: number
  playsSong: boolean
  snapsToGrid: boolean
}

export interface RecordedTake {
  file: FileLocation
  durationMs: number
  peaks: Uint8Array
  bpm: number
  key: Key
  /** The position in the song at which the recording began. */
  startBeat: number
}

type TakeState =
  | { status: 'idle' }
  /** `elapsedBeats` is negative during the count-in. */
  | { status: 'recording'; controller: AbortController; elapsedBeats: number }
  | { status: 'review' | 'saving'; recording: RecordedTake }

export interface SynthState {
  /** Has the id and name of the preset or saved patch from which its sound was loaded. */
  workingPatch: SynthPatch
  userPatches: readonly SynthPatch[]
  unreadablePatches: readonly UnreadableDocument[]
  isRunning: boolean
  keys: HeldKeys
  isLatched: boolean
  takeOptions: TakeOptions
  take: TakeState
}

export function createSynthStore(): StoreApi<SynthState> {
  return createStore<SynthState>(() => ({
    workingPatch: DEFAULT_PRESET,
    userPatches: [],
    unreadablePatches: [],
    isRunning: false,
    keys: NO_HELD_KEYS,
    isLatched: false,
    takeOptions: { barCount: 2, playsSong: true, snapsToGrid: true },
    take: { status: 'idle' },
  }))
}
