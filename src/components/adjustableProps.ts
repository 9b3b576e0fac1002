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

export interface Steppable {
  /** The accessible name. */
  label: string
  valueText: string
  onStep: (direction: 1 | -1) => void
}

/** Returns the props that let a screen reader step a value that has no range, such as a position on the timeline. */
export function getSteppableProps({ label, valueText, onStep }: Steppable): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: (event) => onStep(event.nativeEvent.actionName === 'increment' ? 1 : -1),
  }
}

/** Returns the props that let a screen reader announce and adjust a slider, knob or drag handle. */
export function getAdjustableProps({ label, value, range, formatValue, onCommit }: Adjustable): ViewProps {
  return {
    ...getSteppableProps({
      label,
      valueText: formatValue(value),
      onStep: (direction) => onCommit(adjustValue(value, direction, range)),
    }),
    // The native accessibility value holds integers only, so it is a percentage of the travel.
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(convertValueToPosition(value, range) * 100),
  }
}
