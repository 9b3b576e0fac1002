import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import type { Sample } from '@/domain/sample'
import { commonText } from '@/lang/common'
import { libraryText } from '@/lang/library'
import { RADII, SCREEN_MARGIN } from '@/theme/metrics'
import { createThemedStyles } from '@/theme/theme'

import { AuditionButton, useIsAuditioning } from './AuditionButton'
import { DraggableSample } from './DraggableSample'
import type { RowDrag } from './sampleDrag'

const HIGHLIGHT_MARGIN = 4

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

interface SampleRowProps {
  sample: Sample
  waveformWidth: number
  action: SampleAction
  drag?: RowDrag
  onOpenMenu: () => void
}

export function SampleRow({ sample, waveformWidth, action, drag, onOpenMenu }: SampleRowProps): ReactElement {
  const styles = useStyles()
  const isAuditioning = useIsAuditioning(sample)
  const auditionButton = <AuditionButton sample={sample} waveformWidth={waveformWidth} />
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
      />
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: HIGHLIGHT_MARGIN,
    paddingLeft: SCREEN_MARGIN - HIGHLIGHT_MARGIN,
    borderRadius: RADII.input,
  },
  auditioningRow: { backgroundColor: colors.controlFill },
  fill: { flex: 1 },
}))
