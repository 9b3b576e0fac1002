import { type ReactElement, useLayoutEffect } from 'react'

import { ListState } from '@/components/ListState'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { useApp, useStoreState } from '@/core/appContext'
import { closeProject, openProject } from '@/core/editor/editor'
import { arrangerText } from '@/lang/arranger'
import { commonText } from '@/lang/common'
import type { RouteParams } from '@/services/navigator'

import { Workspace } from './Workspace'

export function ArrangerScreen({ projectId }: RouteParams['arranger']): ReactElement {
  const app = useApp()
  const project = useStoreState('projects', (state) => state.projects[projectId])

  useLayoutEffect(() => {
    openProject(app, projectId)
    return () => closeProject(app)
  }, [app, projectId])

  if (project !== undefined) return <Workspace project={project} />
  return (
    <Screen>
      <ScreenHeader title={commonText.appName} helpTopicId="songs" />
      <ListState status="error" title={arrangerText.notFoundTitle} message={arrangerText.notFoundMessage} />
    </Screen>
  )
}
