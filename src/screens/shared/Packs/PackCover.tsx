import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { getHueGradient, type GradientColors, GradientFill } from '@/components/GradientFill'
import { getDownloadProgress, type SamplePack } from '@/domain/library/samplePack'
import { DARK_PALETTE } from '@/theme/palette'

import { MOTIF_SHAPES } from './packMotifs'
import { useIsPackUnreachable } from './usePackAction'

/** A cover looks the same in both themes. */
const MOTIF_COLOR = DARK_PALETTE.textPrimary
const UNREACHABLE_GRADIENT: GradientColors = ['hsl(0, 0%, 52%)', 'hsl(0, 0%, 28%)']
export const PACK_COVER_RADIUS = 16

interface PackCoverProps {
  pack: SamplePack
  size: number
  /** Shortens the progress bar, for a button over the bottom right corner. */
  hasCornerButton?: boolean
}

export function PackCover({ pack, size, hasCornerButton = false }: PackCoverProps): ReactElement {
  const isUnreachable = useIsPackUnreachable(pack)
  const { artwork } = pack
  const progress = getDownloadProgress(pack.status)
  return (
    <View aria-hidden style={[styles.cover, isUnreachable && styles.unreachable, { width: size, height: size }]}>
      <GradientFill colors={isUnreachable ? UNREACHABLE_GRADIENT : getHueGradient(artwork.hue)} />
      <View style={progress !== null && styles.dimmedMotif}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          {MOTIF_SHAPES[artwork.motif].map(({ path, opacity, strokeWidth }) => (
            <Path
              key={path}
              d={path}
              opacity={opacity}
              fill={strokeWidth === undefined ? MOTIF_COLOR : 'none'}
              stroke={strokeWidth === undefined ? 'none' : MOTIF_COLOR}
              strokeWidth={strokeWidth}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      </View>
      {progress !== null && (
        <View style={[styles.progressTrack, hasCornerButton && styles.trackBesideButton]}>
          <View style={[styles.progressFill, { width: `${progress * 100}%` }]} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  cover: { borderRadius: PACK_COVER_RADIUS, overflow: 'hidden' },
  unreachable: { opacity: 0.55 },
  dimmedMotif: { opacity: 0.4 },
  progressTrack: {
    position: 'absolute',
    left: 10,
    right: 10,
    bottom: 10,
    height: 5,
    borderRadius: 3,
    backgroundColor: DARK_PALETTE.scrim,
    overflow: 'hidden',
  },
  trackBesideButton: { left: 14, right: 58, bottom: 25 },
  progressFill: { height: '100%', borderRadius: 3, backgroundColor: DARK_PALETTE.accent },
})
