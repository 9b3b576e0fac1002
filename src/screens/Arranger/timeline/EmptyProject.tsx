import AudioWaveform from 'lucide-react-native/icons/audio-waveform'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { ListState } from '@/components/ListState'
import { arrangerText } from '@/lang/arranger'

import { useSetOverlay } from '../overlays/overlayState'
import { useBottomClearance } from './useRowArea'

export function EmptyProject(): ReactElement {
  const setOverlay = useSetOverlay()
  const paddingBottom = useBottomClearance()
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.content, { paddingBottom }]}>
      <ListState
        status="empty"
        icon={AudioWaveform}
        title={arrangerText.emptyTitle}
        message={arrangerText.emptyMessage}
        action={{
          label: arrangerText.browseSounds,
          onPress: () => setOverlay({ kind: 'sampleBrowser', trackId: null }),
        }}
      />
    </ScrollView>
  )
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } })
