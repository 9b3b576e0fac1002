import { useEffect, useRef } from 'react'

import type { DragHandlers } from '@/components/useDraggedValue'
import { useApp } from '@/core/appContext'
import { editProject } from '@/core/editor/editor'
import { cancelPreviewEdit, previewEdit } from '@/core/playback/loadedProject'
import type { Project } from '@/domain/project'

/** Returns the handlers of a control whose value is heard during a drag, and stored as one undo entry at its end. */
export function useLiveEdit<Value>(edit: (project: Project, value: Value) => Project): DragHandlers<Value> {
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
