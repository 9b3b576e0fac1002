import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { getRollRamp } from '@/domain/pattern/noteHits'
import type { Roll } from '@/domain/pattern/pattern'
import type { ColorRole } from '@/theme/palette'
import { useTheme } from '@/theme/theme'

const MAX_BAR_WIDTH = 4
const MAX_TOTAL_WIDTH = 24
const MIN_BAR_HEIGHT = 4
const MAX_BAR_HEIGHT = 20
const POINTS_PER_SEMITONE = 1.2

interface HitBarsProps {
  roll: Roll | null
  velocity: number
  color: ColorRole
}

/** One bar for each hit: as tall as it is loud, and raised or lowered by its pitch. */
export function HitBars({ roll, velocity, color }: HitBarsProps): ReactElement {
  const backgroundColor = useTheme().colors[color]
  const hitCount = roll?.hitCount ?? 1
  const middleSemitones = getRollRamp(roll, (hitCount - 1) / 2).semitones
  const width = Math.min(MAX_BAR_WIDTH, MAX_TOTAL_WIDTH / (2 * hitCount - 1))
  return (
    <View style={[styles.row, { gap: width }]}>
      {Array.from({ length: hitCount }, (_, hitIndex) => {
        const { gain, semitones } = getRollRamp(roll, hitIndex)
        const height = MIN_BAR_HEIGHT + (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * gain * velocity
        const top = (middleSemitones - semitones) * POINTS_PER_SEMITONE
        return <View key={hitIndex} style={[styles.bar, { width, height, top, backgroundColor }]} />
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  bar: { borderRadius: 2 },
})
