import type { ReactElement } from 'react'
import { View } from 'react-native'
import Animated, { type DerivedValue, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated'

import type { SongTransport } from '@/domain/transport'
import { metronomeText } from '@/lang/playback'
import type { PlaybackState } from '@/store/playbackStore'
import { RADII } from '@/theme/metrics'
import { createThemedStyles } from '@/theme/theme'

import { useTransportBeat } from './useTransportBeat'

const NO_BEAT = -1

interface BeatDotProps {
  index: number
  activeIndex: DerivedValue<number>
  size: number
}

interface BeatDisplayProps {
  beatsPerBar: number
  dotSize?: number
}

function selectClick({ metronomeTransport, recordingStatus, transport }: PlaybackState): SongTransport | number {
  return (recordingStatus === 'recording' ? transport : metronomeTransport) ?? NO_BEAT
}

function BeatDot({ index, activeIndex, size }: BeatDotProps): ReactElement {
  const styles = useStyles()
  const lightStyle = useAnimatedStyle(() => ({ opacity: activeIndex.get() === index ? 1 : 0 }))
  return (
    <View style={[styles.dot, { width: size, height: size }]}>
      <Animated.View style={[styles.light, index === 0 && styles.accentLight, lightStyle]} />
    </View>
  )
}

/** One dot for each beat of the bar, lit in time with the click. */
export function BeatDisplay({ beatsPerBar, dotSize = 8 }: BeatDisplayProps): ReactElement {
  const styles = useStyles()
  const beat = useTransportBeat(selectClick)
  const activeIndex = useDerivedValue(() => Math.floor(beat.get()) % beatsPerBar)
  return (
    <View
      accessible
      role="img"
      aria-label={metronomeText.getBeatDisplayLabel(beatsPerBar)}
      style={[styles.row, { gap: dotSize * 0.85 }]}
    >
      {Array.from({ length: beatsPerBar }, (_, index) => (
        <BeatDot key={index} index={index} activeIndex={activeIndex} size={dotSize} />
      ))}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  dot: { borderRadius: RADII.capsule, backgroundColor: colors.border },
  light: { flex: 1, borderRadius: RADII.capsule, backgroundColor: colors.accent },
  accentLight: { transform: [{ scale: 1.4 }] },
}))
