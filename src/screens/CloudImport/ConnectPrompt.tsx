import CloudAlert from 'lucide-react-native/icons/cloud-alert'
import CloudDownload from 'lucide-react-native/icons/cloud-download'
import type { ReactElement } from 'react'

import { useApp, useStoreState } from '@/core/appContext'
import { connectAccount } from '@/core/connections/connections'
import { accountsText } from '@/lang/accounts'
import { importText } from '@/lang/importing'

import { CenteredState } from './CenteredState'

export function ConnectPrompt({ serviceName }: { serviceName: string }): ReactElement {
  const app = useApp()
  const status = useStoreState('connections', (state) => state.cloudFiles.status)
  const onPress = (): void => void connectAccount(app, 'cloudFiles')

  if (status === 'loading' || status === 'connecting') {
    return <CenteredState status="loading" message={accountsText.statuses[status]} />
  }
  if (status === 'expired') {
    return (
      <CenteredState
        status="error"
        icon={CloudAlert}
        title={importText.expiredTitle}
        message={accountsText.failures.reconnectRequired(serviceName)}
        action={{ label: accountsText.getActionLabel(accountsText.reconnect, serviceName), onPress }}
      />
    )
  }
  return (
    <CenteredState
      status="empty"
      icon={CloudDownload}
      title={importText.connectTitle}
      message={importText.getConnectMessage(serviceName)}
      action={{ label: accountsText.getActionLabel(accountsText.connect, serviceName), onPress }}
    />
  )
}
