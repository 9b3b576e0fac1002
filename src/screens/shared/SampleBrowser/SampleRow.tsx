import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import Heart from 'lucide-react-native/icons/heart'
import Play from 'lucide-react-native/icons/play'
import Square from 'lucide-react-native/icons/square'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/Button'
import { Icon } from '@/components/Icon'
import { IconButton } from '@/components/IconButton'
import { IconTile } from '@/components/IconTile'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { Waveform } from '@/components/Waveform'
import { useApp, useStoreState } from '@/core/appContext'
import { usePeaks } from '@/core/library/usePeaks'
import { auditionSample, stopAudition } from '@/core/playback/audition'
import type { Sample } from '@/domain/sample'
import { commonText } from '@/lang/common'
import { describeSample, libraryText } from '@/lang/library'
import { RADII, SCREEN_MARGIN } from '@/theme/metrics'
import { createThemedStyles } from '@/theme/theme'

import { DraggableSample } from './DraggableSample'
import type { RowDrag } from './sampleDrag'

/** A second tap on a shorter sample plays it again, as on a drum pad. A longer one stops. */
const MIN_STOPPABLE_DURATION_MS = 1000

export interface SampleAction {
  label: string
  'aria-label': string
  disabled?: boolean
  onPress: () => void
}

export function createAddAction(sample: Sample, addSample: (sample: Sample) => void): SampleAction {
  return {
    label: libraryText.add,
    'aria-label': libraryText.getAddLabel(sample.name),
    onPress: () => addSample(sample),
  }
}

interface AuditionButtonProps {
  sample: Sample
  isAuditioning: boolean
  /** 0 omits the waveform. */
  waveformWidth: number
}

function AuditionButton({ sample, isAuditioning, waveformWidth }: AuditionButtonProps): ReactElement {
  const app = useApp()
  const styles = useStyles()
  const peaks = usePeaks(sample)
  const isFavorite = useStoreState('library', (state) => state.favoriteIds.has(sample.id))
  const canStop = isAuditioning && sample.durationMs >= MIN_STOPPABLE_DURATION_MS
  const description = describeSample(sample)
  return (
    <Touchable
      aria-label={canStop ? libraryText.getStopLabel(sample.name) : libraryText.getPlayLabel(sample.name)}
      accessibilityHint={description}
      onPress={() => (canStop ? stopAudition(app) : void auditionSample(app, sample))}
      style={styles.audition}
    >
      <IconTile icon={canStop ? Square : Play} color={sample.category} size={40} isSolid={isAuditioning} isIconFilled />
      <View style={styles.fill}>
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

interface SampleRowProps extends Omit<AuditionButtonProps, 'isAuditioning'> {
  action: SampleAction
  drag?: RowDrag
  onOpenMenu: () => void
}

export function SampleRow({ sample, waveformWidth, action, drag, onOpenMenu }: SampleRowProps): ReactElement {
  const styles = useStyles()
  const isAuditioning = useStoreState('playback', (state) => state.auditionId === sample.id)
  const auditionButton = <AuditionButton sample={sample} isAuditioning={isAuditioning} waveformWidth={waveformWidth} />
  return (
    <View style={[styles.row, isAuditioning && styles.auditioningRow]}>
      <View style={styles.fill}>
        {drag ? (
          <DraggableSample sample={sample} drag={drag}>
            {auditionButton}
          </DraggableSample>
        ) : (
          auditionButton
        )}
      </View>
      <Button {...action} size="small" tone={isAuditioning ? 'primary' : 'tonal'} />
      <IconButton
        label={commonText.getMoreLabel(sample.name)}
        icon={EllipsisVertical}
        tone="plain"
        iconColor="textSecondary"
        diameter={36}
        onPress={onOpenMenu}
        style={styles.menuButton}
      />
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SCREEN_MARGIN / 2,
    paddingLeft: SCREEN_MARGIN / 2,
    borderRadius: RADII.input,
  },
  auditioningRow: { backgroundColor: colors.controlFill },
  fill: { flex: 1 },
  audition: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 56,
    paddingVertical: 6,
    paddingRight: 10,
  },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  name: { flexShrink: 1 },
  menuButton: { minWidth: 44 },
}))
