import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { RowGroup } from '@/components/RowGroup'
import { Sheet } from '@/components/Sheet'
import { SliderRow } from '@/components/SliderRow'
import { Stepper } from '@/components/Stepper'
import { SwitchRow } from '@/components/SwitchRow'
import { BPM_RANGE } from '@/config/limits'
import { useApp } from '@/core/appContext'
import { editProject } from '@/core/editor/editor'
import { useOpenProject } from '@/core/editor/useOpenProject'
import { previewEdit } from '@/core/playback/loadedProject'
import { setMetronomeGain } from '@/core/playback/metronome'
import { useIsRecording } from '@/core/playback/useIsRecording'
import { getMetronomeMeter, setMetronomeSettings } from '@/domain/metronome'
import type { MetronomeSettings } from '@/domain/project'
import { UNIT_RANGE } from '@/domain/range'
import { formatPercent } from '@/lang/format'
import { metronomeText } from '@/lang/playback'

import { BeatDisplay } from './BeatDisplay'
import { BeatsPerBarControl } from './BeatsPerBarControl'
import { ClickPreview } from './ClickPreview'

interface MetronomeSheetProps {
  onClose: () => void
  /** The synth runs the click itself, so the sheet offers no preview there. */
  isInSynth?: boolean
}

export function MetronomeSheet({ onClose, isInSynth = false }: MetronomeSheetProps): ReactElement | null {
  const app = useApp()
  const project = useOpenProject()
  const isRecording = useIsRecording()
  if (project === undefined) return null
  const { bpmOverride, onRecord, onSynth, volume } = project.metronome
  const meter = getMetronomeMeter(project)
  const differsFromSong = meter.bpm !== project.bpm || meter.beatsPerBar !== project.beatsPerBar

  function changeSettings(changes: Partial<MetronomeSettings>): void {
    editProject(app, (current) => setMetronomeSettings(current, changes))
  }

  function previewVolume(value: number): void {
    previewEdit(app, (current) => setMetronomeSettings(current, { volume: value }))
    if (!isInSynth || onSynth) setMetronomeGain(app, value)
  }

  function commitVolume(value: number): void {
    previewVolume(value)
    changeSettings({ volume: value })
  }

  return (
    <Sheet title={metronomeText.title} helpTopicId="metronome" onClose={onClose}>
      <View style={styles.tempo}>
        <Stepper
          label={metronomeText.tempo}
          value={meter.bpm}
          range={BPM_RANGE}
          onChange={(bpm) => changeSettings({ bpmOverride: bpm })}
        />
        <BeatDisplay beatsPerBar={isRecording ? project.beatsPerBar : meter.beatsPerBar} dotSize={14} />
        {!isInSynth && !isRecording && <ClickPreview {...meter} gain={volume} />}
      </View>
      <BeatsPerBarControl value={meter.beatsPerBar} onChange={(beatsPerBar) => changeSettings({ beatsPerBar })} />
      <RowGroup tone="inset">
        <SwitchRow
          label={metronomeText.followTempo}
          isOn={bpmOverride === null}
          onChange={(isOn) => changeSettings({ bpmOverride: isOn ? null : project.bpm })}
        />
        <SwitchRow
          label={metronomeText.onRecord}
          subtitle={differsFromSong ? metronomeText.getRecordingNote(project.bpm, project.beatsPerBar) : undefined}
          isOn={onRecord}
          onChange={(isOn) => changeSettings({ onRecord: isOn })}
        />
        <SwitchRow
          label={metronomeText.onSynth}
          isOn={onSynth}
          onChange={(isOn) => changeSettings({ onSynth: isOn })}
        />
        <SliderRow
          label={metronomeText.volume}
          value={volume}
          range={UNIT_RANGE}
          formatValue={formatPercent}
          onChange={previewVolume}
          onCommit={commitVolume}
        />
      </RowGroup>
    </Sheet>
  )
}

const styles = StyleSheet.create({ tempo: { alignItems: 'center', gap: 8 } })
