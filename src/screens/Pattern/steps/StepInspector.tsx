import ChartNoAxesColumnIncreasing from 'lucide-react-native/icons/chart-no-axes-column-increasing'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/IconButton'
import { SegmentedControl, type SegmentOption } from '@/components/SegmentedControl'
import { SliderRow } from '@/components/SliderRow'
import { Text } from '@/components/Text'
import { type Roll, ROLL_HIT_COUNTS } from '@/domain/pattern/pattern'
import { applyRoll } from '@/domain/pattern/stepEdits'
import { stepsText } from '@/lang/pattern'
import { TOUCH_TARGET_SIZE } from '@/theme/metrics'

import { type EditorProps, getSelectedNote } from '../editorView'
import { useNoteActions } from '../useNoteActions'
import { getVelocitySliderProps } from '../velocitySlider'

const ROLL_OPTIONS: SegmentOption<Roll['hitCount'] | null>[] = [
  { value: null, label: stepsText.rollOff },
  ...ROLL_HIT_COUNTS.map((value) => ({ value, label: `×${value}` })),
]

/** The roll and velocity of the selected step. Its height is fixed, so that the pads do not move under a finger. */
export function StepInspector(props: EditorProps): ReactElement {
  const { clip, voicing } = props.openPattern
  const actions = useNoteActions(props)
  const note = getSelectedNote(props)
  if (note === undefined) {
    return (
      <View style={styles.inspector}>
        <Text variant="secondary" color="textSecondary" maxFontScale={1.3} style={styles.hint}>
          {stepsText.hint}
        </Text>
      </View>
    )
  }

  const changeRoll = (hitCount: Roll['hitCount'] | null): void => {
    const changedNote = applyRoll(clip.pattern, note, hitCount, voicing)
    actions.changeNote(note, changedNote)
    actions.playNote(changedNote)
  }

  return (
    <View style={styles.inspector}>
      <View style={styles.rollRow}>
        <Text aria-hidden variant="secondary" color="textSecondary" maxFontScale={1.2}>
          {stepsText.roll}
        </Text>
        <SegmentedControl
          label={stepsText.roll}
          options={ROLL_OPTIONS}
          value={note.roll?.hitCount ?? null}
          onChange={changeRoll}
          style={styles.rollOptions}
        />
        <IconButton
          label={stepsText.rollShape}
          icon={ChartNoAxesColumnIncreasing}
          tone="neutral"
          disabled={note.roll === null}
          onPress={() => props.updateView({ overlay: 'rollShape' })}
        />
      </View>
      <SliderRow {...getVelocitySliderProps(note, actions)} />
    </View>
  )
}

const styles = StyleSheet.create({
  inspector: { justifyContent: 'center', height: 2 * TOUCH_TARGET_SIZE, marginTop: 8 },
  hint: { paddingHorizontal: 24, textAlign: 'center' },
  rollRow: { flexDirection: 'row', alignItems: 'center' },
  rollOptions: { flex: 1, marginLeft: 10, marginRight: 2 },
})
