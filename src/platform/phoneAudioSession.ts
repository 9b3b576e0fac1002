import { AudioManager } from 'react-native-audio-api'

import type { AudioBackend, AudioSession } from '@/services/audio/audioBackend'
import type { LiveGraph } from '@/services/audio/audioGraph'

import mediaModule from './specs/NativeTrunklineMedia'

export function createPhoneAudioSession(): AudioSession {
  // This category has no input, so iOS never asks for the microphone. It also ignores the silent switch.
  AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'default' })
  return {
    subscribeToInterruptions: (listener) => {
      const subscriptions = [
        AudioManager.addSystemEventListener('interruption', ({ type }) => {
          if (type === 'began') listener()
        }),
        // Only iOS reports an unplug as a route change.
        AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
          if (reason === 'OldDeviceUnavailable') listener()
        }),
        mediaModule.onAudioBecomingNoisy(listener),
      ]
      return () => subscriptions.forEach((subscription) => subscription.remove())
    },
  }
}

/**
 * Returns `backend` with an output that requests audio focus whenever it resumes. Android reports a call only to the
 * app that holds the focus, and does not return the focus after another music app took it. A single request at
 * launch would also stop the user's music before the app has anything to play.
 *
 * The running output also keeps the screen awake, because an automatic lock would pause playback and end a take.
 */
export function bindOutputToSystem(backend: AudioBackend): AudioBackend {
  async function createLiveGraph(): Promise<LiveGraph> {
    const graph = await backend.createLiveGraph()
    return {
      ...graph,
      resumeOutput: async () => {
        AudioManager.observeAudioInterruptions('gain')
        await graph.resumeOutput()
        mediaModule.setKeepAwake(true)
      },
      suspendOutput: () => {
        mediaModule.setKeepAwake(false)
        return graph.suspendOutput()
      },
    }
  }
  return { ...backend, createLiveGraph }
}
