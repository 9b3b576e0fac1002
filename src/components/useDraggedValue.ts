import { useState } from 'react'

export interface DragHandlers<Value> {
  /** Called continuously during a drag, which always ends with one `onCommit`. */
  onChange: (value: Value) => void
  onCommit: (value: Value) => void
}

/** Wraps the handlers of a control, and returns the uncommitted value of a drag in progress, or else null. */
export function useDraggedValue<Value>({
  onChange,
  onCommit,
}: Partial<DragHandlers<Value>> & Pick<DragHandlers<Value>, 'onCommit'>): [Value | null, DragHandlers<Value>] {
  const [draggedValue, setDraggedValue] = useState<Value | null>(null)
  const handlers: DragHandlers<Value> = {
    onChange(value) {
      setDraggedValue(value)
      onChange?.(value)
    },
    onCommit(value) {
      setDraggedValue(null)
      onCommit(value)
    },
  }
  return [draggedValue, handlers]
}
