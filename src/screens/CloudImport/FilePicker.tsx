import Download from 'lucide-react-native/icons/download'
import FolderOpen from 'lucide-react-native/icons/folder-open'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/Button'
import { Dock } from '@/components/Dock'
import { IconButton } from '@/components/IconButton'
import { useApp } from '@/core/appContext'
import { importFiles } from '@/core/imports/importQueue'
import { commonText } from '@/lang/common'
import { importText } from '@/lang/importing'

import { Breadcrumbs } from './Breadcrumbs'
import { CenteredState } from './CenteredState'
import { EntryList } from './EntryList'
import type { FileSelection } from './useFileSelection'
import type { FolderBrowser } from './useFolderBrowser'

interface FilePickerProps {
  browser: FolderBrowser
  selection: FileSelection
}

function FolderContent({ browser, selection }: FilePickerProps): ReactElement {
  const { listing } = browser.folder
  if (listing.status === 'loading') return <CenteredState status="loading" />
  if (listing.status === 'failed') {
    const action = { label: commonText.retry, onPress: browser.reloadFolder }
    return <CenteredState status="error" title={importText.listFailedTitle} message={listing.message} action={action} />
  }
  if (listing.entries.length === 0) {
    return (
      <CenteredState status="empty" icon={FolderOpen} title={importText.emptyTitle} message={importText.emptyMessage} />
    )
  }
  return <EntryList entries={listing.entries} selection={selection} onOpenFolder={browser.openSubfolder} />
}

export function FilePicker({ browser, selection }: FilePickerProps): ReactElement {
  const app = useApp()
  const { files } = selection
  const clearSelection = (): void => selection.setSelected(files, false)

  function importSelection(): void {
    void importFiles(app, files)
    clearSelection()
  }

  return (
    <>
      {browser.parents.length > 0 && <Breadcrumbs browser={browser} />}
      <FolderContent key={browser.folder.id} browser={browser} selection={selection} />
      {files.length > 0 && (
        <Dock>
          <IconButton
            label={importText.clearSelection}
            icon={X}
            tone="neutral"
            diameter={52}
            onPress={clearSelection}
          />
          <Button
            label={importText.getImportLabel(files.length)}
            icon={Download}
            onPress={importSelection}
            style={styles.importButton}
          />
        </Dock>
      )}
    </>
  )
}

const styles = StyleSheet.create({ importButton: { flex: 1, marginLeft: 8 } })
