import type { OpenPattern } from '@/core/pattern/editPattern'
import { getBarCount } from '@/domain/pattern/barEdits'
import { findNote, type NotePosition } from '@/domain/pattern/noteEdits'
import type { Note } from '@/domain/pattern/pattern'
import type { Project } from '@/domain/project'
import type { ClipAddress } from '@/domain/projectTree'

/** The note editor's grids, in steps per beat. */
export const NOTE_GRIDS = [1, 2, 4, 8, 3, 6] as const

/** What the editor shows. None of it is saved with the project. */
export interface EditorView {
  address: ClipAddress
  /** The position in the song at which the user switched to this pattern. */
  songBeat: number
  tab: 'steps' | 'notes'
  barIndex: number
  selection: NotePosition | null
  overlay: 'key' | 'fill' | 'erase' | 'rollShape' | 'snap' | null
  noteGrid: (typeof NOTE_GRIDS)[number]
  /** Applies only to pitched sounds. */
  isScaleLocked: boolean
  isSolo: boolean
  /** The newest undo entry from before the editor opened. Undoing it could remove the pattern, or change unseen clips. */
  undoLimit: Project | undefined
}

export interface EditorProps {
  openPattern: OpenPattern
  view: EditorView
  updateView: (changes: Partial<EditorView>) => void
}

/** A pitched sound opens on its notes. */
export function createEditorView(address: ClipAddress, isPitched: boolean, undoLimit: Project | undefined): EditorView {
  return {
    address,
    songBeat: 0,
    tab: isPitched ? 'notes' : 'steps',
    barIndex: 0,
    selection: null,
    overlay: null,
    noteGrid: 4,
    isScaleLocked: true,
    isSolo: false,
    undoLimit,
  }
}

/** An undo can remove the bar that `view` names. */
export function getShownBarIndex({ openPattern: { clip, project }, view }: EditorProps): number {
  return Math.min(view.barIndex, getBarCount(clip.pattern, project.beatsPerBar) - 1)
}

export function getSelectedNote({ openPattern, view }: EditorProps): Note | undefined {
  return view.selection === null ? undefined : findNote(openPattern.clip.pattern, view.selection)
}
