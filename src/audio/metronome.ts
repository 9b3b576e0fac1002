import type { Meter } from '@/domain/metronome'
import type { SongTransport } from '@/domain/transport'
import type { AudioBackend } from '@/services/audio/audioBackend'

import { type ClickPlayer, createClickPlayer } from './clickPlayer'
import type { LiveOutput, OutputLease } from './liveOutput'

/** The free-running click. */
export interface Metronome {
  /** Replaces a running click. Resolves with null if it was stopped or replaced before it could start. */
  startClick: (meter: Meter, gain: number, originFrame?: number) => Promise<SongTransport | null>
  setGain: (gain: number) => void
  stopClick: () => void
}

interface Session {
  gain: number
  output?: OutputLease
  click?: ClickPlayer
}

export function createMetronome(liveOutput: LiveOutput, backend: AudioBackend): Metronome {
  let session: Session | null = null

  function stopClick(): void {
    session?.click?.dispose()
    session?.output?.release()
    session = null
  }

  async function startClick(meter: Meter, gain: number, originFrame?: number): Promise<SongTransport | null> {
    stopClick()
    const newSession: Session = { gain }
    session = newSession
    const output = await liveOutput.acquireOutput()
    if (session !== newSession) {
      output.release()
      return null
    }
    session.output = output
    session.click = createClickPlayer(output.graph, backend, session.gain)
    return session.click.playMeter(meter, originFrame)
  }

  function setGain(gain: number): void {
    if (session === null) return
    session.gain = gain
    session.click?.setGain(gain)
  }

  return { startClick, setGain, stopClick }
}
