import Play from 'lucide-react-native/icons/play'
import Square from 'lucide-react-native/icons/square'
import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/Card'
import { IconButton } from '@/components/IconButton'
import { Waveform } from '@/components/Waveform'
import { useApp, useStoreState } from '@/core/appContext'
import { stopAudition } from '@/core/playback/audition'
import { auditionTake } from '@/core/synth/recordTake'
import { takeText } from '@/lang/synth'
import type { RecordedTake } from '@/store/synthStore'

const WAVEFORM_HEIGHT = 56

export function TakePlayer({ recording }: { recording: RecordedTake }): ReactElement {
  const app = useApp()
  const [width, setWidth] = useState(0)
  const isPlaying = useStoreState('playback', (state) => state.auditionId === recording.file.path)
  return (
    <Card tone="inset" style={styles.card}>
      <IconButton
        label={isPlaying ? takeText.stop : takeText.play}
        icon={isPlaying ? Square : Play}
        tone="tonal"
        diameter={48}
        isIconFilled
        onPress={() => (isPlaying ? stopAudition(app) : auditionTake(app, recording))}
      />
      <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.waveform}>
        <Waveform peaks={recording.peaks} width={width} height={WAVEFORM_HEIGHT} color="synth" />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  waveform: { flex: 1, overflow: 'hidden' },
})
