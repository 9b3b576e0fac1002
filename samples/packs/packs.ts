import { BLACK_CANDLE_DRUMS } from './blackCandle/drums'
import { BLACK_CANDLE_EFFECTS } from './blackCandle/effects'
import { BLACK_CANDLE_INSTRUMENTS } from './blackCandle/instruments'
import { CLOUD_NINE_DRUMS } from './cloudNine/drums'
import { CLOUD_NINE_EFFECTS } from './cloudNine/effects'
import { CLOUD_NINE_INSTRUMENTS } from './cloudNine/instruments'
import { DRILL_DISTRICT_DRUMS } from './drillDistrict/drums'
import { DRILL_DISTRICT_EFFECTS } from './drillDistrict/effects'
import { DRILL_DISTRICT_INSTRUMENTS } from './drillDistrict/instruments'
import { DROP_ZONE_DRUMS } from './dropZone/drums'
import { DROP_ZONE_EFFECTS } from './dropZone/effects'
import { DROP_ZONE_INSTRUMENTS } from './dropZone/instruments'
import { ESSENTIALS_DRUMS } from './essentials/drums'
import { ESSENTIALS_EFFECTS } from './essentials/effects'
import { ESSENTIALS_INSTRUMENTS } from './essentials/instruments'
import { OVERDRIVE_DRUMS } from './overdrive/drums'
import { OVERDRIVE_EFFECTS } from './overdrive/effects'
import { OVERDRIVE_INSTRUMENTS } from './overdrive/instruments'
import type { PackRecipe } from './packRecipe'
import { TAPE_GHOSTS_DRUMS } from './tapeGhosts/drums'
import { TAPE_GHOSTS_EFFECTS } from './tapeGhosts/effects'
import { TAPE_GHOSTS_INSTRUMENTS } from './tapeGhosts/instruments'
import { VAULT_DRUMS } from './vault/drums'
import { VAULT_INSTRUMENTS } from './vault/instruments'
import { VELVET_HOURS_DRUMS } from './velvetHours/drums'
import { VELVET_HOURS_EFFECTS } from './velvetHours/effects'
import { VELVET_HOURS_INSTRUMENTS } from './velvetHours/instruments'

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
  {
    summary: {
      id: 'black-candle',
      title: 'Black Candle',
      description: 'Dark trap: music boxes, choirs, church bells and heavy low end.',
      artwork: { motif: 'chevrons', hue: 305 },
    },
    bpm: 140,
    key: { tonic: 0, scale: 'harmonicMinor' },
    samples: { ...BLACK_CANDLE_DRUMS, ...BLACK_CANDLE_INSTRUMENTS, ...BLACK_CANDLE_EFFECTS },
  },
  {
    summary: {
      id: 'drill-district',
      title: 'Drill District',
      description: 'Sliding 808s, skipping hats, tight snares and cold pianos.',
      artwork: { motif: 'slides', hue: 212 },
    },
    bpm: 144,
    key: { tonic: 7, scale: 'minor' },
    samples: { ...DRILL_DISTRICT_DRUMS, ...DRILL_DISTRICT_INSTRUMENTS, ...DRILL_DISTRICT_EFFECTS },
  },
  {
    summary: {
      id: 'velvet-hours',
      title: 'Velvet Hours',
      description: 'Melodic trap: guitars, felt piano, flutes and soft drums.',
      artwork: { motif: 'keys', hue: 168 },
    },
    bpm: 150,
    key: { tonic: 11, scale: 'minor' },
    samples: { ...VELVET_HOURS_DRUMS, ...VELVET_HOURS_INSTRUMENTS, ...VELVET_HOURS_EFFECTS },
  },
  {
    summary: {
      id: 'overdrive',
      title: 'Overdrive',
      description: 'Rage leads, blown-out 808s and clipped drums.',
      artwork: { motif: 'bolts', hue: 4 },
    },
    bpm: 160,
    key: { tonic: 10, scale: 'minor' },
    samples: { ...OVERDRIVE_DRUMS, ...OVERDRIVE_INSTRUMENTS, ...OVERDRIVE_EFFECTS },
  },
  {
    summary: {
      id: 'tape-ghosts',
      title: 'Tape Ghosts',
      description: 'Phonk cowbells and Memphis drums, dubbed to a worn cassette.',
      artwork: { motif: 'tape', hue: 28 },
    },
    bpm: 135,
    key: { tonic: 9, scale: 'phrygian' },
    samples: { ...TAPE_GHOSTS_DRUMS, ...TAPE_GHOSTS_INSTRUMENTS, ...TAPE_GHOSTS_EFFECTS },
  },
]

export const SERVER_PACKS: readonly PackRecipe[] = [
  {
    summary: {
      id: '808-vault',
      title: '808 Vault',
      description: 'Basses tuned to C, from pure sub to wrecked, and the classic drum machine.',
      artwork: { motif: 'rings', hue: 272 },
    },
    bpm: 140,
    key: { tonic: 0, scale: 'minor' },
    samples: { ...VAULT_DRUMS, ...VAULT_INSTRUMENTS },
  },
  {
    summary: {
      id: 'drop-zone',
      title: 'Drop Zone',
      description: 'Risers, impacts, horns and stadium drums for the big drop.',
      artwork: { motif: 'ramp', hue: 342 },
    },
    bpm: 150,
    key: { tonic: 6, scale: 'phrygian' },
    samples: { ...DROP_ZONE_DRUMS, ...DROP_ZONE_INSTRUMENTS, ...DROP_ZONE_EFFECTS },
  },
  {
    summary: {
      id: 'cloud-nine',
      title: 'Cloud Nine',
      description: 'Dreamy keys, airy pads and bubbly drums for plugg and cloud rap.',
      artwork: { motif: 'stars', hue: 236 },
    },
    bpm: 144,
    key: { tonic: 8, scale: 'minor' },
    samples: { ...CLOUD_NINE_DRUMS, ...CLOUD_NINE_INSTRUMENTS, ...CLOUD_NINE_EFFECTS },
  },
]
