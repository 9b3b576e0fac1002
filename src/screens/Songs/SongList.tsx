import { FlashList } from '@shopify/flash-list'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import { Dock, useDockClearance } from '@/components/Dock'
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

/** In a shorter window the hero card and the dock would leave no room for a row. */
const MIN_ONE_COLUMN_HEIGHT = 480

interface SongListProps {
  /** Newest first. */
  projects: readonly Project[]
  unreadableProjects: readonly UnreadableDocument[]
  newProjectButton: ReactElement
  onOpenOverlay: (overlay: SongsOverlayState) => void
}

export function SongList({
  projects,
  unreadableProjects,
  newProjectButton,
  onOpenOverlay,
}: SongListProps): ReactElement {
  const { navigator } = useApp().services
  const { paddingHorizontal, paddingBottom } = useContentStyle()
  const dockClearance = useDockClearance()
  const { width, height } = useWindowDimensions()
  const hasColumns = width > height && height < MIN_ONE_COLUMN_HEIGHT
  const [latestProject] = projects

  function openArranger(project: Project): void {
    navigator.pushScreen('arranger', { projectId: project.id })
  }

  const heroCard = latestProject && (
    <HeroCard key={latestProject.id} project={latestProject} onOpen={() => openArranger(latestProject)} />
  )
  const list = (
    <FlashList
      data={projects}
      keyExtractor={(project) => project.id}
      contentContainerStyle={
        hasColumns
          ? { paddingRight: paddingHorizontal, paddingBottom }
          : { paddingHorizontal, paddingBottom: dockClearance }
      }
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <>
          {!hasColumns && heroCard}
          <View style={[styles.heading, hasColumns && styles.columnHeading]}>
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

  return hasColumns ? (
    <View style={[styles.columns, { paddingLeft: paddingHorizontal }]}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.heroContent, { paddingBottom }]}
        style={styles.heroColumn}
      >
        {heroCard}
        <View style={styles.buttonRow}>{newProjectButton}</View>
      </ScrollView>
      <View style={styles.listColumn}>{list}</View>
    </View>
  ) : (
    <>
      {list}
      <Dock>{newProjectButton}</Dock>
    </>
  )
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: 20 },
  heroColumn: { flexGrow: 0, width: '44%' },
  heroContent: { gap: 12 },
  buttonRow: { flexDirection: 'row' },
  listColumn: { flex: 1 },
  columnHeading: { paddingTop: 0 },
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingHorizontal: 4,
    paddingTop: 20,
    paddingBottom: 6,
  },
})
