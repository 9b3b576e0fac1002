import { FlashList } from '@shopify/flash-list'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { useDockClearance } from '@/components/Dock'
import { Text } from '@/components/Text'
import { UnreadableRow } from '@/components/UnreadableRow'
import { useContentStyle } from '@/components/useContentStyle'
import { useApp } from '@/core/appContext'
import type { Project } from '@/domain/project'
import { formatCount } from '@/lang/format'
import { songsText } from '@/lang/songs'
import type { UnreadableDocument } from '@/services/documents'

import { HeroCard } from './HeroCard'
import { ROW_COVER_SIZE, SongRow } from './SongRow'
import type { SongsOverlayState } from './SongsOverlay'

interface SongListProps {
  /** Newest first. */
  projects: readonly Project[]
  unreadableProjects: readonly UnreadableDocument[]
  onOpenOverlay: (overlay: SongsOverlayState) => void
}

export function SongList({ projects, unreadableProjects, onOpenOverlay }: SongListProps): ReactElement {
  const { navigator } = useApp().services
  const contentStyle = { ...useContentStyle(), paddingBottom: useDockClearance() }
  const [latestProject] = projects

  function openArranger(project: Project): void {
    navigator.pushScreen('arranger', { projectId: project.id })
  }

  return (
    <FlashList
      data={projects}
      keyExtractor={(project) => project.id}
      contentContainerStyle={contentStyle}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <>
          {latestProject && (
            <HeroCard key={latestProject.id} project={latestProject} onOpen={() => openArranger(latestProject)} />
          )}
          <View style={styles.heading}>
            <Text role="heading" variant="title">
              {songsText.recent}
            </Text>
            <Text variant="secondary" color="textSecondary">
              {formatCount(projects.length + unreadableProjects.length, 'song')}
            </Text>
          </View>
        </>
      }
      renderItem={({ item: project }) => (
        <SongRow
          project={project}
          onOpen={() => openArranger(project)}
          onOpenMenu={() => onOpenOverlay({ kind: 'menu', project })}
        />
      )}
      ListFooterComponent={
        <>
          {unreadableProjects.map((document) => (
            <UnreadableRow
              key={document.key}
              name={document.name ?? songsText.unreadableName}
              reason={document.reason}
              tileSize={ROW_COVER_SIZE}
              onDelete={() => onOpenOverlay({ kind: 'deleteUnreadable', document })}
            />
          ))}
        </>
      }
    />
  )
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingHorizontal: 4,
    paddingTop: 20,
    paddingBottom: 6,
  },
})
