import type { ViewProps } from 'react-native'

/** Returns the props that let a screen reader announce `progress`, which is in [0, 1]. */
export function getProgressProps(label: string, progress: number): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(progress * 100),
  }
}
