import Cloud from 'lucide-react-native/icons/cloud'
import RadioTower from 'lucide-react-native/icons/radio-tower'
import type { ReactElement } from 'react'

import { Button } from '@/components/Button'
import { IconTile } from '@/components/IconTile'
import { ListRow } from '@/components/ListRow'
import { RowGroup } from '@/components/RowGroup'
import { SectionLabel } from '@/components/SectionLabel'
import { useApp, useStoreState } from '@/core/appContext'
import { connectAccount, disconnectAccount } from '@/core/connections/connections'
import { accountsText } from '@/lang/accounts'
import type { AccountKind } from '@/services/accounts/accountServices'

const ACCOUNT_ICONS = { cloudFiles: Cloud, audioShare: RadioTower }

function AccountRow({ kind }: { kind: AccountKind }): ReactElement {
  const app = useApp()
  const connection = useStoreState('connections', (state) => state[kind])
  const { status } = connection
  const serviceName = app.services[kind]?.serviceName ?? accountsText.genericNames[kind]
  const isConnected = status === 'connected'
  const connectLabel = status === 'expired' ? accountsText.reconnect : accountsText.connect
  const label = isConnected ? accountsText.disconnect : connectLabel

  return (
    <ListRow
      title={serviceName}
      subtitle={isConnected ? connection.accountLabel : accountsText.statuses[status]}
      subtitleColor={status === 'expired' ? 'error' : 'textSecondary'}
      leading={<IconTile icon={ACCOUNT_ICONS[kind]} />}
      trailing={
        status !== 'unavailable' && (
          <Button
            label={label}
            aria-label={accountsText.getActionLabel(label, serviceName)}
            size="small"
            tone={isConnected ? 'neutral' : 'primary'}
            isBusy={status === 'loading' || status === 'connecting'}
            onPress={() => void (isConnected ? disconnectAccount(app, kind) : connectAccount(app, kind))}
          />
        )
      }
    />
  )
}

export function AccountsSection(): ReactElement {
  return (
    <>
      <SectionLabel>{accountsText.title}</SectionLabel>
      <RowGroup>
        <AccountRow kind="cloudFiles" />
        <AccountRow kind="audioShare" />
      </RowGroup>
    </>
  )
}
