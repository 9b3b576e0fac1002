import { useCallback, useSyncExternalStore } from 'react'

import { useScreenHost } from '@/components/screenHost'
import { useApp } from '@/core/appContext'
import type { ProjectsState } from '@/store/projectsStore'

/** Follows the projects store only while the screen is visible, so that an edit in the arranger does not render the list. */
export function useProjectsSnapshot(): ProjectsState {
  const store = useApp().stores.projects
  const { isVisible } = useScreenHost()
  const subscribe = useCallback(
    (listener: () => void) => (isVisible ? store.subscribe(listener) : (): void => undefined),
    [store, isVisible],
  )
  return useSyncExternalStore(subscribe, store.getState)
}
