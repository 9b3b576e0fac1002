import * as audioApi from 'react-native-audio-api'

import type { AudioBackend } from '@/services/audio/audioBackend'
import type { DiskFileSystem } from '@/services/fileSystem'

import { createEngineBackend } from './engineBackend'
import type { NativeBindings } from './nativeBindings'
import { createNativeEngine } from './nativeEngine'

/** Installed when the patched library is imported. */
declare const trunklineAudio: NativeBindings | undefined

export function createNativeAudioBackend(fileSystem: DiskFileSystem): AudioBackend {
  if (typeof trunklineAudio === 'undefined') {
    throw new Error('trunklineAudio is not installed: react-native-audio-api was built without its patch')
  }
  return createEngineBackend(createNativeEngine({ audioApi, bindings: trunklineAudio }, fileSystem))
}
