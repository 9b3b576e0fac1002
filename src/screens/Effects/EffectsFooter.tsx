import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { MAX_EFFECT_SLOT_COUNT } from '@/config/limits'
import type { Track } from '@/domain/track'
import { effectsText } from '@/lang/effects'

import { PlayPauseButton } from '../shared/PlayPauseButton'

export function EffectsFooter({ track, onAdd }: { track: Track; onAdd: () => void }): ReactElement {
  const isFull = track.effects.length >= MAX_EFFECT_SLOT_COUNT
  return (
    <View style={styles.row}>
      <PlayPauseButton
        playLabel={effectsText.playLoop}
        pauseLabel={effectsText.pauseLoop}
        disabled={track.clips.length === 0}
      />
      <Button
        label={effectsText.getAddLabel(track.effects.length, MAX_EFFECT_SLOT_COUNT)}
        icon={isFull ? undefined : Plus}
        tone="tonal"
        disabled={isFull}
        onPress={onAdd}
        style={styles.addButton}
      />
    </View>
  )
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 8, paddingTop: 8 }, addButton: { flex: 1 } })
