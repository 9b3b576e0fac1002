import ExternalLink from 'lucide-react-native/icons/external-link'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { type ReactElement, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { ListState } from '@/components/ListState'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { Text } from '@/components/Text'
import { useContentStyle } from '@/components/useContentStyle'
import { useApp } from '@/core/appContext'
import { reportFailure } from '@/core/toast'
import { accountsText } from '@/lang/accounts'
import { commonText } from '@/lang/common'
import type { SignInParams } from '@/services/accounts/accountServices'
import { createThemedStyles } from '@/theme/theme'

import { useSignInRedirect } from './useSignInRedirect'

export function SignInScreen(params: SignInParams): ReactElement {
  const { serviceName, authorizationUrl } = params
  const app = useApp()
  const { SignInView, links } = app.services
  const styles = useStyles()
  const contentStyle = useContentStyle()
  const shouldLoadUrl = useSignInRedirect(params)
  const [pageStatus, setPageStatus] = useState<'loading' | 'ready' | 'failed'>('loading')

  function openInBrowser(): void {
    links.openUrl(authorizationUrl).catch((error: unknown) => reportFailure(app, error, accountsText.browserFailed))
  }

  return (
    <Screen>
      <ScreenHeader title={accountsText.signInTitle} subtitle={serviceName} helpTopicId="accounts" />
      <View style={[styles.content, contentStyle]}>
        <Card style={styles.page}>
          {pageStatus === 'failed' ? (
            <ScrollView contentContainerStyle={styles.failure}>
              <ListState
                status="error"
                icon={WifiOff}
                title={accountsText.pageFailedTitle}
                message={accountsText.failures.unreachable(serviceName)}
                action={{ label: commonText.retry, onPress: () => setPageStatus('loading') }}
              />
            </ScrollView>
          ) : (
            <SignInView
              url={authorizationUrl}
              shouldLoadUrl={shouldLoadUrl}
              onLoad={() => setPageStatus((status) => (status === 'loading' ? 'ready' : status))}
              onError={() => setPageStatus('failed')}
            />
          )}
          {pageStatus === 'loading' && (
            <View style={[StyleSheet.absoluteFill, styles.loading]}>
              <ListState status="loading" />
            </View>
          )}
        </Card>
        <View style={styles.footer}>
          <Text variant="secondary" color="textSecondary" maxFontScale={1.2} style={styles.fill}>
            {accountsText.browserHint}
          </Text>
          <Button
            label={accountsText.openInBrowser}
            icon={ExternalLink}
            tone="tonal"
            size="small"
            onPress={openInBrowser}
          />
        </View>
      </View>
    </Screen>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  content: { flex: 1, gap: 8, paddingTop: 4 },
  page: { flex: 1, padding: 0, overflow: 'hidden' },
  failure: { flexGrow: 1 },
  loading: { backgroundColor: colors.surface },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingLeft: 4 },
}))
