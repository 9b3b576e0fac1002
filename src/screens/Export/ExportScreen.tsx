import { type ReactElement, useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { useContentStyle } from '@/components/useContentStyle'
import { useStoreState } from '@/core/appContext'
import { exportsText } from '@/lang/exports'
import type { RouteParams } from '@/services/navigator'

import { useStopAuditionOnHide } from '../shared/useStopAuditionOnHide'
import { ExportCard } from './ExportCard'
import { ExportList } from './ExportList'
import { ExportOverlay, type ExportOverlayState } from './ExportOverlay'

export function ExportScreen({ projectId }: RouteParams['export']): ReactElement {
  const contentStyle = useContentStyle()
  const project = useStoreState('projects', (state) =>
    projectId === undefined ? undefined : state.projects[projectId],
  )
  const [overlay, setOverlay] = useState<ExportOverlayState | null>(null)

  useStopAuditionOnHide()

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
