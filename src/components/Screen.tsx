import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { createThemedStyles } from '@/theme/theme'

interface ScreenProps {
  children: ReactNode
  /** The open sheet or dialog. It must be falsy when none is open: otherwise `children` are hidden from screen readers. */
  overlay?: ReactNode
}

/** A screen's background and its top and side insets. Scrolling content adds the bottom inset itself. */
export function Screen({ children, overlay }: ScreenProps): ReactElement {
  const styles = useStyles()
  const { top, left, right } = useSafeAreaInsets()
  return (
    <View style={styles.screen}>
      <View
        collapsable={false}
        aria-hidden={Boolean(overlay)}
        style={[styles.content, { marginTop: top, marginLeft: left, marginRight: right }]}
      >
        {children}
      </View>
      {overlay}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background, overflow: 'hidden' },
  content: { flex: 1 },
}))
