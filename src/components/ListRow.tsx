import type { ReactElement, ReactNode } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

import type { ColorRole } from '@/theme/palette'

import { Text } from './Text'
import { Touchable } from './Touchable'

interface ListRowProps {
  title: string
  titleColor?: ColorRole
  subtitle?: string
  subtitleColor?: ColorRole
  leading?: ReactNode
  /** Decoration inside the pressable area, such as a chevron. */
  accessory?: ReactNode
  /** Controls beside the pressable area, which a screen reader reaches separately. */
  trailing?: ReactNode
  /** Replaces the accessible name, which is otherwise the title and subtitle. */
  label?: string
  disabled?: boolean
  onPress?: () => void
  onLongPress?: () => void
  style?: StyleProp<ViewStyle>
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor = 'textSecondary',
  leading,
  accessory,
  trailing,
  label,
  style,
  ...touchProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="rowTitle" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="secondary" color={subtitleColor}>
            {subtitle}
          </Text>
        )}
      </View>
      {accessory}
    </>
  )
  return (
    <View style={[styles.row, style]}>
      {touchProps.onPress ? (
        <Touchable {...touchProps} aria-label={label} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 58, paddingVertical: 8 },
  texts: { flex: 1, gap: 1 },
})
