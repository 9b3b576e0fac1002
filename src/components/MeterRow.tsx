import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { ColorRole } from '@/theme/palette'

import { Text } from './Text'

const MAX_FONT_SCALE = 1.2

interface MeterRowProps {
  title: string
  valueText: string
  valueColor: ColorRole
  /** One or more horizontal `MeterBar`s. */
  children: ReactNode
}

/** Meter bars below their title and their value. */
export function MeterRow({ title, valueText, valueColor, children }: MeterRowProps): ReactElement {
  return (
    <View accessible role="img" aria-label={`${title}: ${valueText}`} style={styles.container}>
      <View style={styles.texts}>
        <Text variant="secondary" color="textSecondary" maxFontScale={MAX_FONT_SCALE}>
          {title}
        </Text>
        <Text variant="label" color={valueColor} isTabular maxFontScale={MAX_FONT_SCALE}>
          {valueText}
        </Text>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: 2 },
  texts: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
})
