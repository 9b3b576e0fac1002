import { useApp } from '@/core/appContext'
import { editPattern, previewPatternEdit } from '@/core/pattern/editPattern'
import { auditionNote } from '@/core/playback/audition'
import { addNote, deleteNote, replaceNote } from '@/domain/pattern/noteEdits'
import type { Note } from '@/domain/pattern/pattern'

import type { EditorProps } from './editorView'

export interface NoteActions {
  playNote: (note: Note) => void
  /** Also plays the note. */
  selectNote: (note: Note) => void
  /** Also selects and plays the note. */
  insertNote: (note: Note) => void
  /** Also selects the changed note. */
  changeNote: (note: Note, changedNote: Note) => void
  previewNoteChange: (note: Note, changedNote: Note) => void
  removeNote: (note: Note) => void
}

export function useNoteActions({ openPattern, updateView }: EditorProps): NoteActions {
  const app = useApp()
  const { track, clip, voicing } = openPattern

  function playNote(note: Note): void {
    void auditionNote(app, track, clip, note)
  }

  function selectNote(note: Note): void {
    playNote(note)
    updateView({ selection: note })
  }

  return {
    playNote,
    selectNote,
    insertNote: (note) => {
      selectNote(note)
      editPattern(app, openPattern, (pattern) => addNote(pattern, note, voicing))
    },
    changeNote: (note, changedNote) => {
      editPattern(app, openPattern, (pattern) => replaceNote(pattern, note, changedNote, voicing))
      updateView({ selection: changedNote })
    },
    previewNoteChange: (note, changedNote) =>
      previewPatternEdit(app, openPattern, (pattern) => replaceNote(pattern, note, changedNote, voicing)),
    removeNote: (note) => editPattern(app, openPattern, (pattern) => deleteNote(pattern, note)),
  }
}
