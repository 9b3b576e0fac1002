import { memo, type ReactElement } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { useApp } from '@/core/appContext'
import { editProject } from '@/core/editor/editor'
import { setLoopRegion } from '@/domain/edits/timingEdits'
import type { BarRange } from '@/domain/project'
import { clampToRange } from '@/domain/range'
import { arrangerText } from '@/lang/arranger'
import { createThemedStyles } from '@/theme/theme'

import { DragHandle } from '../viewport/DragHandle'
import { convertBeatToX } from '../viewport/timeAxis'
import { useViewport } from '../viewport/viewport'
import { useBarRangeDrag, useDraftRange } from './useBarRangeDrag'

const HANDLE_WIDTH = 44
const HANDLE_HEIGHT = 22

interface LoopRegionProps {
  region: BarRange
  beatsPerBar: number
}

/** The handles take the upper part of the ruler, which leaves the lower part for seeking. */
export const LoopRegion = memo(function LoopRegion({ region, beatsPerBar }: LoopRegionProps): ReactElement {
  const app = useApp()
  const styles = useStyles()
  const { layout, timeAxis } = useViewport()
  const draft = useDraftRange(region)
  const draggableRange = {
    range: region,
    draft,
    beatsPerBar,
    onCommit: (range: BarRange): void => editProject(app, (project) => setLoopRegion(project, range)),
  }
  const startProps = useBarRangeDrag('start', draggableRange)
  const bodyProps = useBarRangeDrag('body', draggableRange)
  const endProps = useBarRangeDrag('end', draggableRange)

  const frameStyle = useAnimatedStyle(() => {
    const limits = { min: -HANDLE_WIDTH, max: layout.laneWidth + HANDLE_WIDTH }
    const left = clampToRange(convertBeatToX(draft.get().startBar * beatsPerBar, timeAxis.get()), limits)
    const right = clampToRange(convertBeatToX(draft.get().endBar * beatsPerBar, timeAxis.get()), limits)
    return { width: right - left + HANDLE_WIDTH, transform: [{ translateX: left - HANDLE_WIDTH / 2 }] }
  })

  return (
    <Animated.View pointerEvents="box-none" style={[styles.frame, frameStyle]}>
      <View style={styles.band}>
        <View style={[styles.grip, styles.startGrip]} />
        <View style={styles.bar} />
        <View style={[styles.grip, styles.endGrip]} />
      </View>
      <DragHandle {...startProps} label={arrangerText.loopStart} style={styles.edgeHandle} />
      <DragHandle {...bodyProps} label={arrangerText.loopRegion} style={styles.bodyHandle} />
      <DragHandle {...endProps} label={arrangerText.loopEnd} style={styles.edgeHandle} />
    </Animated.View>
  )
})

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { position: 'absolute', top: 0, bottom: 0, left: 0, flexDirection: 'row', alignItems: 'flex-start' },
  band: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: HANDLE_WIDTH / 2,
    right: HANDLE_WIDTH / 2,
    flexDirection: 'row',
    borderRadius: 7,
    backgroundColor: colors.accentContainer,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  bar: { flex: 1, height: 3, backgroundColor: colors.accent },
  grip: { flexShrink: 1, width: 13, height: 12, backgroundColor: colors.accent },
  startGrip: { borderBottomRightRadius: 10 },
  endGrip: { borderBottomLeftRadius: 10 },
  edgeHandle: { flexShrink: 1, width: HANDLE_WIDTH, height: HANDLE_HEIGHT },
  bodyHandle: { flexGrow: 1, width: 16, height: HANDLE_HEIGHT },
}))
