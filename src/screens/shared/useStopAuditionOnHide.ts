import { useEffect } from 'react'

import { useScreenHost } from '@/components/screenHost'
import { useApp } from '@/core/appContext'
import { stopAudition } from '@/core/playback/audition'

/** Stops the audition when the component unmounts or another screen covers it. */
export function useStopAuditionOnHide(): void {
  const app = useApp()
  const { isVisible } = useScreenHost()
  useEffect(() => {
    if (isVisible) return () => stopAudition(app)
  }, [app, isVisible])
}
