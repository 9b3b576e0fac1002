import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/Text'
import { useStoreState } from '@/core/appContext'
import type { Sample, SampleCategory } from '@/domain/sample'
import { getRepeatLengthBeats } from '@/domain/timeline'
import { clipText, getClipName } from '@/lang/clips'
import { joinDetails } from '@/lang/format'
import { formatPosition } from '@/lang/position'
import { DISABLED_OPACITY, RADII, TINT_OPACITY } from '@/theme/metrics'
import { applyOpacity, getFillColor } from '@/theme/palette'
import { useTheme } from '@/theme/theme'

import { TILE_WIDTH } from '../viewport/viewportGeometry'
import { MIN_CLIP_WIDTH, type VisibleClip } from './clipGeometry'
import { ClipTile, CONTENT_MARGIN } from './ClipTile'
import { useClipAccessibilityActions } from './useClipAccessibilityActions'

/** A narrower clip is a solid bar. */
const MIN_CONTENT_WIDTH = 9
const MIN_LABEL_WIDTH = 52
const LABEL_HEIGHT = 18

interface ClipViewProps extends VisibleClip {
  trackId: string
  sample: Sample | undefined
  category: SampleCategory
  isAudible: boolean
  bpm: number
  beatsPerBar: number
  pointsPerBeat: number
  height: number
}

/** Draws a clip. Touches are resolved by the lanes' gestures, so that a narrow clip has a full-size target. */
export const ClipView = memo(function ClipView(props: ClipViewProps): ReactElement {
  const { clip, trackId, sample, category, startTileIndex, endTileIndex, pointsPerBeat, height } = props
  const actionProps = useClipAccessibilityActions({ trackId, clipId: clip.id })
  const { colors } = useTheme()
  const isPreparing = useStoreState('playback', (state) => state.preparingClipIds.has(clip.id))
  const isMissing = sample?.downloaded !== true
  const preparingStatus = isPreparing ? clipText.preparing : null
  const label = joinDetails(isMissing ? clipText.missing : preparingStatus, getClipName(clip, sample))

  const repeatWidth = getRepeatLengthBeats(clip, sample, props.bpm) * pointsPerBeat
  const clipWidth = repeatWidth * clip.loopCount
  const hasContent = clipWidth >= MIN_CONTENT_WIDTH
  const hasLabel = clipWidth >= MIN_LABEL_WIDTH
  const startX = startTileIndex * TILE_WIDTH
  const tileOffsets = Array.from({ length: endTileIndex - startTileIndex }, (_, index) => startX + index * TILE_WIDTH)
  const colorRole = isMissing ? 'error' : category
  const frameStyle = {
    left: clip.startBeat * pointsPerBeat + startX,
    width: Math.max(MIN_CLIP_WIDTH, Math.min(clipWidth, endTileIndex * TILE_WIDTH) - startX),
    height,
  }
  const surfaceStyle = {
    borderRadius: Math.min(RADII.clip, 2 + clipWidth / 8),
    borderColor: applyOpacity(colors[colorRole], 0.45),
    backgroundColor: hasContent ? getFillColor(colorRole, TINT_OPACITY) : colors[colorRole],
  }

  return (
    <View
      accessible
      role="button"
      aria-label={clipText.getLabel(label, formatPosition(clip.startBeat, props.beatsPerBar))}
      {...actionProps}
      style={[styles.frame, frameStyle, !props.isAudible && styles.dimmed]}
    >
      <View style={[styles.surface, surfaceStyle, isMissing && styles.dashed]} />
      <View style={[styles.tiles, (isPreparing || isMissing) && styles.dimmed]}>
        {hasContent &&
          tileOffsets.map((offsetX) => (
            <ClipTile
              key={offsetX}
              clip={clip}
              sample={sample}
              category={category}
              offsetX={offsetX}
              width={Math.min(TILE_WIDTH, Math.ceil(clipWidth - offsetX))}
              height={height}
              contentTop={hasLabel || clip.kind === 'pattern' ? LABEL_HEIGHT : CONTENT_MARGIN}
              repeatWidth={repeatWidth}
              pointsPerBeat={pointsPerBeat}
            />
          ))}
      </View>
      {hasLabel && startTileIndex === 0 && (
        <Text variant="caption" color={colorRole} numberOfLines={1} maxFontScale={1.15} style={styles.label}>
          {label}
        </Text>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  frame: { position: 'absolute' },
  surface: { position: 'absolute', inset: 0, borderWidth: 1 },
  dashed: { borderStyle: 'dashed' },
  dimmed: { opacity: DISABLED_OPACITY },
  tiles: { position: 'absolute', top: 0, left: 0, flexDirection: 'row', pointerEvents: 'none' },
  label: { marginTop: 3, marginLeft: 7, marginRight: 3, textAlign: 'left' },
})
