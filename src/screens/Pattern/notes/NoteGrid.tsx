import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import type { Size } from '@/components/geometry'
import { getPatternOriginBeat } from '@/domain/pattern/patternClips'
import { notesText } from '@/lang/pattern'
import { createThemedStyles } from '@/theme/theme'

import { usePlayheadBeat } from '../../shared/usePlayheadBeat'
import { type EditorProps, getSelectedNote } from '../editorView'
import { useNoteActions } from '../useNoteActions'
import { GridLines, RULER_HEIGHT } from './GridLines'
import { convertBeatsToPercent, type GridModel, listRowPitches, ROW_HEIGHT } from './noteGeometry'
import { NoteView } from './NoteView'
import { PITCH_LABEL_WIDTH, PitchRows } from './PitchRows'
import { useBarTracking } from './useBarTracking'
import { useGridEditing } from './useGridEditing'
import { useGridGesture } from './useGridGesture'
import { useGridViewport } from './useGridViewport'

interface NoteGridProps extends EditorProps {
  size: Size
  /** Each change scrolls to the selected bar. */
  barPressCount: number
}

function createGridModel(props: EditorProps): GridModel {
  const { project, clip, voicing } = props.openPattern
  const { notes, lengthBeats } = clip.pattern
  return {
    notes,
    lengthBeats,
    selectedNote: getSelectedNote(props),
    pitches: listRowPitches(voicing.pitch, notes, voicing.isPitched && props.view.isScaleLocked ? project.key : null),
    gridBeats: 1 / props.view.noteGrid,
  }
}

/** Three layers: the rows scroll vertically, the lines horizontally and the notes both ways. */
export function NoteGrid({ size, barPressCount, ...props }: NoteGridProps): ReactElement {
  const { project, track, clip, voicing } = props.openPattern
  const styles = useStyles()
  const actions = useNoteActions(props)
  const model = createGridModel(props)
  const viewportSize = { width: size.width - PITCH_LABEL_WIDTH, height: size.height - RULER_HEIGHT }
  const viewport = useGridViewport(model, viewportSize, voicing)
  useBarTracking(props, viewport, barPressCount)
  const { handlers, shownModel } = useGridEditing(props, model)
  const gesture = useGridGesture(model, viewport, handlers)
  const playheadBeat = usePlayheadBeat()

  const { scrollX, scrollY, beatWidth } = viewport
  const { lengthBeats, pitches } = model
  const originBeat = getPatternOriginBeat(clip)
  const rowsStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -scrollY.get() }] }))
  const linesStyle = useAnimatedStyle(() => ({
    width: lengthBeats * beatWidth.get(),
    transform: [{ translateX: -scrollX.get() }],
  }))
  const notesStyle = useAnimatedStyle(() => ({
    width: lengthBeats * beatWidth.get(),
    transform: [{ translateX: -scrollX.get() }, { translateY: -scrollY.get() }],
  }))
  const playheadStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (playheadBeat.get() - originBeat) * beatWidth.get() - scrollX.get() }],
  }))

  return (
    <View style={styles.grid}>
      <View style={styles.rowsViewport}>
        <Animated.View style={rowsStyle}>
          <PitchRows pitches={pitches} rootPitch={voicing.pitch} category={track.category} onPlay={actions.playNote} />
        </Animated.View>
      </View>
      <View aria-hidden style={styles.linesViewport}>
        <Animated.View style={[styles.lines, linesStyle]}>
          <GridLines lengthBeats={lengthBeats} beatsPerBar={project.beatsPerBar} stepsPerBeat={props.view.noteGrid} />
        </Animated.View>
      </View>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} role="group" aria-label={notesText.grid} style={styles.notesViewport}>
          <Animated.View style={[{ height: pitches.length * ROW_HEIGHT }, notesStyle]}>
            {shownModel.notes.map((note, index) => (
              <NoteView key={index} note={note} model={shownModel} category={track.category} actions={actions} />
            ))}
            <View
              style={[
                styles.trimmedOff,
                { right: convertBeatsToPercent(lengthBeats - clip.trimStartBeat, lengthBeats) },
              ]}
            />
            <View style={[styles.trimmedOff, { left: convertBeatsToPercent(clip.trimEndBeat, lengthBeats) }]} />
          </Animated.View>
          <Animated.View style={[styles.playhead, playheadStyle]} />
        </View>
      </GestureDetector>
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => {
  const layer = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, overflow: 'hidden' } as const
  return {
    grid: {
      ...layer,
      backgroundColor: colors.surfaceInset,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
    },
    rowsViewport: { ...layer, top: RULER_HEIGHT },
    linesViewport: { ...layer, left: PITCH_LABEL_WIDTH, pointerEvents: 'none' },
    notesViewport: { ...layer, top: RULER_HEIGHT, left: PITCH_LABEL_WIDTH },
    lines: { flex: 1 },
    trimmedOff: { ...layer, backgroundColor: colors.overlayBorder, pointerEvents: 'none' },
    playhead: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      width: 1.5,
      backgroundColor: colors.accent,
      pointerEvents: 'none',
    },
  }
})
