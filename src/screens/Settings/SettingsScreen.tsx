import { type ReactElement, useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { Dialog } from '@/components/Dialog'
import { ListState } from '@/components/ListState'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { SectionLabel } from '@/components/SectionLabel'
import { useContentStyle } from '@/components/useContentStyle'
import { useApp } from '@/core/appContext'
import { clearCache, measureStorageUsage, type StorageKind } from '@/core/settings/storageUsage'
import { commonText } from '@/lang/common'
import { settingsText } from '@/lang/settings'

import { useLoadedValue } from '../shared/useLoadedValue'
import { AboutSection } from './AboutSection'
import { AccountsSection } from './AccountsSection'
import { PreferencesSection } from './PreferencesSection'
import { StorageCard } from './StorageCard'

export function SettingsScreen(): ReactElement {
  const app = useApp()
  const { navigator } = app.services
  const contentStyle = useContentStyle()
  const usage = useLoadedValue(measureStorageUsage)
  const [isCacheDialogOpen, setIsCacheDialogOpen] = useState(false)

  const storageActions: Record<StorageKind, () => void> = {
    exports: () => navigator.pushScreen('export', {}),
    packs: () => navigator.pushScreen('library', { initialTab: 'bundled' }),
    samples: () => navigator.pushScreen('library', { initialTab: 'mine' }),
    cache: () => setIsCacheDialogOpen(true),
  }

  const cacheDialog = (
    <Dialog
      title={settingsText.clearCacheTitle}
      message={settingsText.clearCacheMessage}
      confirmLabel={settingsText.clearCache}
      onConfirm={() => void clearCache(app).then(usage.reloadValue)}
      onClose={() => setIsCacheDialogOpen(false)}
    />
  )

  return (
    <Screen overlay={isCacheDialogOpen && cacheDialog}>
      <ScreenHeader title={settingsText.title} helpTopicId="settings" />
      <ScrollView contentContainerStyle={[contentStyle, styles.content]}>
        <AccountsSection />
        <PreferencesSection />
        <SectionLabel>{settingsText.storage}</SectionLabel>
        {usage.status === 'loading' && <ListState status="loading" message={settingsText.measuring} />}
        {usage.status === 'failed' && (
          <ListState
            status="error"
            title={settingsText.measureFailedTitle}
            message={settingsText.measureFailedMessage}
            action={{ label: commonText.retry, onPress: usage.reloadValue }}
          />
        )}
        {usage.status === 'ready' && <StorageCard usage={usage.value} onManage={(kind) => storageActions[kind]()} />}
        <AboutSection />
      </ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({ content: { gap: 10 } })
