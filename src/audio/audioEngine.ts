import type { AudioBackend } from '@/services/audio/audioBackend'
import type { Services } from '@/services/services'

export interface AudioEngine {
  backend: AudioBackend
}

export function createAudioEngine(services: Services): AudioEngine {
  return { backend: services.audioBackend }
}
