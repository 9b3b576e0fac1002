import Plus from 'lucide-react-native/icons/plus'
import { type ReactElement, useMemo, useState } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native'

import { Button } from '@/components/Button'
import { ListState } from '@/components/ListState'
import { Screen } from '@/components/Screen'
import { StepRecord } from '@/components/StepRecord'
import { LOGO_RINGS } from '@/components/stepRecordGeometry'
import { useApp } from '@/core/appContext'
import { restoreProjects } from '@/core/projects/projects'
import { sortNewestFirst } from '@/domain/project'
import { commonText } from '@/lang/common'
import { songsText } from '@/lang/songs'

import { SongList } from './SongList'
import { SongsHeader } from './SongsHeader'
import { SongsOverlay, type SongsOverlayState } from './SongsOverlay'
import { useProjectsSnapshot } from './useProjectsSnapshot'

const MAX_LOGO_SIZE = 180

export function SongsScreen(): ReactElement {
  const app = useApp()
  const { status, projects, unreadableProjects } = useProjectsSnapshot()
  const sortedProjects = useMemo(() => sortNewestFirst(Object.values(projects)), [projects])
  const [overlay, setOverlay] = useState<SongsOverlayState | null>(null)
  const logoSize = Math.min(MAX_LOGO_SIZE, useWindowDimensions().height / 4.5)
  const hasSongs = sortedProjects.length + unreadableProjects.length > 0
  const newProjectAction = {
    label: songsText.newProject,
    icon: Plus,
    onPress: (): void => setOverlay({ kind: 'newProject' }),
  }

  function renderContent(): ReactElement {
    if (status === 'loading') return <ListState status="loading" />
    if (status === 'failed') {
      return (
        <ListState
          status="error"
          title={songsText.loadFailedTitle}
          message={songsText.loadFailedMessage}
          action={{ label: commonText.retry, onPress: () => void restoreProjects(app) }}
        />
      )
    }
    if (!hasSongs) {
      return (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          <ListState
            status="empty"
            artwork={<StepRecord rings={LOGO_RINGS} size={logoSize} />}
            title={songsText.emptyTitle}
            message={songsText.emptyMessage}
            action={newProjectAction}
          />
        </ScrollView>
      )
    }
    return (
      <SongList
        projects={sortedProjects}
        unreadableProjects={unreadableProjects}
        onOpenOverlay={setOverlay}
        newProjectButton={<Button {...newProjectAction} style={styles.newProjectButton} />}
      />
    )
  }

  return (
    <Screen overlay={overlay && <SongsOverlay overlay={overlay} onChange={setOverlay} />}>
      <SongsHeader hasSongs={hasSongs} />
      {renderContent()}
    </Screen>
  )
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1, paddingBottom: 48 },
  newProjectButton: { flex: 1 },
})
