import { useState } from 'react'

import type { Point } from '@/components/geometry'
import { useScreenHost } from '@/components/screenHost'
import { findNote } from '@/domain/pattern/noteEdits'
import { createNote, type Note } from '@/domain/pattern/pattern'

import type { EditorProps } from '../editorView'
import { useNoteActions } from '../useNoteActions'
import { findNoteAt, getCellBeat, getPitchAt, type GridModel } from './noteGeometry'
import type { GridHandlers } from './useGridGesture'

const DEFAULT_NOTE_BEATS = 1

interface GridEditing {
  handlers: GridHandlers
  /** `model` as it is drawn: with the dragged note in place of the stored one. */
  shownModel: GridModel
}

/** A tap adds a note, selects one, or deletes the selected one. A drag is stored when it ends. */
export function useGridEditing(props: EditorProps, model: GridModel): GridEditing {
  const { clip, voicing } = props.openPattern
  const actions = useNoteActions(props)
  const { playHaptic } = useScreenHost()
  const [drag, setDrag] = useState<{ note: Note; draggedNote: Note } | null>(null)
  const [resizedBeats, setResizedBeats] = useState<number | null>(null)
  const newNoteBeats = resizedBeats ?? (voicing.holdBeats === 0 ? model.gridBeats : DEFAULT_NOTE_BEATS)

  function insertNoteAt(point: Point, beatWidth: number): void {
    const pitch = getPitchAt(model, point.y)
    const beat = point.x / beatWidth
    if (pitch === undefined || beat < 0 || beat >= model.lengthBeats) return
    actions.insertNote(createNote({ startBeat: getCellBeat(model, beat), lengthBeats: newNoteBeats, pitch }))
  }

  const handlers: GridHandlers = {
    onTap: (point, beatWidth) => {
      const note = findNoteAt(model, point, beatWidth)
      if (note === undefined) insertNoteAt(point, beatWidth)
      else if (note === model.selectedNote) actions.removeNote(note)
      else actions.selectNote(note)
    },
    onDrag: (note, draggedNote) => {
      playHaptic('selection')
      if (draggedNote.pitch !== (drag?.draggedNote ?? note).pitch) actions.playNote(draggedNote)
      setDrag({ note, draggedNote })
    },
    onDrop: (note, draggedNote) => {
      setDrag(null)
      if (draggedNote === null) return
      if (draggedNote.lengthBeats !== note.lengthBeats) setResizedBeats(draggedNote.lengthBeats)
      actions.changeNote(note, draggedNote)
    },
  }

  if (drag === null) return { handlers, shownModel: model }
  // `drag.note` is a copy, because it crossed from the UI thread.
  const storedNote = findNote(clip.pattern, drag.note)
  const notes = model.notes.map((note) => (note === storedNote ? drag.draggedNote : note))
  return { handlers, shownModel: { ...model, notes, selectedNote: drag.draggedNote } }
}
