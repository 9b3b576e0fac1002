import type { SliderProps } from '@/components/Slider'
import { PAN_RANGE, PITCH_SEMITONES_RANGE } from '@/config/limits'
import { setTrackMix } from '@/domain/edits/trackEdits'
import { UNIT_RANGE } from '@/domain/range'
import type { Track } from '@/domain/track'
import { formatPercent } from '@/lang/format'
import { mixerText } from '@/lang/mixer'
import { trackText } from '@/lang/tracks'

import { useLiveEdit } from './useLiveEdit'

const CONTROL_SCALES = {
  volume: { range: { ...UNIT_RANGE, step: 0.01 }, formatValue: formatPercent },
  pan: { range: { ...PAN_RANGE, step: 0.05 }, formatValue: mixerText.formatPan },
  pitchSemitones: { range: { ...PITCH_SEMITONES_RANGE, step: 1 }, formatValue: trackText.formatSemitones },
}

/** Returns the props of a slider, fader or knob that edits `property` of `track` live. */
export function useTrackMixControl(track: Track, property: keyof typeof CONTROL_SCALES): Omit<SliderProps, 'label'> {
  const edit = useLiveEdit((project, value: number) => setTrackMix(project, track.id, { [property]: value }))
  return { ...CONTROL_SCALES[property], ...edit, value: track[property], color: track.category }
}
