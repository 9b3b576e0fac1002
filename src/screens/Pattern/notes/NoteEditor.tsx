import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Size } from '@/components/geometry'
import { useContentStyle } from '@/components/useContentStyle'

import { BarPicker } from '../BarPicker'
import { type EditorProps, getSelectedNote } from '../editorView'
import { NoteGrid } from './NoteGrid'
import { NoteInspector } from './NoteInspector'
import { NoteToolbar } from './NoteToolbar'

export function NoteEditor({ isLandscape, ...props }: EditorProps & { isLandscape: boolean }): ReactElement {
  const { paddingHorizontal } = useContentStyle()
  const [size, setSize] = useState<Size | null>(null)
  const [barPressCount, setBarPressCount] = useState(0)
  // A change of rows remounts the grid, which resets its scroll position.
  const gridKey = `${String(props.view.isScaleLocked)}:${props.openPattern.voicing.pitch}`
  const barPicker = <BarPicker {...props} onSelect={() => setBarPressCount(barPressCount + 1)} />
  const inspector = <NoteInspector {...props} />
  const rowStyle = [styles.controls, { paddingHorizontal }]
  // On a bass track "Follow the kick" takes the toolbar's space for the bar picker.
  const isToolbarFull = props.openPattern.voicing.isMonophonic
  const landscapeControls = isToolbarFull && getSelectedNote(props) === undefined ? barPicker : inspector
  return (
    <>
      <View style={rowStyle}>
        {!isToolbarFull && barPicker}
        <NoteToolbar {...props} />
        {isLandscape && landscapeControls}
      </View>
      {isToolbarFull && !isLandscape && <View style={[rowStyle, styles.bars]}>{barPicker}</View>}
      <View onLayout={(event) => setSize(event.nativeEvent.layout)} style={styles.grid}>
        {size !== null && <NoteGrid key={gridKey} {...props} size={size} barPressCount={barPressCount} />}
      </View>
      {!isLandscape && <View style={rowStyle}>{inspector}</View>}
    </>
  )
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: 12, marginVertical: 2 },
  bars: { marginTop: -4 },
  grid: { flex: 1 },
})
