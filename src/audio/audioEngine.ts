import type { AudioBackend } from '@/services/audio/audioBackend'
import type { Services } from '@/services/services'

import { type BufferCache, createBufferCache } from './bufferCache'
import { createFilePlayer, type FilePlayer } from './filePlayer'
import { createLiveOutput, type LiveOutput } from './liveOutput'
import { createMetronome, type Metronome } from './metronome'
import { createMixRecorder, type MixRecorder } from './mixRecorder'
import { createProjectPlayer, type ProjectPlayer } from './projectPlayer'
import { createSynth, type Synth } from './synth/synth'

export interface AudioEngine {
  backend: AudioBackend
  output: LiveOutput
  buffers: BufferCache
  songPlayer: ProjectPlayer
  /** Plays a sample, a note or an unsaved project, alongside the song. */
  auditionPlayer: ProjectPlayer
  filePlayer: FilePlayer
  metronome: Metronome
  recorder: MixRecorder
  synth: Synth
}

/** Creates no audio context; the first sound does. */
export function createAudioEngine({ audioBackend: backend, logError }: Services): AudioEngine {
  const output = createLiveOutput(backend, logError)
  const buffers = createBufferCache(backend, logError)
  const songPlayer = createProjectPlayer(output, buffers)
  return {
    backend,
    output,
    buffers,
    songPlayer,
    auditionPlayer: createProjectPlayer(output, buffers),
    filePlayer: createFilePlayer(output, backend),
    metronome: createMetronome(output, backend),
    recorder: createMixRecorder(songPlayer, output, backend),
    synth: createSynth(output),
  }
}
