import type { Project } from '@/domain/project'

import { useStoreState } from '../appContext'

export function useOpenProject(): Project | undefined {
  const projectId = useStoreState('editor', (state) => state.projectId)
  return useStoreState('projects', (state) => (projectId === null ? undefined : state.projects[projectId]))
}
