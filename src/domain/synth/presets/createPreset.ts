import { BASIC_SOUND, type SynthPatch, type SynthSound } from '../patch'

export function createPreset(name: string, changes: Partial<SynthSound>): SynthPatch {
  return { formatVersion: 1, id: `preset/${name}`, name, sound: { ...BASIC_SOUND, ...changes } }
}
