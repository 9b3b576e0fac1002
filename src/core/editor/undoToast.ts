import { commonText } from '@/lang/common'

import type { App } from '../app'
import { dismissToast, showToast } from '../toast'
import { undoEdit } from './editor'

/** Offers to undo the latest edit. The toast closes when the history changes, so it never undoes another edit. */
export function showUndoToast(app: App, text: string): void {
  showToast(app, text, { label: commonText.undo, onPress: () => undoEdit(app) })
  const { message } = app.stores.toast.getState()
  const unsubscribe = app.stores.editor.subscribe((state, previousState) => {
    if (state.undoStack === previousState.undoStack) return
    unsubscribe()
    if (app.stores.toast.getState().message === message) dismissToast(app)
  })
}
