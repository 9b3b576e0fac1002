import { Children, Fragment, isValidElement, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { createThemedStyles } from '@/theme/theme'

import { Card, type CardProps } from './Card'

/** A card of rows with a separator between each two. */
export function RowGroup({ children, style, ...props }: CardProps): ReactElement {
  const styles = useStyles()
  const rows = Children.toArray(children).filter(isValidElement)
  return (
    <Card {...props} style={[styles.card, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.separator} />}
          {row}
        </Fragment>
      ))}
    </Card>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: 0, paddingHorizontal: 14 },
  separator: { height: StyleSheet.hairlineWidth, marginRight: -14, backgroundColor: colors.border },
}))
