import type { SharedValue } from 'react-native-reanimated'

import type { Sample } from '@/domain/sample'

/** In window coordinates. */
export interface DragPoint {
  x: number
  y: number
}

/** The finger's window coordinates during a drag, written on the UI thread. */
export interface DragPosition {
  x: SharedValue<number>
  y: SharedValue<number>
}

/** The receiver of a sample that is dragged out of the browser sheet. */
export interface SampleDrag extends DragPosition {
  onStart: (sample: Sample) => void
  /** Returns whether the sample was placed. */
  onDrop: (sample: Sample, point: DragPoint) => boolean
  /** Follows a drop and a cancellation. */
  onEnd: () => void
}

/** What a row of the browser reports its drag to. */
export interface RowDrag extends DragPosition {
  isActive: boolean
  onLift: (sample: Sample) => void
  /** `point` is null if the drag was cancelled. */
  onRelease: (sample: Sample, point: DragPoint | null) => void
}
