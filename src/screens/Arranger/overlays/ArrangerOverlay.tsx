import type { ReactNode } from 'react'

import { useStoreState } from '@/core/appContext'
import { findSection } from '@/domain/edits/sectionEdits'
import type { Project } from '@/domain/project'
import { findTrack } from '@/domain/projectTree'

import { EffectsSheet } from '../../Effects/EffectsSheet'
import { MixerSheet } from '../../Mixer/MixerSheet'
import { KeySheet } from '../../shared/KeySheet'
import { MetronomeSheet } from '../../shared/MetronomeSheet'
import { PackSheet } from '../../shared/Packs/PackSheet'
import { SwapSampleSheet } from '../../shared/SampleBrowser/SwapSampleSheet'
import { findClipDetails } from '../selection/clipDetails'
import { AddSampleSheet } from './AddSampleSheet'
import { ArrangeSongDialog } from './ArrangeSongDialog'
import { ClipMenu } from './ClipMenu'
import { ClipSoundSheet } from './ClipSoundSheet'
import { GridSheet } from './GridSheet'
import { type OverlayState, useSetOverlay } from './overlayState'
import { PitchSheet } from './PitchSheet'
import { ProjectMenu } from './ProjectMenu'
import { RenameTrackSheet } from './RenameTrackSheet'
import { SectionSheet } from './SectionSheet'
import { TempoSheet } from './TempoSheet'
import { TrackMenu } from './TrackMenu'

const TRACK_SHEETS = { trackMenu: TrackMenu, renameTrack: RenameTrackSheet, pitch: PitchSheet }
const CLIP_SHEETS = { clipMenu: ClipMenu, clipSound: ClipSoundSheet }

interface ArrangerOverlayProps {
  overlay: OverlayState
  project: Project
  lengthBars: number
}

export function ArrangerOverlay({ overlay, project, lengthBars }: ArrangerOverlayProps): ReactNode {
  const setOverlay = useSetOverlay()
  const samples = useStoreState('library', (state) => state.samples)

  function closeOverlay(): void {
    setOverlay(null)
  }

  switch (overlay.kind) {
    case 'tempo':
      return <TempoSheet project={project} lengthBars={lengthBars} onClose={closeOverlay} />
    case 'key':
      return <KeySheet onClose={closeOverlay} />
    case 'grid':
      return <GridSheet project={project} lengthBars={lengthBars} onClose={closeOverlay} />
    case 'metronome':
      return <MetronomeSheet onClose={closeOverlay} />
    case 'mixer':
      return <MixerSheet onClose={closeOverlay} />
    case 'projectMenu':
      return <ProjectMenu project={project} onClose={closeOverlay} />
    case 'arrangeSong':
      return <ArrangeSongDialog loopBars={overlay.loopBars} onClose={closeOverlay} />
    case 'sampleBrowser':
      return <AddSampleSheet project={project} trackId={overlay.trackId} onClose={closeOverlay} />
    case 'swapSample':
      return <SwapSampleSheet trackId={overlay.trackId} onClose={closeOverlay} />
    case 'effects':
      return <EffectsSheet trackId={overlay.trackId} onClose={closeOverlay} />
    case 'pack':
      return <PackSheet packId={overlay.packId} onClose={closeOverlay} />
    case 'trackMenu':
    case 'renameTrack':
    case 'pitch': {
      const TrackSheet = TRACK_SHEETS[overlay.kind]
      const track = findTrack(project, overlay.trackId)
      return track && <TrackSheet project={project} track={track} onClose={closeOverlay} />
    }
    case 'clipMenu':
    case 'clipSound': {
      const ClipSheet = CLIP_SHEETS[overlay.kind]
      const details = findClipDetails(project, overlay.address, samples)
      return details && <ClipSheet details={details} onClose={closeOverlay} />
    }
    case 'section': {
      const section = findSection(project, overlay.sectionId)
      return section && <SectionSheet project={project} section={section} onClose={closeOverlay} />
    }
  }
}
