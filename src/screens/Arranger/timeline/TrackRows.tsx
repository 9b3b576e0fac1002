import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { useStoreState } from '@/core/appContext'
import type { Project } from '@/domain/project'
import { hasSoloedTrack, isTrackAudible } from '@/domain/track'
import { createThemedStyles } from '@/theme/theme'

import { GridLines } from '../ruler/GridLines'
import { Playhead } from '../ruler/Playhead'
import type { GridRange } from '../ruler/rulerTicks'
import type { ClipDetails } from '../selection/clipDetails'
import { ClipSelection } from '../selection/ClipSelection'
import { AddTrackRow } from '../tracks/AddTrackRow'
import { LaneOffer } from '../tracks/LaneOffer'
import { TrackLane } from '../tracks/TrackLane'
import { TrackStrip } from '../tracks/TrackStrip'
import { TimeLayer } from '../viewport/TimeLayer'
import type { ScrollGestures } from '../viewport/useScrollGestures'
import { useViewport } from '../viewport/viewport'
import type { RenderWindow } from '../viewport/viewportGeometry'
import { useLaneGestures } from './useLaneGestures'

interface TrackRowsProps {
  project: Project
  selectedClip: ClipDetails | null
  renderWindow: RenderWindow
  gridRange: GridRange
  scrollGestures: ScrollGestures
  contentHeight: number
}

/** The mounted rows as two layers: the lanes, which scroll both ways, and above them the strips. */
export function TrackRows(props: TrackRowsProps): ReactElement {
  const { project, selectedClip, renderWindow, gridRange, scrollGestures, contentHeight } = props
  const styles = useStyles()
  const { layout, scrollY } = useViewport()
  const selection = useStoreState('editor', (state) => state.selection)
  const { gesture, hold, tappedBeat } = useLaneGestures(project, scrollGestures)
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -scrollY.get() }] }))

  const rows = project.tracks
    .slice(renderWindow.startRowIndex, renderWindow.endRowIndex)
    .map((track, index) => ({ track, rowIndex: renderWindow.startRowIndex + index }))
  const selectedRow = rows.find(({ track }) => selection?.clipId === null && selection.trackId === track.id)
  const isAnyTrackSoloed = hasSoloedTrack(project.tracks)
  const rowsHeight = project.tracks.length * layout.rowHeight

  return (
    <Animated.View style={[styles.content, { height: contentHeight }, scrollStyle]}>
      {rows.map(({ rowIndex }) => (
        <View key={rowIndex} style={[styles.separator, { top: (rowIndex + 1) * layout.rowHeight - 1 }]} />
      ))}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={[styles.lanes, { left: layout.laneLeft }]}>
          <View style={{ height: rowsHeight }}>
            <TimeLayer renderWindow={renderWindow}>
              <GridLines {...gridRange} />
              {rows.map((row) => (
                <TrackLane
                  key={row.track.id}
                  {...row}
                  {...gridRange}
                  bpm={project.bpm}
                  isAudible={isTrackAudible(row.track, isAnyTrackSoloed)}
                />
              ))}
            </TimeLayer>
            <Playhead part="line" />
          </View>
          {selectedClip && (
            <ClipSelection
              key={selectedClip.clip.id}
              details={selectedClip}
              scrollPan={scrollGestures.lanePan}
              hold={hold}
            />
          )}
        </View>
      </GestureDetector>
      <GestureDetector gesture={scrollGestures.stripPan}>
        <View collapsable={false} style={styles.strips}>
          {rows.map((row) => (
            <TrackStrip key={row.track.id} {...row} />
          ))}
          {selectedRow && (
            <View
              style={[styles.selectedRow, { top: selectedRow.rowIndex * layout.rowHeight, height: layout.rowHeight }]}
            />
          )}
          {selectedRow && tappedBeat !== null && <LaneOffer {...selectedRow} beat={tappedBeat} />}
          <AddTrackRow top={rowsHeight} />
        </View>
      </GestureDetector>
    </Animated.View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { position: 'absolute', top: 0, left: 0, right: 0 },
  separator: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.border,
  },
  selectedRow: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderWidth: 2,
    borderRadius: 8,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
  lanes: { position: 'absolute', top: 0, right: 0, bottom: 0, overflow: 'hidden' },
  strips: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
}))
