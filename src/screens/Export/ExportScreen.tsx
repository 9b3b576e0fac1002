import { type ReactElement, useEffect, useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { useScreenHost } from '@/components/screenHost'
import { useContentStyle } from '@/components/useContentStyle'
import { useApp, useStoreState } from '@/core/appContext'
import { stopAudition } from '@/core/playback/audition'
import { exportsText } from '@/lang/exports'
import type { RouteParams } from '@/services/navigator'

import { ExportCard } from './ExportCard'
import { ExportList } from './ExportList'
import { ExportOverlay, type ExportOverlayState } from './ExportOverlay'

export function ExportScreen({ projectId }: RouteParams['export']): ReactElement {
  const app = useApp()
  const { isVisible } = useScreenHost()
  const contentStyle = useContentStyle()
  const project = useStoreState('projects', (state) =>
    projectId === undefined ? undefined : state.projects[projectId],
  )
  const [overlay, setOverlay] = useState<ExportOverlayState | null>(null)

  useEffect(() => {
    if (isVisible) return () => stopAudition(app)
  }, [app, isVisible])

  return (
    <Screen overlay={overlay && <ExportOverlay overlay={overlay} onClose={() => setOverlay(null)} />}>
      <ScreenHeader
        title={project ? exportsText.title : exportsText.allTitle}
        helpTopicId={project ? 'exporting' : 'sharing'}
      />
      <ScrollView contentContainerStyle={[styles.content, contentStyle]}>
        {project && <ExportCard project={project} onOpenOverlay={setOverlay} />}
        <ExportList projectId={project?.id} onOpenOverlay={setOverlay} />
      </ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: 12, paddingTop: 6 } })
