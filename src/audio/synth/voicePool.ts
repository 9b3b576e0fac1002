import type { SynthSound } from '@/domain/synth/patch'

import { startVoice, type Voice } from './voice'
import type { VoiceBus } from './voiceBus'

const MAX_VOICE_COUNT = 8

export interface VoicePool {
  getSound: () => SynthSound
  setSound: (sound: SynthSound, frame: number) => void
  /** Steals a voice if none is free at `frame`: the oldest released one, or else the oldest. */
  startNote: (pitch: number, frame: number) => Voice
  cutAllVoices: (frame: number) => void
  disposeVoicesEndedBy: (frame: number) => void
}

export function createVoicePool(bus: VoiceBus, initialSound: SynthSound): VoicePool {
  const voices = new Set<Voice>()
  let sound = initialSound

  function listStolenVoices(frame: number): Voice[] {
    const soundingVoices = [...voices].filter((voice) => !voice.isCut() && voice.getEndFrame() > frame)
    if (sound.isMono) return soundingVoices
    if (soundingVoices.length < MAX_VOICE_COUNT) return []
    const releasedVoices = soundingVoices.filter((voice) => voice.getReleaseFrame() <= frame)
    return [...releasedVoices, ...soundingVoices].slice(0, 1)
  }

  return {
    getSound: () => sound,
    setSound: (nextSound, frame) => {
      sound = nextSound
      for (const voice of voices) if (!voice.isCut()) voice.setSound(sound, frame)
    },
    startNote: (pitch, frame) => {
      for (const stolenVoice of listStolenVoices(frame)) stolenVoice.cutAt(frame)
      const voice = startVoice(bus, sound, pitch, frame)
      voices.add(voice)
      return voice
    },
    cutAllVoices: (frame) => voices.forEach((voice) => voice.cutAt(frame)),
    disposeVoicesEndedBy: (frame) => {
      for (const voice of voices) {
        if (voice.getEndFrame() > frame) continue
        voice.dispose()
        voices.delete(voice)
      }
    },
  }
}
