import AudioWaveform from 'lucide-react-native/icons/audio-waveform'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { useDockClearance } from '@/components/Dock'
import { ListState } from '@/components/ListState'
import { arrangerText } from '@/lang/arranger'

import { useViewport } from '../viewport/viewport'

export function EmptyProject({ onBrowse }: { onBrowse: () => void }): ReactElement {
  const dockClearance = useDockClearance()
  const paddingBottom = useViewport().layout.isLandscape ? 0 : dockClearance
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.content, { paddingBottom }]}>
      <ListState
        status="empty"
        icon={AudioWaveform}
        title={arrangerText.emptyTitle}
        message={arrangerText.emptyMessage}
        action={{ label: arrangerText.browseSounds, onPress: onBrowse }}
      />
    </ScrollView>
  )
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } })
