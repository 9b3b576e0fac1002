import type { LucideIcon } from 'lucide-react-native'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import CircleDot from 'lucide-react-native/icons/circle-dot'
import Pause from 'lucide-react-native/icons/pause'
import VolumeOff from 'lucide-react-native/icons/volume-off'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { useStoreState } from '@/core/appContext'
import type { BarRange } from '@/domain/project'
import { effectsText } from '@/lang/effects'
import type { ColorRole } from '@/theme/palette'

const APPEARANCES = {
  noClips: { icon: VolumeOff, color: 'textSecondary' },
  recording: { icon: CircleDot, color: 'error' },
  playing: { icon: AudioLines, color: 'accent' },
  paused: { icon: Pause, color: 'textSecondary' },
} satisfies Record<string, { icon: LucideIcon; color: ColorRole }>

export function SoloLoopStatus({ passage }: { passage: BarRange | undefined }): ReactElement {
  const status = useStoreState('playback', (state) => {
    if (passage === undefined) return 'noClips'
    if (state.recordingStatus !== 'idle') return 'recording'
    return state.isPlaying ? 'playing' : 'paused'
  })
  const { icon, color } = APPEARANCES[status]
  return (
    <View style={styles.row}>
      <Icon source={icon} color={color} size={14} />
      <Text variant="secondary" color={color} maxFontScale={1.2} style={styles.text}>
        {status === 'playing' ? passage && effectsText.getLoopStatus(passage) : effectsText[status]}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  text: { flexShrink: 1 },
})
