import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Chip } from '@/components/Chip'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { useApp, useStoreState } from '@/core/appContext'
import { recordTake } from '@/core/synth/recordTake'
import { takeText } from '@/lang/synth'
import { RADII, TOUCH_TARGET_SIZE } from '@/theme/metrics'
import { createThemedStyles, useTheme } from '@/theme/theme'

import { useSynthLayout } from '../useSynthLayout'

export function RecordControls({ onOpenOptions }: { onOpenOptions: () => void }): ReactElement {
  const app = useApp()
  const styles = useStyles()
  const { fontScale } = useTheme()
  const { isNarrow } = useSynthLayout()
  const barCount = useStoreState('synth', (state) => state.takeOptions.barCount)
  return (
    <View style={styles.row}>
      <Touchable aria-label={takeText.record} onPress={() => void recordTake(app)} style={styles.target}>
        <View style={styles.capsule}>
          <View style={styles.dot} />
          <Text variant="label" color="error" maxFontScale={1.2}>
            {isNarrow || fontScale > 1 ? takeText.recordShort : takeText.record}
          </Text>
        </View>
      </Touchable>
      <Chip
        label={takeText.formatBars(barCount)}
        aria-label={takeText.getOptionsLabel(barCount)}
        onPress={onOpenOptions}
        style={styles.options}
      />
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexShrink: 1, flexDirection: 'row', gap: 6 },
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    minHeight: 36,
    paddingHorizontal: 13,
    borderRadius: RADII.capsule,
    backgroundColor: colors.errorContainer,
  },
  dot: { width: 12, height: 12, borderRadius: 6, backgroundColor: colors.error },
  options: { flexShrink: 1 },
}))
