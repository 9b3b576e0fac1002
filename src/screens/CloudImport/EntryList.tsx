import { FlashList } from '@shopify/flash-list'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { useDockClearance } from '@/components/Dock'
import { Text } from '@/components/Text'
import { useContentStyle } from '@/components/useContentStyle'
import { isTooLargeToImport } from '@/domain/importRules'
import { joinDetails } from '@/lang/format'
import { importText } from '@/lang/importing'
import type { CloudEntry, CloudFolder } from '@/services/accounts/cloudFiles'
import { TOUCH_TARGET_SIZE } from '@/theme/metrics'

import { FileRow, FolderRow } from './EntryRows'
import type { FileSelection } from './useFileSelection'

interface ListHeaderProps {
  entries: readonly CloudEntry[]
  selection: FileSelection
}

function ListHeader({ entries, selection }: ListHeaderProps): ReactElement {
  const files = entries.filter((entry) => entry.kind === 'file')
  const folderCount = entries.length - files.length
  const importableFiles = files.filter((file) => !isTooLargeToImport(file.sizeBytes))
  const areAllSelected = importableFiles.every(selection.isSelected)
  return (
    <View style={styles.header}>
      <Text variant="overline" color="textSecondary" style={styles.counts}>
        {joinDetails(
          folderCount > 0 ? importText.getFolderCount(folderCount) : null,
          files.length > 0 ? importText.getFileCount(files.length) : null,
        )}
      </Text>
      {importableFiles.length > 1 && (
        <Button
          label={areAllSelected ? importText.deselectAll : importText.selectAll}
          tone="tonal"
          size="small"
          onPress={() => selection.setSelected(importableFiles, !areAllSelected)}
        />
      )}
    </View>
  )
}

interface EntryListProps extends ListHeaderProps {
  onOpenFolder: (folder: CloudFolder) => void
}

export function EntryList({ entries, selection, onOpenFolder }: EntryListProps): ReactElement {
  const contentStyle = { ...useContentStyle(), paddingBottom: useDockClearance() }

  function renderEntry({ item: entry }: { item: CloudEntry }): ReactElement {
    if (entry.kind === 'folder') return <FolderRow folder={entry} onOpen={() => onOpenFolder(entry)} />
    const isSelected = selection.isSelected(entry)
    return <FileRow file={entry} isSelected={isSelected} onToggle={() => selection.setSelected([entry], !isSelected)} />
  }

  return (
    <FlashList
      data={entries}
      extraData={selection}
      keyExtractor={(entry) => entry.id}
      getItemType={(entry) => entry.kind}
      contentContainerStyle={contentStyle}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<ListHeader entries={entries} selection={selection} />}
      renderItem={renderEntry}
    />
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: TOUCH_TARGET_SIZE },
  counts: { flex: 1 },
})
