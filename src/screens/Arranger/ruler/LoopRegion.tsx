import { memo, type ReactElement, useEffect } from 'react'
import { View } from 'react-native'
import Animated, { type SharedValue, useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { useScreenHost } from '@/components/screenHost'
import { useApp } from '@/core/appContext'
import { editProject } from '@/core/editor/editor'
import { setLoopRegion } from '@/domain/edits/timingEdits'
import type { BarRange } from '@/domain/project'
import { clampToRange } from '@/domain/range'
import { arrangerText } from '@/lang/arranger'
import { formatBarRange } from '@/lang/position'
import { createThemedStyles } from '@/theme/theme'

import { DragHandle } from '../viewport/DragHandle'
import { convertBeatToX } from '../viewport/timeAxis'
import { useTimelineDrag } from '../viewport/useTimelineDrag'
import { useViewport } from '../viewport/viewport'
import { getDraggedRegion, type LoopRegionHandle } from './loopDrag'

const HANDLE_WIDTH = 44
const HANDLE_LABELS = { start: arrangerText.loopStart, body: arrangerText.loopRegion, end: arrangerText.loopEnd }

interface LoopRegionProps {
  region: BarRange
  beatsPerBar: number
}

interface RegionHandleProps extends LoopRegionProps {
  handle: LoopRegionHandle
  draft: SharedValue<BarRange>
}

function RegionHandle({ handle, region, beatsPerBar, draft }: RegionHandleProps): ReactElement {
  const app = useApp()
  const styles = useStyles()
  const { playHaptic } = useScreenHost()
  const { timeAxis, readoutText } = useViewport()

  function commitRegion(range: BarRange): void {
    editProject(app, (project) => setLoopRegion(project, range))
  }

  const drag = useTimelineDrag({
    onMove: (distance) => {
      'worklet'
      const range = getDraggedRegion(region, handle, distance.x / timeAxis.get().pointsPerBeat / beatsPerBar)
      if (range.startBar !== draft.get().startBar || range.endBar !== draft.get().endBar) {
        scheduleOnRN(playHaptic, 'selection')
      }
      draft.set(range)
      readoutText.set(formatBarRange(range))
    },
    onEnd: (isCompleted) => {
      'worklet'
      if (isCompleted) scheduleOnRN(commitRegion, draft.get())
      else draft.set(region)
    },
  })

  return (
    <DragHandle
      label={HANDLE_LABELS[handle]}
      valueText={formatBarRange(region)}
      gesture={drag}
      onStep={(direction) => commitRegion(getDraggedRegion(region, handle, direction))}
      style={handle === 'body' ? styles.bodyHandle : styles.edgeHandle}
    />
  )
}

/** The handles take the upper part of the ruler, which leaves the lower part for seeking. */
export const LoopRegion = memo(function LoopRegion({ region, beatsPerBar }: LoopRegionProps): ReactElement {
  const styles = useStyles()
  const { layout, timeAxis } = useViewport()
  const draft = useSharedValue(region)
  useEffect(() => draft.set(region), [draft, region])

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
      {(['start', 'body', 'end'] as const).map((handle) => (
        <RegionHandle key={handle} handle={handle} region={region} beatsPerBar={beatsPerBar} draft={draft} />
      ))}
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
  edgeHandle: { flexShrink: 1, width: HANDLE_WIDTH, height: 24 },
  bodyHandle: { flexGrow: 1, width: 16, height: 18 },
}))
