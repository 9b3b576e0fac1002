import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDerivedValue } from 'react-native-reanimated'

import { useScreenHost } from '@/components/screenHost'
import { useApp, useStoreState } from '@/core/appContext'
import { editPattern } from '@/core/pattern/editPattern'
import { containsBeat } from '@/domain/beatRange'
import { getBarRange } from '@/domain/pattern/barEdits'
import { isOnGrid } from '@/domain/pattern/pattern'
import { getPatternOriginBeat, getTrimRange } from '@/domain/pattern/patternClips'
import {
  clearStep,
  createStepNote,
  findStepNote,
  getStepIndex,
  isStepInsideRoll,
  setStepNote,
} from '@/domain/pattern/stepEdits'
import { TOUCH_TARGET_SIZE } from '@/theme/metrics'

import { usePlayheadBeat } from '../../shared/usePlayheadBeat'
import { type EditorProps, getSelectedNote, getShownBarIndex } from '../editorView'
import { useNoteActions } from '../useNoteActions'
import { PAD_MARGIN, StepPad } from './StepPad'

/** The pads of the shown bar, one row for each beat. */
export function PadGrid(props: EditorProps): ReactElement {
  const { project, track, clip, voicing } = props.openPattern
  const { stepsPerBeat } = clip.pattern
  const app = useApp()
  const { playHaptic } = useScreenHost()
  const actions = useNoteActions(props)
  const isPlaying = useStoreState('playback', (state) => state.isPlaying)
  const playheadBeat = usePlayheadBeat()
  const originBeat = getPatternOriginBeat(clip)
  const playingStep = useDerivedValue(() =>
    isPlaying ? getStepIndex(playheadBeat.get() - originBeat, stepsPerBeat) : null,
  )
  const bar = getBarRange(clip.pattern, getShownBarIndex(props), project.beatsPerBar)
  const selectedNote = getSelectedNote(props)

  function turnStepOn(stepIndex: number): void {
    const note = createStepNote(clip.pattern, stepIndex, voicing)
    actions.selectNote(note)
    editPattern(app, props.openPattern, (pattern) => setStepNote(pattern, note, voicing))
  }

  function renderPad(indexInBar: number): ReactElement {
    const stepIndex = bar.startBeat * stepsPerBeat + indexInBar
    const note = findStepNote(clip.pattern, stepIndex)
    const isOffGrid = note !== undefined && !isOnGrid(note.startBeat, stepsPerBeat)

    function toggleStep(): void {
      if (note === undefined || isOffGrid) turnStepOn(stepIndex)
      else editPattern(app, props.openPattern, (pattern) => clearStep(pattern, stepIndex, voicing))
    }

    function selectStep(): void {
      playHaptic('impact')
      if (note === undefined) toggleStep()
      else actions.selectNote(note)
    }

    return (
      <StepPad
        key={indexInBar}
        stepNumber={indexInBar + 1}
        stepIndex={stepIndex}
        playingStep={playingStep}
        note={note}
        category={track.category}
        isSelected={selectedNote !== undefined && getStepIndex(selectedNote.startBeat, stepsPerBeat) === stepIndex}
        isOffGrid={isOffGrid}
        isInsideRoll={isStepInsideRoll(clip.pattern, stepIndex)}
        isTrimmedOff={!containsBeat(getTrimRange(clip), stepIndex / stepsPerBeat)}
        onToggle={toggleStep}
        onSelect={selectStep}
      />
    )
  }

  return (
    <View style={styles.grid}>
      {Array.from({ length: bar.endBeat - bar.startBeat }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: stepsPerBeat }, (_, columnIndex) => renderPad(rowIndex * stepsPerBeat + columnIndex))}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, marginHorizontal: -PAD_MARGIN },
  row: { flexGrow: 1, flexDirection: 'row', height: TOUCH_TARGET_SIZE },
})
