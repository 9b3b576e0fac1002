import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Text } from './Text'

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="overline" color="textSecondary" style={styles.label}>
      {children}
    </Text>
  )
}

const styles = StyleSheet.create({ label: { marginTop: 8, marginLeft: 4 } })
