import Trash2 from 'lucide-react-native/icons/trash-2'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'

import { commonText } from '@/lang/common'
import type { UnreadableDocument } from '@/services/documents'

import { IconButton } from './IconButton'
import { IconTile } from './IconTile'
import { ListRow } from './ListRow'

interface UnreadableRowProps {
  name: string
  reason: UnreadableDocument['reason']
  tileSize?: number
  onDelete: () => void
}

/** The row of a stored record that could not be loaded. */
export function UnreadableRow({ name, reason, tileSize, onDelete }: UnreadableRowProps): ReactElement {
  return (
    <ListRow
      title={name}
      subtitle={commonText.unreadableReasons[reason]}
      subtitleColor="error"
      leading={<IconTile icon={TriangleAlert} color="error" size={tileSize} />}
      trailing={
        <IconButton
          label={`${commonText.delete} ${name}`}
          icon={Trash2}
          tone="plain"
          iconColor="textSecondary"
          onPress={onDelete}
        />
      }
    />
  )
}
