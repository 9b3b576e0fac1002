import Lock from 'lucide-react-native/icons/lock'
import LockOpen from 'lucide-react-native/icons/lock-open'
import Magnet from 'lucide-react-native/icons/magnet'
import WandSparkles from 'lucide-react-native/icons/wand-sparkles'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { Chip } from '@/components/Chip'
import { useIsNarrow } from '@/components/useIsNarrow'
import { useApp } from '@/core/appContext'
import { followKick } from '@/core/pattern/editPattern'
import { createRandom } from '@/domain/random'
import { formatKey } from '@/lang/music'
import { notesText } from '@/lang/pattern'

import type { EditorProps } from '../editorView'

export function NoteToolbar({ openPattern, view, updateView }: EditorProps): ReactElement {
  const app = useApp()
  const isNarrow = useIsNarrow()
  const keyName = formatKey(openPattern.project.key)
  const gridName = notesText.gridNames[view.noteGrid]
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      style={openPattern.voicing.isMonophonic ? styles.fullToolbar : styles.compactToolbar}
    >
      {openPattern.voicing.isPitched && (
        <Chip
          role="switch"
          label={keyName}
          aria-label={notesText.getScaleLockLabel(keyName)}
          icon={view.isScaleLocked ? Lock : LockOpen}
          isSelected={view.isScaleLocked}
          onPress={() => updateView({ isScaleLocked: !view.isScaleLocked })}
        />
      )}
      <Chip
        label={gridName}
        aria-label={notesText.getSnapLabel(gridName)}
        icon={isNarrow ? undefined : Magnet}
        onPress={() => updateView({ overlay: 'snap' })}
      />
      {openPattern.voicing.isMonophonic && (
        <Chip
          label={notesText.followKick}
          icon={isNarrow ? undefined : WandSparkles}
          onPress={() => followKick(app, openPattern, createRandom())}
          style={styles.trailingChip}
        />
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  fullToolbar: { flex: 1 },
  compactToolbar: { flexGrow: 0, maxWidth: '60%' },
  content: { flexGrow: 1, gap: 6 },
  trailingChip: { marginLeft: 'auto' },
})
