/** A name is the instrument's code followed by the positions of its knobs. */
// prettier-ignore
export const TR_808_RECORDINGS = [
  'BD1000', 'BD1025', 'BD1050', 'BD2550', 'BD5010', 'BD7500', 'BD7525', 'CB', 'CH', 'CL', 'CP', 'CY0025', 'CY1010',
  'CY2575', 'CY5050', 'HC10', 'HC50', 'HT25', 'HT75', 'LC25', 'LC75', 'LT00', 'LT10', 'LT50', 'MA', 'MC10', 'MC50',
  'MT10', 'MT50', 'OH00', 'OH10', 'OH25', 'OH50', 'OH75', 'RS', 'SD0025', 'SD0075', 'SD1050', 'SD1075', 'SD2510',
  'SD2575', 'SD5010', 'SD5050', 'SD5075', 'SD7510', 'SD7550', 'SD7575',
] as const

// prettier-ignore
export const SONIC_PI_RECORDINGS = [
  'ambi_choir', 'ambi_dark_woosh', 'ambi_glass_rub', 'ambi_haunted_hum', 'ambi_lunar_land', 'ambi_swoosh',
  'bass_drop_c', 'bass_thick_c', 'bass_trance_c', 'bass_woodsy_c', 'bd_808', 'bd_ada', 'bd_boom', 'bd_fat', 'bd_gas',
  'bd_haus', 'bd_jazz', 'bd_klub', 'bd_mehackit', 'bd_pure', 'bd_sone', 'bd_tek', 'bd_zome', 'bd_zum',
  'drum_bass_hard', 'drum_bass_soft', 'drum_cowbell', 'drum_cymbal_closed', 'drum_cymbal_hard', 'drum_cymbal_open',
  'drum_cymbal_pedal', 'drum_cymbal_soft', 'drum_heavy_kick', 'drum_snare_hard', 'drum_snare_soft',
  'drum_splash_hard', 'drum_splash_soft', 'drum_tom_hi_hard', 'drum_tom_lo_hard', 'drum_tom_mid_hard', 'elec_blip',
  'elec_blip2', 'elec_blup', 'elec_chime', 'elec_cymbal', 'elec_filt_snare', 'elec_fuzz_tom', 'elec_hi_snare',
  'elec_hollow_kick', 'elec_lo_snare', 'elec_mid_snare', 'elec_ping', 'elec_plip', 'elec_pop', 'elec_snare',
  'elec_soft_kick', 'elec_tick', 'elec_triangle', 'elec_twip', 'elec_wood', 'glitch_perc1', 'glitch_robot1',
  'hat_bdu', 'hat_cab', 'hat_cats', 'hat_gem', 'hat_gnu', 'hat_gump', 'hat_hier', 'hat_mess', 'hat_metal', 'hat_noiz',
  'hat_psych', 'hat_raw', 'hat_sci', 'hat_snap', 'hat_star', 'hat_tap', 'hat_yosh', 'hat_zan', 'hat_zap', 'hat_zild',
  'mehackit_phone1', 'mehackit_robot3', 'mehackit_robot5', 'misc_crow', 'perc_bell', 'perc_bell2', 'perc_impact1',
  'perc_impact2', 'perc_snap', 'perc_snap2', 'perc_swoosh', 'perc_till', 'ride_tri', 'sn_dolf', 'sn_dub',
  'sn_generic', 'sn_zome', 'tbd_perc_hat', 'tbd_perc_tap_1', 'tbd_perc_tap_2', 'vinyl_hiss',
] as const
