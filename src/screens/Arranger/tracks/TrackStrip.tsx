import { memo, type ReactElement } from 'react'
import { View } from 'react-native'

import { Slider } from '@/components/Slider'
import { StripButton } from '@/components/StripButton'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { useApp } from '@/core/appContext'
import { editProject } from '@/core/editor/editor'
import { previewEdit } from '@/core/playback/loadedProject'
import { setTrackMix } from '@/domain/edits/trackEdits'
import { UNIT_RANGE } from '@/domain/range'
import type { Track } from '@/domain/track'
import { commonText } from '@/lang/common'
import { formatPercent } from '@/lang/format'
import { trackText } from '@/lang/tracks'
import { SCREEN_MARGIN } from '@/theme/metrics'
import { createThemedStyles, useTheme } from '@/theme/theme'

import { MuteSoloButtons } from '../../shared/MuteSoloButtons'
import { useSetOverlay } from '../overlays/overlayState'
import { useViewport } from '../viewport/viewport'

const VOLUME_RANGE = { ...UNIT_RANGE, step: 0.01 }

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
  const { isLandscape } = layout
  const top = rowIndex * layout.rowHeight
  const pitchText = trackText.formatSemitones(track.pitchSemitones)

  function previewVolume(volume: number): void {
    readoutText.set(formatPercent(volume))
    previewEdit(app, (project) => setTrackMix(project, track.id, { volume }))
  }

  function commitVolume(volume: number): void {
    readoutText.set('')
    editProject(app, (project) => setTrackMix(project, track.id, { volume }))
  }

  const nameAndSwitches = (
    <>
      <Touchable
        aria-label={commonText.getMoreLabel(track.name)}
        onPress={() => setOverlay({ kind: 'trackMenu', trackId: track.id })}
        style={styles.nameButton}
      >
        <View style={[styles.colorMark, { backgroundColor: colors[track.category] }]} />
        <Text variant="label" numberOfLines={1} maxFontScale={1.15} style={styles.name}>
          {track.name}
        </Text>
      </Touchable>
      <MuteSoloButtons track={track} buttonStyle={isLandscape ? styles.shortControl : styles.narrowButton} />
    </>
  )
  const soundControls = (
    <>
      <Slider
        label={trackText.getVolumeLabel(track.name)}
        value={track.volume}
        range={VOLUME_RANGE}
        color={track.category}
        formatValue={formatPercent}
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
  nameButton: { flex: 5, flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', gap: 6, paddingRight: 2 },
  colorMark: { width: 4, height: 16, borderRadius: 2 },
  name: { flexShrink: 1 },
  slider: { flex: 4, height: 44, marginHorizontal: 4 },
  narrowButton: { width: 36 },
  shortControl: { height: 34 },
  pitchButton: { width: 52 },
}))
