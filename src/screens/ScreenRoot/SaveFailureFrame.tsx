import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { type ReactElement, type ReactNode, useMemo } from 'react'
import { View } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'

import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { useStoreState } from '@/core/appContext'
import { commonText } from '@/lang/common'
import { SCREEN_MARGIN } from '@/theme/metrics'
import { createThemedStyles } from '@/theme/theme'

/** Shows a banner above `children` for as long as a project cannot be saved. */
export function SaveFailureFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles()
  const hasSaveFailed = useStoreState('projects', (state) => state.hasSaveFailed)
  const insets = useSafeAreaInsets()
  // The banner occupies the top inset.
  const contentInsets = useMemo(() => (hasSaveFailed ? { ...insets, top: 0 } : insets), [hasSaveFailed, insets])

  return (
    <View style={styles.frame}>
      {hasSaveFailed && (
        <View role="alert" aria-live="assertive" style={[styles.banner, { paddingTop: insets.top + 6 }]}>
          <Icon source={CircleAlert} color="error" />
          <View style={styles.texts}>
            <Text variant="label" maxFontScale={1.3}>
              {commonText.saveFailed}
            </Text>
            <Text variant="secondary" maxFontScale={1.3}>
              {commonText.saveFailedHint}
            </Text>
          </View>
        </View>
      )}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 8,
    backgroundColor: colors.errorContainer,
  },
  texts: { flexShrink: 1 },
}))
