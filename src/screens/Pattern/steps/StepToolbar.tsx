import ChevronDown from 'lucide-react-native/icons/chevron-down'
import Plus from 'lucide-react-native/icons/plus'
import { type ReactElement, useRef } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { Chip } from '@/components/Chip'
import { IconButton } from '@/components/IconButton'
import { useApp } from '@/core/appContext'
import { editPattern } from '@/core/pattern/editPattern'
import { addBar, canAddBar, getBarCount } from '@/domain/pattern/barEdits'
import { setStepsPerBeat } from '@/domain/pattern/stepEdits'
import { stepsText } from '@/lang/pattern'

import { type EditorProps, getShownBarIndex } from '../editorView'

export function StepToolbar(props: EditorProps): ReactElement {
  const { openPattern, updateView } = props
  const { project, clip, voicing } = openPattern
  const app = useApp()
  const barList = useRef<ScrollView>(null)
  const barCount = getBarCount(clip.pattern, project.beatsPerBar)
  const shownBarIndex = getShownBarIndex(props)
  const isTripletGrid = clip.pattern.stepsPerBeat === 3

  function appendBar(): void {
    editPattern(app, openPattern, (pattern) => addBar(pattern, project.beatsPerBar))
    updateView({ barIndex: barCount, selection: null })
  }

  function revealLastBar(): void {
    if (shownBarIndex > 0 && shownBarIndex === barCount - 1) barList.current?.scrollToEnd()
  }

  return (
    <View style={styles.toolbar}>
      <ScrollView ref={barList} horizontal showsHorizontalScrollIndicator={false} onContentSizeChange={revealLastBar}>
        <View role="radiogroup" aria-label={stepsText.bars} style={styles.bars}>
          {Array.from({ length: barCount }, (_, barIndex) => (
            <Chip
              key={barIndex}
              label={stepsText.getBarLabel(barIndex + 1)}
              isSelected={barIndex === shownBarIndex}
              onPress={() => updateView({ barIndex, selection: null })}
            />
          ))}
        </View>
        {canAddBar(clip.pattern, project.beatsPerBar) && (
          <IconButton label={stepsText.addBar} icon={Plus} tone="neutral" diameter={34} onPress={appendBar} />
        )}
      </ScrollView>
      <Chip
        role="switch"
        label={stepsText.triplets}
        isSelected={isTripletGrid}
        onPress={() =>
          editPattern(app, openPattern, (pattern) => setStepsPerBeat(pattern, isTripletGrid ? 4 : 3, voicing))
        }
      />
      <Chip label={stepsText.fill} trailingIcon={ChevronDown} onPress={() => updateView({ overlay: 'fill' })} />
    </View>
  )
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: 6, marginTop: 4 },
  bars: { flexDirection: 'row', gap: 6 },
})
