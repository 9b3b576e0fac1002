import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useContentStyle } from '@/components/useContentStyle'

import type { EditorProps } from '../editorView'
import { NoteGrid } from './NoteGrid'
import { NoteInspector } from './NoteInspector'
import { NoteToolbar } from './NoteToolbar'
import type { GridSize } from './useGridViewport'

export function NoteEditor({ isLandscape, ...props }: EditorProps & { isLandscape: boolean }): ReactElement {
  const { paddingHorizontal } = useContentStyle()
  const [size, setSize] = useState<GridSize | null>(null)
  // Other rows need another scroll position, so the grid starts anew.
  const gridKey = `${String(props.view.isScaleLocked)}:${props.openPattern.voicing.pitch}`
  const inspector = <NoteInspector {...props} />
  return (
    <>
      <View style={[styles.controls, { paddingHorizontal }]}>
        <NoteToolbar {...props} />
        {isLandscape && inspector}
      </View>
      <View onLayout={(event) => setSize(event.nativeEvent.layout)} style={styles.grid}>
        {size !== null && <NoteGrid key={gridKey} {...props} size={size} />}
      </View>
      {!isLandscape && <View style={[styles.controls, { paddingHorizontal }]}>{inspector}</View>}
    </>
  )
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: 12, marginVertical: 2 },
  grid: { flex: 1 },
})
