import Trash2 from 'lucide-react-native/icons/trash-2'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'

import { IconButton } from '@/components/IconButton'
import { IconTile } from '@/components/IconTile'
import { ListRow } from '@/components/ListRow'
import { songsText } from '@/lang/songs'
import type { UnreadableDocument } from '@/services/documents'

import { ROW_COVER_SIZE } from './SongRow'

interface UnreadableSongRowProps {
  document: UnreadableDocument
  onDelete: () => void
}

export function UnreadableSongRow({ document, onDelete }: UnreadableSongRowProps): ReactElement {
  const name = document.name ?? songsText.unreadableName
  return (
    <ListRow
      title={name}
      subtitle={songsText.unreadableReasons[document.reason]}
      subtitleColor="error"
      leading={<IconTile icon={TriangleAlert} color="error" size={ROW_COVER_SIZE} />}
      trailing={
        <IconButton
          label={songsText.getDeleteLabel(name)}
          icon={Trash2}
          tone="plain"
          iconColor="textSecondary"
          onPress={onDelete}
        />
      }
    />
  )
}
