import type { SharedValue } from 'react-native-reanimated'

import type { Point } from '@/components/geometry'
import type { Sample } from '@/domain/sample'

/** The finger's window coordinates during a drag, written on the UI thread. */
export interface DragPosition {
  x: SharedValue<number>
  y: SharedValue<number>
}

/** The receiver of a sample that is dragged out of the browser sheet. */
export interface SampleDrag extends DragPosition {
  onStart: (sample: Sample) => void
  /** `point` is in window coordinates. Returns whether the sample was added. */
  onDrop: (sample: Sample, point: Point) => boolean
  /** Follows a drop and a cancellation. */
  onEnd: () => void
}

/** What a row of the browser reports its drag to. */
export interface RowDrag extends DragPosition {
  isActive: boolean
  onDragStart: (sample: Sample) => void
  /** `point` is null if the drag was canceled. */
  onDragEnd: (sample: Sample, point: Point | null) => void
}
