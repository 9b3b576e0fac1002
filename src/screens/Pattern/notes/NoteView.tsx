import type { ReactElement } from 'react'
import { type AccessibilityActionEvent, View } from 'react-native'

import type { Note } from '@/domain/pattern/pattern'
import type { SampleCategory } from '@/domain/sample'
import { notesText } from '@/lang/pattern'
import { createThemedStyles, useTheme } from '@/theme/theme'

import type { NoteActions } from '../useNoteActions'
import { GlideCurve } from './GlideCurve'
import {
  convertBeatsToPercent,
  getDraggedNote,
  getRowTop,
  type GridModel,
  HANDLE_WIDTH,
  ROW_HEIGHT,
} from './noteGeometry'

const NOTE_INSET = 7

/** Each action of a screen reader is a drag by whole cells. */
const DRAG_ACTIONS = [
  { name: 'earlier', part: 'body', columnCount: -1, rowCount: 0 },
  { name: 'later', part: 'body', columnCount: 1, rowCount: 0 },
  { name: 'higher', part: 'body', columnCount: 0, rowCount: -1 },
  { name: 'lower', part: 'body', columnCount: 0, rowCount: 1 },
  { name: 'longer', part: 'end', columnCount: 1, rowCount: 0 },
  { name: 'shorter', part: 'end', columnCount: -1, rowCount: 0 },
] as const
const ACCESSIBILITY_ACTIONS = [
  { name: 'activate' },
  ...DRAG_ACTIONS.map(({ name }) => ({ name, label: notesText.actionLabels[name] })),
]

interface NoteViewProps {
  note: Note
  model: GridModel
  category: SampleCategory
  actions: NoteActions
}

export function NoteView({ note, model, category, actions }: NoteViewProps): ReactElement {
  const styles = useStyles()
  const color = useTheme().colors[category]
  const isSelected = note === model.selectedNote
  const bounds = {
    top: getRowTop(model.pitches, note.pitch) + NOTE_INSET,
    left: convertBeatsToPercent(note.startBeat, model.lengthBeats),
    width: convertBeatsToPercent(note.lengthBeats, model.lengthBeats),
  }

  function runAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = DRAG_ACTIONS.find(({ name }) => name === nativeEvent.actionName)
    if (action === undefined) {
      actions.selectNote(note)
      return
    }
    const offset = { x: action.columnCount * model.gridBeats, y: action.rowCount * ROW_HEIGHT }
    actions.changeNote(note, getDraggedNote(model, { note, part: action.part }, offset, 1))
  }

  return (
    <>
      {note.glide && <GlideCurve note={note} model={model} color={color} />}
      <View
        accessible
        role="button"
        aria-label={notesText.getNoteLabel(note)}
        aria-selected={isSelected}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={runAccessibilityAction}
        style={[styles.note, bounds]}
      >
        {Array.from({ length: note.roll?.hitCount ?? 1 }, (_, hitIndex) => (
          <View key={hitIndex} style={[styles.hit, { backgroundColor: color }]} />
        ))}
        {isSelected && <View style={styles.outline} />}
        <View style={isSelected ? styles.handle : styles.grip} />
      </View>
    </>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  note: { position: 'absolute', flexDirection: 'row', height: ROW_HEIGHT - 2 * NOTE_INSET },
  hit: { flex: 1, marginLeft: 1, borderRadius: 8 },
  outline: { position: 'absolute', inset: -1, borderRadius: 9, borderWidth: 2, borderColor: colors.textPrimary },
  grip: {
    position: 'absolute',
    top: 9,
    bottom: 9,
    right: 6,
    width: 2,
    backgroundColor: colors.background,
    opacity: 0.5,
  },
  handle: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    right: -HANDLE_WIDTH / 2,
    width: 5,
    borderRadius: 3,
    backgroundColor: colors.textPrimary,
  },
}))
