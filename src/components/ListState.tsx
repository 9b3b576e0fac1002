import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactElement, ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { commonText } from '@/lang/common'
import { useTheme } from '@/theme/theme'

import { Button } from './Button'
import { IconTile } from './IconTile'
import { Text } from './Text'

interface MessageStateProps {
  status: 'empty' | 'error'
  title: string
  /** Says what to do next. */
  message: string
  icon?: LucideIcon
  /** Replaces the icon. */
  artwork?: ReactNode
  action?: { label: string; icon?: LucideIcon; onPress: () => void }
}

type ListStateProps = { status: 'loading'; message?: string } | MessageStateProps

/** The loading, empty or error state of a list. */
export function ListState(props: ListStateProps): ReactElement {
  const { colors } = useTheme()
  if (props.status === 'loading') {
    return (
      <View style={styles.container}>
        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
        <Text color="textSecondary" style={styles.text}>
          {props.message ?? commonText.loading}
        </Text>
      </View>
    )
  }
  const { status, title, message, icon = CircleAlert, artwork, action } = props
  return (
    <View style={styles.container}>
      <View style={styles.artwork}>
        {artwork ?? <IconTile icon={icon} color={status === 'error' ? 'error' : 'accent'} size={60} />}
      </View>
      <Text
        role="heading"
        variant={artwork === undefined ? 'title' : 'headline'}
        maxFontScale={1.3}
        style={styles.text}
      >
        {title}
      </Text>
      <Text color="textSecondary" style={styles.text}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 20 },
  artwork: { marginBottom: 14 },
  text: { maxWidth: 310, textAlign: 'center' },
  action: { minWidth: 144, marginTop: 14 },
})
