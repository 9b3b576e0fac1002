import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'

import { IconTile } from '@/components/IconTile'
import { ListRow } from '@/components/ListRow'
import { SongCover } from '@/components/SongCover'
import { useApp, useStoreState } from '@/core/appContext'
import { addSampleToSong, createSongFromSample } from '@/core/library/addToSong'
import { type Project, sortNewestFirst } from '@/domain/project'
import type { Sample } from '@/domain/sample'
import { libraryText } from '@/lang/library'

import { PickerSheet } from '../shared/SampleBrowser/PickerSheet'
import { useSongSummary } from '../shared/useSongSummary'

const COVER_SIZE = 42

function SongOption({ project, onPress }: { project: Project; onPress: () => void }): ReactElement {
  const { cover, detailsText } = useSongSummary(project)
  const leading = <SongCover cover={cover} size={COVER_SIZE} />
  return (
    <ListRow title={project.name} label={project.name} subtitle={detailsText} leading={leading} onPress={onPress} />
  )
}

export function SongPickerSheet({ sample, onClose }: { sample: Sample; onClose: () => void }): ReactElement {
  const app = useApp()
  const projects = useStoreState('projects', (state) => state.projects)

  function chooseSong(project: Project | null): void {
    onClose()
    if (project === null) createSongFromSample(app, sample)
    else addSampleToSong(app, sample, project)
  }

  const rows = [
    <ListRow
      key="newSong"
      title={libraryText.newSong}
      leading={<IconTile icon={Plus} size={COVER_SIZE} />}
      onPress={() => chooseSong(null)}
    />,
    ...sortNewestFirst(Object.values(projects)).map((project) => (
      <SongOption key={project.id} project={project} onPress={() => chooseSong(project)} />
    )),
  ]
  return (
    <PickerSheet
      title={libraryText.songPickerTitle}
      subtitle={libraryText.getSongPickerSubtitle(sample.name)}
      rows={rows}
      onClose={onClose}
    />
  )
}
