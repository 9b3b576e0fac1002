import type { Meter } from '@/domain/metronome'
import { playbackText } from '@/lang/playback'

import type { App } from '../app'
import { reportFailure } from '../toast'

interface ClickOptions extends Meter {
  gain: number
  /** The context frame of the first beat. Defaults to the earliest possible one. */
  originFrame?: number
}

/** Starts or restarts the free-running click. Resolves with the context frame of its first beat, or null. */
export async function startMetronome(
  app: App,
  { bpm, beatsPerBar, gain, originFrame }: ClickOptions,
): Promise<number | null> {
  try {
    const metronomeTransport = await app.audio.metronome.startClick({ bpm, beatsPerBar }, gain, originFrame)
    if (metronomeTransport === null) return null
    app.stores.playback.setState({ metronomeTransport })
    return metronomeTransport.contextFrame
  } catch (error) {
    stopMetronome(app)
    reportFailure(app, error, playbackText.playFailed)
    return null
  }
}

export function setMetronomeGain(app: App, gain: number): void {
  app.audio.metronome.setGain(gain)
}

export function stopMetronome(app: App): void {
  app.audio.metronome.stopClick()
  app.stores.playback.setState({ metronomeTransport: null })
}
