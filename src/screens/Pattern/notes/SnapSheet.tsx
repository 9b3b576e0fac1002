import type { ReactElement } from 'react'

import { SegmentedControl } from '@/components/SegmentedControl'
import { Sheet } from '@/components/Sheet'
import { notesText } from '@/lang/pattern'

import { type EditorProps, NOTE_GRIDS } from '../editorView'

const GRID_OPTIONS = NOTE_GRIDS.map((value) => ({ value, label: notesText.gridNames[value] }))

export function SnapSheet({ view, updateView, onClose }: EditorProps & { onClose: () => void }): ReactElement {
  return (
    <Sheet title={notesText.snap} subtitle={notesText.snapHint} helpTopicId="notes" onClose={onClose}>
      <SegmentedControl
        label={notesText.snap}
        options={GRID_OPTIONS}
        value={view.noteGrid}
        onChange={(noteGrid) => updateView({ noteGrid, overlay: null })}
      />
    </Sheet>
  )
}
