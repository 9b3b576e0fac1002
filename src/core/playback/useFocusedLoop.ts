import { useEffect } from 'react'

import type { FocusedLoop } from '@/store/playbackStore'

import { useApp } from '../appContext'
import { startFocusedLoop, stopFocusedLoop } from './focusedLoop'
import { useIsRecording } from './useIsRecording'

/** Plays `loop` while it is non-null and the component is mounted, except during a take. */
export function useFocusedLoop(loop: FocusedLoop | null): void {
  const app = useApp()
  const isRecording = useIsRecording()
  const isActive = loop !== null && !isRecording
  const { startBeat = 0, endBeat = 0, soloTrackId = null } = loop ?? {}

  useEffect(() => {
    if (isActive) void startFocusedLoop(app, { startBeat, endBeat, soloTrackId })
  }, [app, isActive, startBeat, endBeat, soloTrackId])

  useEffect(() => (isActive ? () => stopFocusedLoop(app) : undefined), [app, isActive])
}
