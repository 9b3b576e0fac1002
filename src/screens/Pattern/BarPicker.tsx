import Plus from 'lucide-react-native/icons/plus'
import { type ReactElement, useEffect, useRef, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { Chip } from '@/components/Chip'
import { IconButton } from '@/components/IconButton'
import { useIsNarrow } from '@/components/useIsNarrow'
import { useApp } from '@/core/appContext'
import { editPattern } from '@/core/pattern/editPattern'
import { addBar, canAddBar, getBarCount } from '@/domain/pattern/barEdits'
import { patternText } from '@/lang/pattern'

import { type EditorProps, getShownBarIndex } from './editorView'

/** With more bars the chips show only their numbers, so that more of them fit. */
const MAX_LABELED_BAR_COUNT = 2

interface BarPickerProps extends EditorProps {
  onSelect?: (barIndex: number) => void
}

export function BarPicker({ onSelect, ...props }: BarPickerProps): ReactElement {
  const { openPattern, updateView } = props
  const { project, clip } = openPattern
  const app = useApp()
  const list = useRef<ScrollView>(null)
  const [listWidth, setListWidth] = useState(0)
  const [contentWidth, setContentWidth] = useState(0)
  const barCount = getBarCount(clip.pattern, project.beatsPerBar)
  const shownBarIndex = getShownBarIndex(props)
  const isNarrow = useIsNarrow()
  const showsNumbersOnly = barCount > (isNarrow ? 1 : MAX_LABELED_BAR_COUNT)

  useEffect(() => {
    const chipCenterX = ((shownBarIndex + 0.5) / barCount) * contentWidth
    list.current?.scrollTo({ x: Math.max(0, chipCenterX - listWidth / 2) })
  }, [shownBarIndex, barCount, contentWidth, listWidth])

  function selectBar(barIndex: number): void {
    updateView({ barIndex, selection: null })
    onSelect?.(barIndex)
  }

  function appendBar(): void {
    editPattern(app, openPattern, (pattern) => addBar(pattern, project.beatsPerBar))
    selectBar(barCount)
  }

  return (
    <View style={styles.picker}>
      <ScrollView
        ref={list}
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        onLayout={(event) => setListWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={(width) => setContentWidth(width)}
        style={styles.list}
      >
        <View role="radiogroup" aria-label={patternText.bars} style={styles.bars}>
          {Array.from({ length: barCount }, (_, barIndex) => (
            <Chip
              key={barIndex}
              label={showsNumbersOnly ? String(barIndex + 1) : patternText.getBarLabel(barIndex + 1)}
              aria-label={patternText.getBarLabel(barIndex + 1)}
              isSelected={barIndex === shownBarIndex}
              onPress={() => selectBar(barIndex)}
              style={styles.bar}
            />
          ))}
        </View>
      </ScrollView>
      {canAddBar(clip.pattern, project.beatsPerBar) && (
        <IconButton label={patternText.addBar} icon={Plus} tone="neutral" diameter={34} onPress={appendBar} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  picker: { flex: 1, flexDirection: 'row' },
  list: { flexGrow: 0 },
  bars: { flexDirection: 'row', gap: 4 },
  bar: { minWidth: 34 },
})
