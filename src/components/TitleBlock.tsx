import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from './Text'

interface TitleBlockProps {
  title: string
  subtitle?: ReactNode
}

/** The title and subtitle of a screen header or a sheet. Takes the free width of its row. */
export function TitleBlock({ title, subtitle }: TitleBlockProps): ReactElement {
  return (
    <View style={styles.block}>
      <Text role="heading" variant="title" numberOfLines={1} maxFontScale={1.2}>
        {title}
      </Text>
      {typeof subtitle === 'string' ? (
        <Text variant="secondary" color="textSecondary" numberOfLines={2} maxFontScale={1.2}>
          {subtitle}
        </Text>
      ) : (
        subtitle
      )}
    </View>
  )
}

const styles = StyleSheet.create({ block: { flex: 1, marginRight: 4 } })
