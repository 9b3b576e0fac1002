import CloudOff from 'lucide-react-native/icons/cloud-off'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { type ReactElement, useEffect, useState } from 'react'

import { IconButton } from '@/components/IconButton'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { useBackHandler } from '@/components/useBackHandler'
import { useApp, useStoreState } from '@/core/appContext'
import { setImportScreenOpen } from '@/core/imports/importQueue'
import type { Sample } from '@/domain/sample'
import { importText } from '@/lang/importing'
import type { CloudFiles } from '@/services/accounts/cloudFiles'

import { SampleDetailsSheet } from '../shared/SampleDetails/SampleDetailsSheet'
import { CenteredState } from './CenteredState'
import { ConnectPrompt } from './ConnectPrompt'
import { FilePicker } from './FilePicker'
import { ImportTaskList } from './ImportTaskList'
import { useFileSelection } from './useFileSelection'
import { useFolderBrowser } from './useFolderBrowser'

function AvailableImportScreen({ cloudFiles }: { cloudFiles: CloudFiles }): ReactElement {
  const app = useApp()
  const connection = useStoreState('connections', (state) => state.cloudFiles)
  const isOnline = useStoreState('network', (state) => state.isOnline)
  const hasTasks = useStoreState('imports', (state) => state.tasks.length > 0)
  const isConnected = connection.status === 'connected'
  const browser = useFolderBrowser(cloudFiles, isOnline && isConnected)
  const selection = useFileSelection()
  const [editedSample, setEditedSample] = useState<Sample | null>(null)

  const isBrowsing = isOnline && isConnected && !hasTasks
  const isInSubfolder = isBrowsing && browser.parents.length > 0
  const leaveSubfolder = (): void => browser.openParent(browser.parents.length - 1)
  useBackHandler(leaveSubfolder, isInSubfolder)

  useEffect(() => {
    setImportScreenOpen(app, true)
    return () => setImportScreenOpen(app, false)
  }, [app])

  function renderContent(): ReactElement {
    if (hasTasks) return <ImportTaskList onEditSample={setEditedSample} />
    if (!isOnline) {
      return (
        <CenteredState
          status="empty"
          icon={WifiOff}
          title={importText.offlineTitle}
          message={importText.offlineMessage}
        />
      )
    }
    if (!isConnected) return <ConnectPrompt serviceName={cloudFiles.serviceName} />
    return <FilePicker browser={browser} selection={selection} />
  }

  return (
    <Screen
      overlay={editedSample && <SampleDetailsSheet sample={editedSample} onClose={() => setEditedSample(null)} />}
    >
      <ScreenHeader
        title={importText.title}
        subtitle={importText.getSource(cloudFiles.serviceName)}
        helpTopicId="importing"
        actions={isBrowsing && <IconButton label={importText.refresh} icon={RotateCw} onPress={browser.reloadFolder} />}
        onBack={isInSubfolder ? leaveSubfolder : undefined}
      />
      {renderContent()}
    </Screen>
  )
}

export function CloudImportScreen(): ReactElement {
  const { cloudFiles } = useApp().services
  if (cloudFiles) return <AvailableImportScreen cloudFiles={cloudFiles} />
  return (
    <Screen>
      <ScreenHeader title={importText.title} helpTopicId="importing" />
      <CenteredState
        status="empty"
        icon={CloudOff}
        title={importText.unavailableTitle}
        message={importText.unavailableMessage}
      />
    </Screen>
  )
}
