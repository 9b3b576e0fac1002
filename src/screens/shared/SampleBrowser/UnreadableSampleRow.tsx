import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'

import { Button } from '@/components/Button'
import { IconTile } from '@/components/IconTile'
import { ListRow } from '@/components/ListRow'
import { commonText } from '@/lang/common'
import { libraryText } from '@/lang/library'
import type { UnreadableDocument } from '@/services/documents'

export function UnreadableSampleRow({
  document,
  onDelete,
}: {
  document: UnreadableDocument
  onDelete: () => void
}): ReactElement {
  const name = document.name ?? libraryText.unreadableName
  return (
    <ListRow
      title={name}
      subtitle={libraryText.unreadableReasons[document.reason]}
      subtitleColor="error"
      leading={<IconTile icon={TriangleAlert} color="error" size={40} />}
      trailing={
        <Button
          label={commonText.delete}
          aria-label={libraryText.getDeleteLabel(name)}
          size="small"
          tone="destructive"
          onPress={onDelete}
        />
      }
    />
  )
}
