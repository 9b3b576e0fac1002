import { useWindowDimensions } from 'react-native'

import { useIsShort } from '@/components/useIsShort'
import { clampToRange } from '@/domain/range'

const MAX_NARROW_WIDTH = 370
const MIN_WIDE_WIDTH = 640
const KEYBOARD_HEIGHT_FRACTION = 0.175
const KEYBOARD_HEIGHT_RANGE = { min: 100, max: 260 }
const KNOB_HEIGHT_FRACTION = 0.062
const KNOB_DIAMETER_RANGE = { min: 44, max: 88 }

interface SynthLayout {
  /** A phone in landscape: the tabs share the header, and the keyboard's overview shares the record bar. */
  isShort: boolean
  isNarrow: boolean
  /** The cards of a tab stand side by side. */
  hasCardColumns: boolean
  keyboardHeight: number
  knobDiameter: number
}

export function useSynthLayout(): SynthLayout {
  const { width, height } = useWindowDimensions()
  const isShort = useIsShort()
  return {
    isShort,
    isNarrow: width <= MAX_NARROW_WIDTH,
    hasCardColumns: width >= MIN_WIDE_WIDTH && width > height,
    knobDiameter: clampToRange(Math.round(height * KNOB_HEIGHT_FRACTION), KNOB_DIAMETER_RANGE),
    keyboardHeight: clampToRange(Math.round(height * KEYBOARD_HEIGHT_FRACTION), KEYBOARD_HEIGHT_RANGE),
  }
}
