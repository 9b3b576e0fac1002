import { useEffect, useRef, useState } from 'react'

import { useApp } from '@/core/appContext'
import { editProject } from '@/core/editor/editor'
import { cancelPreviewEdit, previewEdit } from '@/core/playback/loadedProject'
import type { Project } from '@/domain/project'

export interface LiveEdit<Value> {
  /** Makes `value` audible without storing it. */
  onChange: (value: Value) => void
  /** Stores `value` as one undo entry. */
  onCommit: (value: Value) => void
}

/** Returns the handlers of a control whose value is heard while it is dragged. */
export function useLiveEdit<Value>(edit: (project: Project, value: Value) => Project): LiveEdit<Value> {
  const app = useApp()
  const isPreviewing = useRef(false)

  // A control that unmounts during a drag never commits.
  useEffect(
    () => () => {
      if (isPreviewing.current) cancelPreviewEdit(app)
    },
    [app],
  )

  return {
    onChange(value) {
      isPreviewing.current = true
      previewEdit(app, (project) => edit(project, value))
    },
    onCommit(value) {
      editProject(app, (project) => edit(project, value))
      // An edit that changes nothing does not replace the preview.
      if (isPreviewing.current) cancelPreviewEdit(app)
      isPreviewing.current = false
    },
  }
}

/** Wraps `edit` so that the value of a drag in progress, which is not in the store, can be drawn. */
export function useDisplayedEdit<Value>(edit: LiveEdit<Value>): [Value | null, LiveEdit<Value>] {
  const [draggedValue, setDraggedValue] = useState<Value | null>(null)
  const displayedEdit: LiveEdit<Value> = {
    onChange(value) {
      edit.onChange(value)
      setDraggedValue(value)
    },
    onCommit(value) {
      edit.onCommit(value)
      setDraggedValue(null)
    },
  }
  return [draggedValue, displayedEdit]
}
