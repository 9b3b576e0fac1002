import { useEffect } from 'react'

import { useApp, useStoreState } from '@/core/appContext'
import { refreshPackIndex } from '@/core/packs/packIndex'

import { useStopAuditionOnHide } from '../useStopAuditionOnHide'

/** Refreshes the list of packs when the browser opens or reconnects, and ends the audition when it leaves the view. */
export function useBrowserEffects(): void {
  const app = useApp()
  const isOnline = useStoreState('network', (state) => state.isOnline)

  useEffect(() => {
    if (isOnline) void refreshPackIndex(app)
  }, [app, isOnline])

  useStopAuditionOnHide()
}
