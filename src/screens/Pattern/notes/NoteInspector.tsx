import Spline from 'lucide-react-native/icons/spline'
import Trash from 'lucide-react-native/icons/trash'
import Volume2 from 'lucide-react-native/icons/volume-2'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Chip } from '@/components/Chip'
import { Icon } from '@/components/Icon'
import { IconButton } from '@/components/IconButton'
import { Slider } from '@/components/Slider'
import { Text } from '@/components/Text'
import { notesText } from '@/lang/pattern'
import { TOUCH_TARGET_SIZE } from '@/theme/metrics'

import { type EditorProps, getSelectedNote } from '../editorView'
import { useNoteActions } from '../useNoteActions'
import { getVelocitySliderProps } from '../velocitySlider'
import { findPreviousNote } from './noteGeometry'

/** The controls of the selected note. */
export function NoteInspector(props: EditorProps): ReactElement {
  const actions = useNoteActions(props)
  const note = getSelectedNote(props)
  if (note === undefined) {
    return (
      <View style={styles.row}>
        <Text variant="secondary" color="textSecondary" maxFontScale={1.3} style={styles.hint}>
          {notesText.hint}
        </Text>
      </View>
    )
  }
  return (
    <View style={styles.row}>
      <Chip
        role="switch"
        label={notesText.glide}
        icon={Spline}
        isSelected={note.glide}
        disabled={!note.glide && findPreviousNote(props.openPattern.clip.pattern.notes, note) === undefined}
        onPress={() => actions.changeNote(note, { ...note, glide: !note.glide })}
        style={styles.glide}
      />
      <Icon source={Volume2} color="textSecondary" size={16} />
      <Slider {...getVelocitySliderProps(note, actions)} style={styles.slider} />
      <IconButton
        label={notesText.deleteNote}
        icon={Trash}
        tone="neutral"
        diameter={34}
        onPress={() => actions.removeNote(note)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6, height: TOUCH_TARGET_SIZE },
  hint: { flex: 1, textAlign: 'center' },
  glide: { marginRight: 8 },
  slider: { flex: 1 },
})
