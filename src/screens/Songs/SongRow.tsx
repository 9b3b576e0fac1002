import Ellipsis from 'lucide-react-native/icons/ellipsis'
import type { ReactElement } from 'react'

import { IconButton } from '@/components/IconButton'
import { ListRow } from '@/components/ListRow'
import { SongCover } from '@/components/SongCover'
import type { Project } from '@/domain/project'
import { commonText } from '@/lang/common'
import { formatPastTime, joinDetails } from '@/lang/format'

import { useSongSummary } from '../shared/useSongSummary'

export const ROW_COVER_SIZE = 56

interface SongRowProps {
  project: Project
  onOpen: () => void
  onOpenMenu: () => void
}

export function SongRow({ project, onOpen, onOpenMenu }: SongRowProps): ReactElement {
  const { cover, detailsText } = useSongSummary(project)
  return (
    <ListRow
      title={project.name}
      subtitle={joinDetails(detailsText, formatPastTime(project.updatedAt))}
      leading={<SongCover cover={cover} size={ROW_COVER_SIZE} />}
      trailing={
        <IconButton
          label={commonText.getMoreLabel(project.name)}
          icon={Ellipsis}
          tone="plain"
          iconColor="textSecondary"
          onPress={onOpenMenu}
        />
      }
      onPress={onOpen}
      onLongPress={onOpenMenu}
    />
  )
}
