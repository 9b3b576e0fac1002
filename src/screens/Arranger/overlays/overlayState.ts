import { createContext, use } from 'react'

import type { BarRange } from '@/domain/project'
import type { ClipAddress } from '@/domain/projectTree'

export type OverlayState =
  | { kind: 'tempo' | 'key' | 'grid' | 'metronome' | 'mixer' | 'projectMenu' }
  | { kind: 'arrangeSong'; loopBars: BarRange }
  | { kind: 'sampleBrowser'; trackId: string | null }
  | { kind: 'trackMenu' | 'renameTrack' | 'pitch' | 'effects' | 'swapSample'; trackId: string }
  | { kind: 'clipMenu' | 'clipSound'; address: ClipAddress }
  | { kind: 'section'; sectionId: string }
  | { kind: 'pack'; packId: string }

type SetOverlay = (overlay: OverlayState | null) => void

export const SetOverlayContext = createContext<SetOverlay | null>(null)

export function useSetOverlay(): SetOverlay {
  const setOverlay = use(SetOverlayContext)
  if (setOverlay === null) throw new Error('useSetOverlay requires a SetOverlayContext provider')
  return setOverlay
}
