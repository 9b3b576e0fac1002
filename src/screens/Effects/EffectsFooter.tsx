import Plus from 'lucide-react-native/icons/plus'
import SkipForward from 'lucide-react-native/icons/skip-forward'
import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { MAX_EFFECT_SLOT_COUNT } from '@/config/limits'
import { useIsRecording } from '@/core/playback/useIsRecording'
import type { Track } from '@/domain/track'
import { effectsText } from '@/lang/effects'
import { useTheme } from '@/theme/theme'

import { PlayPauseButton } from '../shared/PlayPauseButton'

/** In a narrower window the slot count would wrap beside two buttons. */
const MIN_WINDOW_WIDTH_FOR_COUNT = 375

interface EffectsFooterProps {
  track: Track
  onNextPassage: (() => void) | null
  onAdd: () => void
}

export function EffectsFooter({ track, onNextPassage, onAdd }: EffectsFooterProps): ReactElement {
  const isRecording = useIsRecording()
  const isFull = track.effects.length >= MAX_EFFECT_SLOT_COUNT
  const isWide = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_COUNT * useTheme().fontScale
  const hasCount = isWide || isFull || onNextPassage === null
  const addLabel = effectsText.getAddLabel(track.effects.length, MAX_EFFECT_SLOT_COUNT)
  return (
    <View style={styles.row}>
      <PlayPauseButton
        playLabel={effectsText.playLoop}
        pauseLabel={effectsText.pauseLoop}
        disabled={track.clips.length === 0}
      />
      {onNextPassage && (
        <IconButton
          label={effectsText.nextPassage}
          icon={SkipForward}
          tone="tonal"
          diameter={52}
          disabled={isRecording}
          onPress={onNextPassage}
        />
      )}
      <Button
        label={hasCount ? addLabel : effectsText.addEffect}
        aria-label={addLabel}
        icon={isFull ? undefined : Plus}
        tone="tonal"
        disabled={isFull}
        onPress={onAdd}
        style={styles.addButton}
      />
    </View>
  )
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 8 }, addButton: { flex: 1 } })
