import Heart from 'lucide-react-native/icons/heart'
import Play from 'lucide-react-native/icons/play'
import Square from 'lucide-react-native/icons/square'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/Icon'
import { IconTile } from '@/components/IconTile'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { Waveform } from '@/components/Waveform'
import { useApp, useStoreState } from '@/core/appContext'
import { usePeaks } from '@/core/library/usePeaks'
import { auditionSample, stopAudition } from '@/core/playback/audition'
import type { Sample } from '@/domain/sample'
import { describeSample, libraryText } from '@/lang/library'

/** A second tap on a shorter one-shot plays it again, as on a drum pad. Any other sample stops. */
const MIN_STOPPABLE_DURATION_MS = 1000

export function useIsAuditioning(sample: Sample): boolean {
  return useStoreState('playback', (state) => state.auditionId === sample.id)
}

interface AuditionButtonProps {
  sample: Sample
  /** 0 omits the waveform. */
  waveformWidth: number
}

/** A sample's name, description and waveform, which play it when pressed. */
export function AuditionButton({ sample, waveformWidth }: AuditionButtonProps): ReactElement {
  const app = useApp()
  const peaks = usePeaks(waveformWidth > 0 ? sample : undefined)
  const isAuditioning = useIsAuditioning(sample)
  const isFavorite = useStoreState('library', (state) => state.favoriteIds.has(sample.id))
  const canStop = isAuditioning && (sample.originalBpm !== null || sample.durationMs >= MIN_STOPPABLE_DURATION_MS)
  const description = describeSample(sample)
  return (
    <Touchable
      aria-label={canStop ? libraryText.getStopLabel(sample.name) : libraryText.getPlayLabel(sample.name)}
      accessibilityHint={description}
      onPress={() => (canStop ? stopAudition(app) : void auditionSample(app, sample))}
      style={styles.button}
    >
      <IconTile icon={canStop ? Square : Play} color={sample.category} size={40} isSolid={isAuditioning} isIconFilled />
      <View style={styles.texts}>
        <View style={styles.nameLine}>
          <Text variant="rowTitle" numberOfLines={2} style={styles.name}>
            {sample.name}
          </Text>
          {isFavorite && <Icon source={Heart} color="accent" size={12} isFilled />}
        </View>
        <Text variant="secondary" color="textSecondary" numberOfLines={2}>
          {description}
        </Text>
      </View>
      {waveformWidth > 0 && (
        <Waveform
          peaks={peaks}
          width={waveformWidth}
          height={24}
          color={isAuditioning ? sample.category : 'textSecondary'}
        />
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: 56, paddingVertical: 6, paddingRight: 10 },
  texts: { flex: 1 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  name: { flexShrink: 1 },
})
