import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { RowGroup } from '@/components/RowGroup'
import { Sheet } from '@/components/Sheet'
import { Slider } from '@/components/Slider'
import { Stepper } from '@/components/Stepper'
import { SwitchRow } from '@/components/SwitchRow'
import { Text } from '@/components/Text'
import { useDraggedValue } from '@/components/useDraggedValue'
import { useApp } from '@/core/appContext'
import { editProject } from '@/core/editor/editor'
import { setTrackMix } from '@/domain/edits/trackEdits'
import { formatSigned } from '@/lang/format'
import { formatKey } from '@/lang/music'
import { playbackText } from '@/lang/playback'
import { trackText } from '@/lang/tracks'

import { PlayPauseButton } from '../../shared/PlayPauseButton'
import { useTrackMixControl } from '../../shared/useTrackMixControl'
import type { TrackSheetProps } from './sheetProps'

export function PitchSheet({ project: { key }, track, onClose }: TrackSheetProps): ReactElement {
  const app = useApp()
  const control = useTrackMixControl(track, 'pitchSemitones')
  const [draggedSemitones, edit] = useDraggedValue(control)

  return (
    <Sheet title={track.name} subtitle={trackText.pitchInSemitones} helpTopicId="tracks" onClose={onClose}>
      <Stepper label={trackText.pitch} value={track.pitchSemitones} range={control.range} onChange={edit.onCommit}>
        <Text aria-live="polite" variant="numeral" maxFontScale={1} isTabular>
          {formatSigned(draggedSemitones ?? track.pitchSemitones)}
        </Text>
      </Stepper>
      <View style={styles.row}>
        <PlayPauseButton playLabel={playbackText.play} pauseLabel={playbackText.pause} />
        <Slider {...control} {...edit} label={trackText.pitch} style={styles.slider} />
      </View>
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

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 12 }, slider: { flex: 1 } })
