import type { ReactElement } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import { useContentStyle } from '@/components/useContentStyle'

import type { EditorProps } from '../editorView'
import { PadGrid } from './PadGrid'
import { PatternOverview } from './PatternOverview'
import { StepInspector } from './StepInspector'
import { StepToolbar } from './StepToolbar'

/** On a shorter screen the overview would push the pads out of view, so it follows them. */
const MIN_OVERVIEW_FIRST_HEIGHT = 740

export function StepEditor({ isLandscape, ...props }: EditorProps & { isLandscape: boolean }): ReactElement {
  const { paddingHorizontal } = useContentStyle()
  const isOverviewFirst = useWindowDimensions().height >= MIN_OVERVIEW_FIRST_HEIGHT
  if (isLandscape) {
    return (
      <View style={[styles.columns, { paddingHorizontal }]}>
        <ScrollView contentContainerStyle={styles.content} style={styles.sideColumn}>
          <StepInspector {...props} />
          <PatternOverview {...props} />
        </ScrollView>
        <ScrollView contentContainerStyle={styles.content} style={styles.padColumn}>
          <StepToolbar {...props} />
          <PadGrid {...props} />
        </ScrollView>
      </View>
    )
  }
  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.content, { paddingHorizontal }]}>
        {isOverviewFirst && <PatternOverview {...props} />}
        <StepToolbar {...props} />
        <PadGrid {...props} />
        {!isOverviewFirst && <PatternOverview {...props} />}
      </ScrollView>
      <View style={{ paddingHorizontal }}>
        <StepInspector {...props} />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  columns: { flex: 1, flexDirection: 'row', gap: 16 },
  sideColumn: { flex: 5 },
  padColumn: { flex: 6 },
})
