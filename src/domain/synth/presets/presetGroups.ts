import type { SynthPatch } from '../patch'
import { ARP_PRESETS } from './arps'
import { BASS_PRESETS } from './bass'
import { EFFECT_PRESETS } from './effects'
import { LEAD_PRESETS } from './leads'
import { PAD_PRESETS } from './pads'
import { PLUCK_PRESETS } from './plucks'

export const PRESET_GROUPS = ['bass', 'plucks', 'leads', 'pads', 'arps', 'effects'] as const
export type PresetGroup = (typeof PRESET_GROUPS)[number]

export const PRESETS: Record<PresetGroup, readonly SynthPatch[]> = {
  bass: BASS_PRESETS,
  plucks: PLUCK_PRESETS,
  leads: LEAD_PRESETS,
  pads: PAD_PRESETS,
  arps: ARP_PRESETS,
  effects: EFFECT_PRESETS,
}
