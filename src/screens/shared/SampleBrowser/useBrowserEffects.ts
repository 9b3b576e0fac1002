import { useEffect } from 'react'

import { useScreenHost } from '@/components/screenHost'
import { useApp, useStoreState } from '@/core/appContext'
import { refreshPackIndex } from '@/core/packs/packIndex'
import { stopAudition } from '@/core/playback/audition'

/** Refreshes the list of packs when the browser opens or reconnects, and ends the audition when it leaves the view. */
export function useBrowserEffects(): void {
  const app = useApp()
  const { isVisible } = useScreenHost()
  const isOnline = useStoreState('network', (state) => state.isOnline)

  useEffect(() => {
    if (isOnline) void refreshPackIndex(app)
  }, [app, isOnline])

  useEffect(() => {
    if (isVisible) return () => stopAudition(app)
  }, [app, isVisible])
}
