import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { Project } from '@/domain/project'
import { convertBeatsToSeconds } from '@/domain/time'
import { createThemedStyles } from '@/theme/theme'

import { Ruler } from '../ruler/Ruler'
import { SectionRow } from '../ruler/SectionRow'
import type { ClipDetails } from '../selection/clipDetails'
import { ADD_TRACK_ROW_HEIGHT } from '../tracks/AddTrackRow'
import { useEdgeScroll } from '../viewport/useEdgeScroll'
import { useFollowPlayhead } from '../viewport/useFollowPlayhead'
import { useRenderWindow } from '../viewport/useRenderWindow'
import { useScrollGestures } from '../viewport/useScrollGestures'
import { useViewport } from '../viewport/viewport'
import { getPointsPerBeat } from '../viewport/viewportGeometry'
import { BottomFade } from './BottomFade'
import { CornerButtons } from './CornerButtons'
import { DragReadout } from './DragReadout'
import { DropHighlight } from './DropHighlight'
import { EmptyProject } from './EmptyProject'
import { RecordingBanner } from './RecordingBanner'
import { RowScrollBar } from './RowScrollBar'
import { TrackRows } from './TrackRows'
import { useRevealChanges } from './useRevealChanges'
import { useRowArea } from './useRowArea'

interface TimelineProps {
  project: Project
  lengthBars: number
  selectedClip: ClipDetails | null
}

export function Timeline({ project, lengthBars, selectedClip }: TimelineProps): ReactElement {
  const { bpm, beatsPerBar, tracks, sections, loopRegion } = project
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { layout } = useViewport()
  const { height, unobscuredHeight, viewProps } = useRowArea()
  const renderWindow = useRenderWindow(height)
  const { startX, endX, pointsPerSecond } = renderWindow
  const gridRange = { startX, endX, beatsPerBar, pointsPerBeat: getPointsPerBeat(pointsPerSecond, bpm) }
  const rangeProps = { renderWindow, gridRange }

  const contentBars = Math.max(lengthBars, loopRegion?.endBar ?? 0, sections.at(-1)?.endBar ?? 0)
  const maxScrollY = Math.max(0, tracks.length * layout.rowHeight + ADD_TRACK_ROW_HEIGHT - unobscuredHeight)
  const scrollGestures = useScrollGestures(convertBeatsToSeconds(contentBars * beatsPerBar, bpm), maxScrollY)
  useEdgeScroll(maxScrollY)
  useFollowPlayhead()
  useRevealChanges(project, lengthBars, selectedClip)

  return (
    <GestureDetector gesture={scrollGestures.pinch}>
      <View collapsable={false} style={styles.timeline}>
        <View style={[styles.backdrop, { left: -insets.left, right: -insets.right }]} />
        {sections.length > 0 && <SectionRow {...rangeProps} project={project} scrollPan={scrollGestures.sectionPan} />}
        <View style={styles.rulerRow}>
          {layout.isLandscape && <CornerButtons isClipSelected={selectedClip !== null} />}
          <Ruler {...rangeProps} loopRegion={project.loopEnabled ? loopRegion : null} />
        </View>
        <View {...viewProps} style={styles.rowArea}>
          {tracks.length === 0 ? (
            <EmptyProject />
          ) : (
            <TrackRows
              {...rangeProps}
              project={project}
              selectedClip={selectedClip}
              scrollGestures={scrollGestures}
              contentHeight={maxScrollY + height}
            />
          )}
          {!layout.isLandscape && <BottomFade />}
          <DropHighlight trackCount={tracks.length} />
          {maxScrollY > 0 && (
            <RowScrollBar height={unobscuredHeight} maxScrollY={maxScrollY} trackCount={tracks.length} />
          )}
        </View>
        <DragReadout />
        <View style={[styles.bannerFrame, { bottom: height - unobscuredHeight }]}>
          <RecordingBanner />
        </View>
      </View>
    </GestureDetector>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  timeline: { flex: 1 },
  backdrop: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.surfaceInset, pointerEvents: 'none' },
  rulerRow: {
    flexDirection: 'row',
    height: 44,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  bannerFrame: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  rowArea: { flex: 1, overflow: 'hidden' },
}))
