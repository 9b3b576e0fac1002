import FileMusic from 'lucide-react-native/icons/file-music'
import { type ReactElement, useMemo, useState } from 'react'

import { IconTile } from '@/components/IconTile'
import { ListRow } from '@/components/ListRow'
import { ListState } from '@/components/ListState'
import { RowGroup } from '@/components/RowGroup'
import { SectionLabel } from '@/components/SectionLabel'
import { UnreadableRow } from '@/components/UnreadableRow'
import { useApp, useStoreState } from '@/core/appContext'
import { restoreExports } from '@/core/exports/exportRecords'
import { type ExportRecord, selectExports } from '@/domain/exports/exportRecord'
import { commonText } from '@/lang/common'
import { exportsText } from '@/lang/exports'
import { getExportIdFromKey } from '@/services/exportRepository'

import type { OpenExportOverlay } from './ExportOverlay'
import { ExportRow } from './ExportRow'

interface ExportRowsProps {
  records: readonly ExportRecord[]
  onOpenOverlay: OpenExportOverlay
}

/** One row is expanded at a time, at first the newest. */
function ExportRows({ records, onOpenOverlay }: ExportRowsProps): ReactElement {
  const unreadableExports = useStoreState('exports', (state) => state.unreadableExports)
  const [expandedId, setExpandedId] = useState(records[0]?.id)
  return (
    <RowGroup>
      {records.map((record) => (
        <ExportRow
          key={record.id}
          record={record}
          isExpanded={record.id === expandedId}
          onToggle={() => setExpandedId(record.id === expandedId ? undefined : record.id)}
          onOpenOverlay={onOpenOverlay}
        />
      ))}
      {unreadableExports.map(({ key, name, reason }) => {
        const title = name ?? exportsText.unreadableName
        return (
          <UnreadableRow
            key={key}
            name={title}
            reason={reason}
            onDelete={() => onOpenOverlay({ kind: 'delete', exportId: getExportIdFromKey(key), title })}
          />
        )
      })}
    </RowGroup>
  )
}

interface ExportListProps {
  /** Undefined lists the exports of all projects. */
  projectId: string | undefined
  onOpenOverlay: OpenExportOverlay
}

export function ExportList({ projectId, onOpenOverlay }: ExportListProps): ReactElement {
  const app = useApp()
  const status = useStoreState('exports', (state) => state.status)
  const recordsById = useStoreState('exports', (state) => state.records)
  const unreadableCount = useStoreState('exports', (state) => state.unreadableExports.length)
  const records = useMemo(() => selectExports(Object.values(recordsById), projectId), [recordsById, projectId])
  const isEmpty = records.length + unreadableCount === 0

  if (status === 'loading') return <ListState status="loading" />
  if (status === 'failed') {
    const action = { label: commonText.retry, onPress: () => void restoreExports(app) }
    return (
      <ListState
        status="error"
        title={exportsText.loadFailedTitle}
        message={exportsText.loadFailedMessage}
        action={action}
      />
    )
  }
  if (isEmpty && projectId === undefined) {
    return (
      <ListState status="empty" icon={FileMusic} title={exportsText.emptyTitle} message={exportsText.emptyMessage} />
    )
  }
  return (
    <>
      {projectId !== undefined && <SectionLabel>{exportsText.pastExports}</SectionLabel>}
      {isEmpty ? (
        <RowGroup>
          <ListRow
            title={exportsText.emptyTitle}
            subtitle={exportsText.emptySongMessage}
            leading={<IconTile icon={FileMusic} color="textSecondary" />}
          />
        </RowGroup>
      ) : (
        // The key resets the expanded row when a newer export arrives.
        <ExportRows key={records[0]?.id} records={records} onOpenOverlay={onOpenOverlay} />
      )}
    </>
  )
}
