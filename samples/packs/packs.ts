import { ESSENTIALS_DRUMS } from './essentials/drums'
import { ESSENTIALS_EFFECTS } from './essentials/effects'
import { ESSENTIALS_INSTRUMENTS } from './essentials/instruments'
import type { PackRecipe } from './packRecipe'

export const BUNDLED_PACKS: readonly PackRecipe[] = [
  {
    summary: {
      id: 'essentials',
      title: 'Essentials',
      description: 'Everything a first beat needs: clean drums, deep 808s and bells.',
      artwork: { motif: 'pads', hue: 95 },
    },
    bpm: 140,
    key: { tonic: 5, scale: 'minor' },
    samples: { ...ESSENTIALS_DRUMS, ...ESSENTIALS_INSTRUMENTS, ...ESSENTIALS_EFFECTS },
  },
]

export const SERVER_PACKS: readonly PackRecipe[] = []
