import { type ReactElement, useState } from 'react'

import { Sheet } from '@/components/Sheet'
import { useApp } from '@/core/appContext'
import { editProject } from '@/core/editor/editor'
import { useOpenProject } from '@/core/editor/useOpenProject'
import { addEffect } from '@/domain/effects/chainEdits'
import { createEffectSlot } from '@/domain/effects/effectPresets'
import type { EffectType } from '@/domain/effects/effectSlot'
import type { Project } from '@/domain/project'
import { findTrack } from '@/domain/projectTree'
import type { Track } from '@/domain/track'
import { effectsText } from '@/lang/effects'

import { EffectPicker } from './EffectPicker'
import { EffectsContent } from './EffectsContent'
import { EffectsFooter } from './EffectsFooter'
import { SoloLoopStatus } from './SoloLoopStatus'
import { useSoloLoop } from './useSoloLoop'

interface TrackEffectsSheetProps {
  project: Project
  track: Track
  onClose: () => void
}

function TrackEffectsSheet({ project, track, onClose }: TrackEffectsSheetProps): ReactElement {
  const app = useApp()
  const [expandedId, setExpandedId] = useState(track.effects[0]?.id ?? null)
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const { passage, loopNextPassage } = useSoloLoop(project, track)

  function handlePick(type: EffectType): void {
    const slot = createEffectSlot(type)
    editProject(app, (current) => addEffect(current, track.id, slot))
    setExpandedId(slot.id)
    setIsPickerOpen(false)
  }

  return (
    <>
      <Sheet
        title={track.name}
        subtitle={<SoloLoopStatus passage={passage} />}
        helpTopicId="effects"
        layout="fill"
        isCovered={isPickerOpen}
        footer={<EffectsFooter track={track} onNextPassage={loopNextPassage} onAdd={() => setIsPickerOpen(true)} />}
        onClose={onClose}
      >
        <EffectsContent track={track} expandedId={expandedId} onExpand={setExpandedId} onPick={handlePick} />
      </Sheet>
      {isPickerOpen && (
        <Sheet
          title={effectsText.addEffect}
          subtitle={effectsText.addEffectHint}
          helpTopicId="effects"
          onClose={() => setIsPickerOpen(false)}
        >
          <EffectPicker onPick={handlePick} />
        </Sheet>
      )}
    </>
  )
}

/** The effect chain of a track of the open project. The track loops solo while the sheet is mounted. */
export function EffectsSheet({ trackId, onClose }: { trackId: string; onClose: () => void }): ReactElement | null {
  const project = useOpenProject()
  const track = project && findTrack(project, trackId)
  return project && track ? <TrackEffectsSheet project={project} track={track} onClose={onClose} /> : null
}
