import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Cover } from '@/domain/cover'
import { RADII } from '@/theme/metrics'

import { getHueGradient, GradientFill } from './GradientFill'
import { StepRecord } from './StepRecord'

export function SongCover({ cover, size }: { cover: Cover; size: number }): ReactElement {
  return (
    <View style={[styles.cover, { width: size, height: size }]}>
      <GradientFill colors={getHueGradient(cover.hue)} />
      <View style={{ marginRight: size * 0.02 }}>
        <StepRecord rings={cover.rings} size={size * 0.86} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  cover: { alignItems: 'flex-end', justifyContent: 'center', borderRadius: RADII.cover, overflow: 'hidden' },
})
