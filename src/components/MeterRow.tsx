import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import type { ColorRole } from '@/theme/palette'
import { createThemedStyles } from '@/theme/theme'

import { Text } from './Text'

const MAX_FONT_SCALE = 1.2

interface MeterRowProps {
  title: string
  valueText: string
  valueColor: ColorRole
  /** One or more horizontal `MeterBar`s. */
  children: ReactNode
}

/** Meter bars between their title and their value, in the columns of a `SliderRow`. */
export function MeterRow({ title, valueText, valueColor, children }: MeterRowProps): ReactElement {
  const styles = useStyles()
  return (
    <View accessible role="img" aria-label={`${title}: ${valueText}`} style={styles.row}>
      <Text variant="secondary" color="textSecondary" maxFontScale={MAX_FONT_SCALE} style={styles.title}>
        {title}
      </Text>
      <View style={styles.bars}>{children}</View>
      <Text variant="label" color={valueColor} isTabular maxFontScale={MAX_FONT_SCALE} style={styles.value}>
        {valueText}
      </Text>
    </View>
  )
}

const useStyles = createThemedStyles(({ fontScale }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 24 },
  title: { width: 68 * Math.min(fontScale, MAX_FONT_SCALE) },
  bars: { flex: 1, gap: 2 },
  value: { width: 64 * Math.min(fontScale, MAX_FONT_SCALE), textAlign: 'right' },
}))
