// Codegen reads this file. It requires the `Native` prefix, the name `Spec` and a default export.
import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native'

export interface Spec extends TurboModule {
  /** Encodes a 16-bit PCM WAV file as AAC-LC in an MPEG-4 container, on a background thread. */
  encodeM4a: (wavPath: string, m4aPath: string, bitRatePerChannel: number) => Promise<void>
  /** Android only. Copies the files to a destination that the user picks. Resolves with false if the user cancels. */
  saveDocuments: (paths: string[]) => Promise<boolean>
  /** Prevents the screen from locking automatically while the app is in the foreground. */
  setKeepAwake: (isEnabled: boolean) => void
  /** Android only. The output is about to switch from headphones to the speaker. */
  readonly onAudioBecomingNoisy: CodegenTypes.EventEmitter<void>
}

export default TurboModuleRegistry.getEnforcing<Spec>('TrunklineMedia')
