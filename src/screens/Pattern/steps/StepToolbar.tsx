import ChevronDown from 'lucide-react-native/icons/chevron-down'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Chip } from '@/components/Chip'
import { useApp } from '@/core/appContext'
import { editPattern } from '@/core/pattern/editPattern'
import { stepsText } from '@/lang/pattern'

import { BarPicker } from '../BarPicker'
import type { EditorProps } from '../editorView'

export function StepToolbar(props: EditorProps): ReactElement {
  const { openPattern, updateView } = props
  const app = useApp()
  const isTripletGrid = openPattern.clip.pattern.stepsPerBeat === 3
  return (
    <View style={styles.toolbar}>
      <BarPicker {...props} />
      <Chip
        role="switch"
        label={stepsText.triplets}
        isSelected={isTripletGrid}
        onPress={() =>
          editPattern(app, openPattern, (pattern) => ({ ...pattern, stepsPerBeat: isTripletGrid ? 4 : 3 }))
        }
      />
      <Chip label={stepsText.fill} trailingIcon={ChevronDown} onPress={() => updateView({ overlay: 'fill' })} />
    </View>
  )
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: 4, marginTop: 4 },
})
