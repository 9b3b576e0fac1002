import { useMemo, useState } from 'react'

import { useApp, useStoreState } from '@/core/appContext'
import { auditionProject, stopAudition } from '@/core/playback/audition'
import { createStyleDraft } from '@/core/styles/styles'
import { type Project, STYLE_IDS, type StyleId } from '@/domain/project'

import { useStopAuditionOnHide } from '../../shared/useStopAuditionOnHide'

type Drafts = Partial<Record<StyleId, Project>>

export interface StyleChoice {
  /** The beat that each style would create. Empty until the library is loaded. */
  drafts: Drafts
  /** Null for a blank project. */
  selectedStyleId: StyleId | null
  isPlaying: boolean
  /** Plays the style's draft, or stops it if it is already playing. */
  selectStyle: (styleId: StyleId | null) => void
  shuffleDraft: () => void
}

export function useStyleChoice(): StyleChoice {
  const app = useApp()
  const isLibraryReady = useStoreState('library', (state) => state.status === 'ready')
  const auditionId = useStoreState('playback', (state) => state.auditionId)
  const [selectedStyleId, setSelectedStyleId] = useState<StyleId | null>(null)
  const [shuffledDrafts, setShuffledDrafts] = useState<Drafts>({})
  const initialDrafts = useMemo<Drafts>(
    () => (isLibraryReady ? Object.fromEntries(STYLE_IDS.map((id) => [id, createStyleDraft(app, id)])) : {}),
    [app, isLibraryReady],
  )
  const drafts = { ...initialDrafts, ...shuffledDrafts }

  useStopAuditionOnHide()

  function selectStyle(styleId: StyleId | null): void {
    setSelectedStyleId(styleId)
    const draft = styleId === null ? undefined : drafts[styleId]
    if (draft === undefined || draft.id === auditionId) stopAudition(app)
    else void auditionProject(app, draft)
  }

  function shuffleDraft(): void {
    if (selectedStyleId === null) return
    const draft = createStyleDraft(app, selectedStyleId)
    setShuffledDrafts({ ...shuffledDrafts, [selectedStyleId]: draft })
    void auditionProject(app, draft)
  }

  return { drafts, selectedStyleId, isPlaying: auditionId !== null, selectStyle, shuffleDraft }
}
