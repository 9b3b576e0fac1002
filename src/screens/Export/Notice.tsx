import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Info from 'lucide-react-native/icons/info'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { RADII } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'

export function Notice({ text, isError = false }: { text: string; isError?: boolean }): ReactElement {
  const { colors } = useTheme()
  const backgroundColor = isError ? colors.errorContainer : colors.controlFill
  return (
    <View role={isError ? 'alert' : undefined} aria-live="polite" style={[styles.notice, { backgroundColor }]}>
      <Icon source={isError ? CircleAlert : Info} color={isError ? 'error' : 'textSecondary'} />
      <Text variant="label" style={styles.text}>
        {text}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 12, borderRadius: RADII.input },
  text: { flex: 1 },
})
