import type { ViewProps } from 'react-native'

import { adjustValue, convertValueToPosition, type ValueScale } from './valueScale'

export interface Adjustable {
  /** The accessible name. */
  label: string
  value: number
  range: ValueScale
  formatValue: (value: number) => string
  /** Called with the final value of a gesture or an accessibility action. */
  onCommit: (value: number) => void
}

/** Returns the props that let a screen reader announce and adjust a slider, knob or drag handle. */
export function getAdjustableProps({ label, value, range, formatValue, onCommit }: Adjustable): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    // The native accessibility value holds integers only, so it is a percentage of the travel.
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(convertValueToPosition(value, range) * 100),
    'aria-valuetext': formatValue(value),
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: (event) =>
      onCommit(adjustValue(value, event.nativeEvent.actionName === 'increment' ? 1 : -1, range)),
  }
}
