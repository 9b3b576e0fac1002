import type { DragHandlers } from '@/components/useDraggedValue'
import { useApp } from '@/core/appContext'
import { editSound, previewSoundEdit } from '@/core/synth/patches'
import type { SynthSound } from '@/domain/synth/patch'

/** Returns a factory for the handlers of a control whose value is heard during the drag and saved at its end. */
export function useSoundDrag(): <Value>(applyValue: (draft: SynthSound, value: Value) => void) => DragHandlers<Value> {
  const app = useApp()
  return (applyValue) => ({
    onChange: (value) => previewSoundEdit(app, (draft) => applyValue(draft, value)),
    onCommit: (value) => editSound(app, (draft) => applyValue(draft, value)),
  })
}
