import { type ReactElement, useState } from 'react'

import { Screen } from '@/components/Screen'
import { useStoreState } from '@/core/appContext'
import type { Project } from '@/domain/project'

import { ClipDock } from './dock/ClipDock'
import { ProjectDock } from './dock/ProjectDock'
import { LandscapeHeader } from './header/LandscapeHeader'
import { MissingPackBanner } from './header/MissingPackBanner'
import { PortraitHeader } from './header/PortraitHeader'
import { ArrangerOverlay } from './overlays/ArrangerOverlay'
import { type OverlayState, SetOverlayContext } from './overlays/overlayState'
import { useProjectSummary } from './projectSummary'
import { findClipDetails } from './selection/clipDetails'
import { Timeline } from './timeline/Timeline'
import { useViewportState, ViewportContext } from './viewport/viewport'

/** A short project opens with room for a four-bar loop and its loop handle. */
function getInitialVisibleBarCount(lengthBars: number): number {
  return lengthBars <= 4 ? 5 : 8
}

export function Workspace({ project }: { project: Project }): ReactElement {
  const samples = useStoreState('library', (state) => state.samples)
  const selection = useStoreState('editor', (state) => state.selection)
  const selectedClip = findClipDetails(project, selection, samples)
  const { lengthBars, undownloadedSample } = useProjectSummary(project, samples)
  const viewport = useViewportState(project.bpm, getInitialVisibleBarCount(lengthBars) * project.beatsPerBar)
  const [overlay, setOverlay] = useState<OverlayState | null>(null)
  const { isLandscape } = viewport.layout

  return (
    <ViewportContext value={viewport}>
      <SetOverlayContext value={setOverlay}>
        <Screen overlay={overlay && <ArrangerOverlay overlay={overlay} project={project} lengthBars={lengthBars} />}>
          {isLandscape ? (
            <LandscapeHeader project={project} selectedClip={selectedClip} />
          ) : (
            <PortraitHeader project={project} lengthBars={lengthBars} />
          )}
          {undownloadedSample && <MissingPackBanner sample={undownloadedSample} />}
          <Timeline project={project} lengthBars={lengthBars} selectedClip={selectedClip} />
          {!isLandscape && (selectedClip ? <ClipDock details={selectedClip} /> : <ProjectDock />)}
        </Screen>
      </SetOverlayContext>
    </ViewportContext>
  )
}
