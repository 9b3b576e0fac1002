/** A name is the instrument's code followed by the positions of its knobs. */
// prettier-ignore
export const TR_808_RECORDINGS = [
  'BD7525', 'CH', 'CL', 'CP', 'LT50', 'MA', 'MC50', 'OH25', 'RS', 'SD2575', 'SD5075',
] as const

// prettier-ignore
export const SONIC_PI_RECORDINGS = [
  'bd_fat', 'bd_haus', 'drum_bass_hard', 'drum_cymbal_closed', 'drum_splash_hard', 'drum_splash_soft', 'hat_gem',
  'perc_snap', 'sn_dub',
] as const
