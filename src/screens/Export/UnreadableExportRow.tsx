import Trash from 'lucide-react-native/icons/trash'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'

import { IconButton } from '@/components/IconButton'
import { IconTile } from '@/components/IconTile'
import { ListRow } from '@/components/ListRow'
import { exportsText } from '@/lang/exports'
import type { UnreadableDocument } from '@/services/documents'
import { getExportIdFromKey } from '@/services/exportRepository'

import type { OpenExportOverlay } from './ExportOverlay'

interface UnreadableExportRowProps {
  document: UnreadableDocument
  onOpenOverlay: OpenExportOverlay
}

export function UnreadableExportRow({ document, onOpenOverlay }: UnreadableExportRowProps): ReactElement {
  const title = document.name ?? exportsText.unreadableName
  return (
    <ListRow
      title={title}
      subtitle={exportsText.unreadableReasons[document.reason]}
      subtitleColor="error"
      leading={<IconTile icon={TriangleAlert} color="error" />}
      trailing={
        <IconButton
          label={exportsText.getDeleteLabel(title)}
          icon={Trash}
          tone="plain"
          iconColor="textSecondary"
          onPress={() => onOpenOverlay({ kind: 'delete', exportId: getExportIdFromKey(document.key), title })}
        />
      }
    />
  )
}
