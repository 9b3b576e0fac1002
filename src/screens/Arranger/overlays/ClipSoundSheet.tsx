import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Card } from '@/components/Card'
import { RowGroup } from '@/components/RowGroup'
import { Sheet } from '@/components/Sheet'
import type { SliderProps } from '@/components/Slider'
import { SliderRow } from '@/components/SliderRow'
import { StepperRow } from '@/components/StepperRow'
import { SwitchRow } from '@/components/SwitchRow'
import { useDraggedValue } from '@/components/useDraggedValue'
import { CLIP_GAIN_DB_RANGE, LOOP_COUNT_RANGE } from '@/config/limits'
import { useApp } from '@/core/appContext'
import { changeLoopCount } from '@/core/editor/clipEditing'
import { type ClipSound, setClipSound } from '@/domain/edits/clipEdits'
import { getClipLengthBeats } from '@/domain/timeline'
import { formatDecibels } from '@/lang/audioUnits'
import { clipText, getClipName } from '@/lang/clips'
import { joinDetails } from '@/lang/format'
import { formatLength, formatLoopCount, formatPosition } from '@/lang/position'

import { useLiveEdit } from '../../shared/useLiveEdit'
import { ClipPreview } from './ClipPreview'
import type { ClipSheetProps } from './sheetProps'

const GAIN_RANGE = { ...CLIP_GAIN_DB_RANGE, step: 0.5 }
/** The fades of a clip of at least this length are set in sixteenths. */
const MIN_STEPPED_LENGTH_BEATS = 8
const FADE_STEP_BEATS = 0.25

export function ClipSoundSheet({ details, onClose }: ClipSheetProps): ReactElement {
  const { project, clip, address, sample } = details
  const app = useApp()
  const [draggedValues, edit] = useDraggedValue(
    useLiveEdit((openProject, changes: Partial<ClipSound>) => setClipSound(openProject, address, changes)),
  )
  const lengthBeats = getClipLengthBeats(clip, sample, project.bpm)
  const formatBeats = (beats: number): string => formatLength(beats, project.bpm, project.beatsPerBar)
  const fadeProps = {
    range: { min: 0, max: lengthBeats, step: lengthBeats >= MIN_STEPPED_LENGTH_BEATS ? FADE_STEP_BEATS : undefined },
    formatValue: (beats: number): string => (beats === 0 ? clipText.noFade : formatBeats(beats)),
  }

  function bindSlider(key: Exclude<keyof ClipSound, 'reversed'>): Pick<SliderProps, 'value' | 'onChange' | 'onCommit'> {
    return {
      value: clip[key],
      onChange: (value) => edit.onChange({ [key]: value }),
      onCommit: (value) => edit.onCommit({ [key]: value }),
    }
  }

  return (
    <Sheet
      title={getClipName(clip, sample)}
      subtitle={joinDetails(formatPosition(clip.startBeat, project.beatsPerBar), formatBeats(lengthBeats))}
      helpTopicId="clip-sound"
      onClose={onClose}
    >
      <ClipPreview {...details} clip={{ ...clip, ...draggedValues }} />
      <Card tone="inset" style={styles.sliders}>
        <SliderRow label={clipText.gain} range={GAIN_RANGE} formatValue={formatDecibels} {...bindSlider('gainDb')} />
        <SliderRow label={clipText.fadeIn} {...fadeProps} {...bindSlider('fadeInBeats')} />
        <SliderRow label={clipText.fadeOut} {...fadeProps} {...bindSlider('fadeOutBeats')} />
      </Card>
      <RowGroup tone="inset">
        <SwitchRow
          label={clipText.reverse}
          subtitle={clipText.reverseDetails[clip.kind]}
          isOn={clip.reversed}
          onChange={(reversed) => edit.onCommit({ reversed })}
        />
        <StepperRow
          label={clipText.loopCount}
          value={clip.loopCount}
          range={LOOP_COUNT_RANGE}
          formatValue={formatLoopCount}
          onChange={(loopCount) => changeLoopCount(app, address, loopCount)}
        />
      </RowGroup>
    </Sheet>
  )
}

const styles = StyleSheet.create({ sliders: { paddingVertical: 6 } })
