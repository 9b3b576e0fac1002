import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { useStoreState } from '@/core/appContext'
import type { Track } from '@/domain/track'

import { listVisibleClips } from '../clips/clipGeometry'
import { ClipView } from '../clips/ClipView'
import type { GridRange } from '../ruler/rulerTicks'
import { useViewport } from '../viewport/viewport'

interface TrackLaneProps extends GridRange {
  track: Track
  rowIndex: number
  isAudible: boolean
  bpm: number
}

export const TrackLane = memo(function TrackLane(props: TrackLaneProps): ReactElement {
  const { track, rowIndex, startX, endX, ...clipProps } = props
  const { rowHeight, clipTop, clipHeight } = useViewport().layout
  const samples = useStoreState('library', (state) => state.samples)
  const scale = { samples, bpm: props.bpm, pointsPerBeat: props.pointsPerBeat }
  return (
    <View style={[styles.lane, { top: rowIndex * rowHeight + clipTop, height: clipHeight }]}>
      {listVisibleClips(track.clips, startX, endX, scale).map((visibleClip) => (
        <ClipView
          key={visibleClip.clip.id}
          {...visibleClip}
          {...clipProps}
          trackId={track.id}
          sample={samples[visibleClip.clip.sampleId]}
          category={track.category}
          height={clipHeight}
        />
      ))}
    </View>
  )
})

const styles = StyleSheet.create({ lane: { position: 'absolute', left: 0, right: 0 } })
