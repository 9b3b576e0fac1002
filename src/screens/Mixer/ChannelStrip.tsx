import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/Card'
import { Knob } from '@/components/Knob'
import { StripButton } from '@/components/StripButton'
import { Text } from '@/components/Text'
import { useApp } from '@/core/appContext'
import { readTrackMeter } from '@/core/playback/meters'
import type { Track } from '@/domain/track'
import { mixerText } from '@/lang/mixer'
import { trackText } from '@/lang/tracks'
import { TOUCH_TARGET_SIZE } from '@/theme/metrics'

import { MuteSoloButtons } from '../shared/MuteSoloButtons'
import { useTrackMixControl } from '../shared/useTrackMixControl'
import { Fader } from './Fader'
import { StereoMeter } from './StereoMeter'
import { HEIGHT_WITHOUT_FADER, MIN_ONE_COLUMN_HEIGHT, STRIP_GAP } from './stripLayout'

const CARD_PADDING = 2

export interface TrackSheet {
  kind: 'effects' | 'ducking'
  trackId: string
}

interface ChannelStripProps {
  track: Track
  isAudible: boolean
  height: number
  onOpenSheet: (sheet: TrackSheet) => void
}

function StripButtons({ track, onOpenSheet }: Pick<ChannelStripProps, 'track' | 'onOpenSheet'>): ReactElement {
  return (
    <View style={styles.buttons}>
      <MuteSoloButtons track={track} buttonStyle={styles.button} />
      <StripButton
        label={trackText.getEffectsLabel(track.name)}
        text={trackText.getEffectsBadge(track.effects.length)}
        tone={track.effects.length === 0 ? 'off' : 'tonal'}
        onPress={() => onOpenSheet({ kind: 'effects', trackId: track.id })}
        style={styles.button}
      />
      <StripButton
        label={mixerText.getDuckingLabel(track.name, track.ducking !== null)}
        text={mixerText.duck}
        tone={track.ducking === null ? 'off' : 'tonal'}
        onPress={() => onOpenSheet({ kind: 'ducking', trackId: track.id })}
        style={styles.button}
      />
    </View>
  )
}

export const ChannelStrip = memo(function ChannelStrip({
  track,
  isAudible,
  height,
  onOpenSheet,
}: ChannelStripProps): ReactElement {
  const app = useApp()
  const volumeProps = useTrackMixControl(track, 'volume')
  const panProps = useTrackMixControl(track, 'pan')
  const color = isAudible ? track.category : 'textSecondary'
  const isTwoColumn = height < MIN_ONE_COLUMN_HEIGHT
  const fader = (
    <Fader
      {...volumeProps}
      label={trackText.getVolumeLabel(track.name)}
      color={color}
      height={height - (isTwoColumn ? 2 * CARD_PADDING : HEIGHT_WITHOUT_FADER)}
      // The list recycles strips, and the key keeps one track's level from appearing on another.
      meter={
        <StereoMeter key={track.id} origin="bottom" color={color} readMeter={() => readTrackMeter(app, track.id)} />
      }
    />
  )
  return (
    <Card tone="inset" role="group" aria-label={track.name} style={[styles.card, { height }]}>
      <View style={styles.column}>
        <View style={styles.nameBox}>
          <Text variant="label" color={color} numberOfLines={2} maxFontScale={1.1} style={styles.name}>
            {track.name}
          </Text>
        </View>
        <Knob {...panProps} label={mixerText.getPanLabel(track.name)} color={color} diameter={42} />
        {!isTwoColumn && fader}
        <StripButtons track={track} onOpenSheet={onOpenSheet} />
      </View>
      {isTwoColumn && fader}
    </Card>
  )
})

const styles = StyleSheet.create({
  card: { flexDirection: 'row', marginHorizontal: STRIP_GAP / 2, padding: CARD_PADDING },
  column: { width: 2 * TOUCH_TARGET_SIZE },
  nameBox: { flex: 1, justifyContent: 'center', paddingHorizontal: 4 },
  name: { textAlign: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap' },
  button: { width: '50%' },
})
