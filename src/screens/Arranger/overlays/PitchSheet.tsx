import { type ReactElement, useState } from 'react'

import { RowGroup } from '@/components/RowGroup'
import { Sheet } from '@/components/Sheet'
import { Slider } from '@/components/Slider'
import { Stepper } from '@/components/Stepper'
import { SwitchRow } from '@/components/SwitchRow'
import { Text } from '@/components/Text'
import { PITCH_SEMITONES_RANGE } from '@/config/limits'
import { useApp } from '@/core/appContext'
import { editProject } from '@/core/editor/editor'
import { previewEdit } from '@/core/playback/loadedProject'
import { setTrackMix } from '@/domain/edits/trackEdits'
import { formatSigned } from '@/lang/format'
import { formatKey } from '@/lang/music'
import { trackText } from '@/lang/tracks'

import type { TrackSheetProps } from './sheetProps'

const PITCH_RANGE = { ...PITCH_SEMITONES_RANGE, step: 1 }

export function PitchSheet({ project: { key }, track, onClose }: TrackSheetProps): ReactElement {
  const app = useApp()
  const [draggedSemitones, setDraggedSemitones] = useState<number | null>(null)

  function previewPitch(pitchSemitones: number): void {
    if (pitchSemitones === draggedSemitones) return
    setDraggedSemitones(pitchSemitones)
    previewEdit(app, (project) => setTrackMix(project, track.id, { pitchSemitones }))
  }

  function commitPitch(pitchSemitones: number): void {
    setDraggedSemitones(null)
    editProject(app, (project) => setTrackMix(project, track.id, { pitchSemitones }))
  }

  return (
    <Sheet title={track.name} subtitle={trackText.pitchInSemitones} helpTopicId="tracks" onClose={onClose}>
      <Stepper label={trackText.pitch} value={track.pitchSemitones} range={PITCH_RANGE} onChange={commitPitch}>
        <Text aria-live="polite" variant="numeral" maxFontScale={1} isTabular>
          {formatSigned(draggedSemitones ?? track.pitchSemitones)}
        </Text>
      </Stepper>
      <Slider
        label={trackText.pitch}
        value={track.pitchSemitones}
        range={PITCH_RANGE}
        formatValue={trackText.formatSemitones}
        onChange={previewPitch}
        onCommit={commitPitch}
      />
      <RowGroup tone="inset">
        <SwitchRow
          label={trackText.followsKey}
          subtitle={trackText.getFollowsKeyDetail(formatKey(key))}
          isOn={track.followsKey}
          onChange={(followsKey) => editProject(app, (project) => setTrackMix(project, track.id, { followsKey }))}
        />
      </RowGroup>
    </Sheet>
  )
}
