import { memo, type ReactElement } from 'react'
import { View } from 'react-native'

import { Slider } from '@/components/Slider'
import { StripButton } from '@/components/StripButton'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { useApp } from '@/core/appContext'
import { setSelection } from '@/core/editor/editor'
import type { Track } from '@/domain/track'
import { commonText } from '@/lang/common'
import { trackText } from '@/lang/tracks'
import { SCREEN_MARGIN } from '@/theme/metrics'
import { createThemedStyles, useTheme } from '@/theme/theme'

import { MuteSoloButtons } from '../../shared/MuteSoloButtons'
import { useTrackMixControl } from '../../shared/useTrackMixControl'
import { useSetOverlay } from '../overlays/overlayState'
import { useViewport } from '../viewport/viewport'

interface TrackStripProps {
  track: Track
  rowIndex: number
}

/** A track's controls: one line above its lane in portrait, and two lines beside it in landscape. */
export const TrackStrip = memo(function TrackStrip({ track, rowIndex }: TrackStripProps): ReactElement {
  const app = useApp()
  const styles = useStyles()
  const { colors } = useTheme()
  const setOverlay = useSetOverlay()
  const { layout, readoutText } = useViewport()
  const volumeControl = useTrackMixControl(track, 'volume')
  const { isLandscape } = layout
  const top = rowIndex * layout.rowHeight
  const pitchText = trackText.formatSemitones(track.pitchSemitones)

  function openTrackMenu(): void {
    setSelection(app, { trackId: track.id, clipId: null })
    setOverlay({ kind: 'trackMenu', trackId: track.id })
  }

  function previewVolume(volume: number): void {
    readoutText.set(volumeControl.formatValue(volume))
    volumeControl.onChange?.(volume)
  }

  function commitVolume(volume: number): void {
    readoutText.set('')
    volumeControl.onCommit(volume)
  }

  const nameAndSwitches = (
    <>
      <Touchable aria-label={commonText.getMoreLabel(track.name)} onPress={openTrackMenu} style={styles.nameButton}>
        <View style={[styles.colorMark, { backgroundColor: colors[track.category] }]} />
        <Text variant="label" numberOfLines={isLandscape ? 1 : 2} maxFontScale={1.15} style={styles.name}>
          {track.name}
        </Text>
      </Touchable>
      <MuteSoloButtons track={track} buttonStyle={isLandscape ? styles.shortControl : styles.narrowButton} />
    </>
  )
  const soundControls = (
    <>
      <Slider
        {...volumeControl}
        label={trackText.getVolumeLabel(track.name)}
        onChange={previewVolume}
        onCommit={commitVolume}
        style={[styles.slider, isLandscape && styles.shortControl]}
      />
      <StripButton
        label={trackText.getPitchLabel(track.name, pitchText)}
        text={pitchText}
        tone={track.pitchSemitones === 0 ? 'off' : 'neutral'}
        onPress={() => setOverlay({ kind: 'pitch', trackId: track.id })}
        style={[styles.pitchButton, isLandscape && styles.shortControl]}
      />
      <StripButton
        label={trackText.getEffectsLabel(track.name)}
        text={trackText.getEffectsBadge(track.effects.length)}
        tone={track.effects.length === 0 ? 'off' : 'tonal'}
        onPress={() => setOverlay({ kind: 'effects', trackId: track.id })}
        style={isLandscape ? styles.shortControl : styles.effectsButton}
      />
    </>
  )

  return isLandscape ? (
    <View style={[styles.column, { top, width: layout.laneLeft, height: layout.rowHeight - 1 }]}>
      <View style={styles.line}>{nameAndSwitches}</View>
      <View style={styles.line}>{soundControls}</View>
    </View>
  ) : (
    <View style={[styles.line, styles.strip, { top, height: layout.clipTop }]}>
      {nameAndSwitches}
      {soundControls}
    </View>
  )
})

const useStyles = createThemedStyles(({ colors }) => ({
  strip: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SCREEN_MARGIN - 3,
    backgroundColor: colors.surfaceInset,
  },
  column: {
    position: 'absolute',
    left: 0,
    justifyContent: 'center',
    paddingLeft: 8,
    backgroundColor: colors.surfaceInset,
  },
  line: { flexDirection: 'row', alignItems: 'center' },
  nameButton: { flex: 3, flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', gap: 6, paddingRight: 2 },
  colorMark: { width: 4, height: 16, borderRadius: 2 },
  name: { flexShrink: 1 },
  slider: { flex: 2, maxWidth: 180, height: 44, marginHorizontal: 3 },
  narrowButton: { width: 36 },
  shortControl: { height: 34 },
  pitchButton: { width: 50 },
  effectsButton: { width: 39 },
}))
