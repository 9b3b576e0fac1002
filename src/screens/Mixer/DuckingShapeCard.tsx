import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Card } from '@/components/Card'
import { Graph } from '@/components/Graph'
import { SliderRow } from '@/components/SliderRow'
import { useDraggedValue } from '@/components/useDraggedValue'
import type { UnitPoint } from '@/components/usePointDrag'
import type { ValueScale } from '@/components/valueScale'
import { DUCKING_RELEASE_MS_RANGE, setDucking } from '@/domain/effects/ducking'
import { compileDuckingEnvelope } from '@/domain/events/duckingEnvelope'
import { UNIT_RANGE } from '@/domain/range'
import { convertMsToFrames } from '@/domain/time'
import type { Ducking } from '@/domain/track'
import { formatShortDuration } from '@/lang/audioUnits'
import { formatPercent } from '@/lang/format'
import { mixerText } from '@/lang/mixer'
import type { ColorRole } from '@/theme/palette'

import { useLiveEdit } from '../shared/useLiveEdit'

const DEPTH_SCALE: ValueScale = { ...UNIT_RANGE, step: 0.01 }
const RELEASE_SCALE: ValueScale = { ...DUCKING_RELEASE_MS_RANGE, step: 5, scale: 'logarithmic' }

const GRAPH_FRAME_COUNT = convertMsToFrames(1800)
const GRAPH_HIT_FRAMES = [120, 960].map(convertMsToFrames)
const GRID_LINES = GRAPH_HIT_FRAMES.map((frame) => ({ x: frame / GRAPH_FRAME_COUNT, label: mixerText.hit }))
const UNITY_GAIN_Y = 0.85

/** Returns the track's gain around two hits of the source. */
function createGainCurve(ducking: Ducking): UnitPoint[] {
  const points = [
    { frame: 0, gain: 1 },
    ...compileDuckingEnvelope(GRAPH_HIT_FRAMES, ducking),
    { frame: GRAPH_FRAME_COUNT, gain: 1 },
  ]
  return points.map(({ frame, gain }) => ({ x: frame / GRAPH_FRAME_COUNT, y: gain * UNITY_GAIN_Y }))
}

interface DuckingShapeCardProps {
  trackId: string
  ducking: Ducking
  color: ColorRole
}

export function DuckingShapeCard({ trackId, ducking, color }: DuckingShapeCardProps): ReactElement {
  const [draggedDucking, edit] = useDraggedValue(
    useLiveEdit((project, value: Ducking) => setDucking(project, trackId, value)),
  )
  return (
    <Card tone="inset" style={styles.card}>
      <Graph
        curve={createGainCurve(draggedDucking ?? ducking)}
        gridLines={GRID_LINES}
        color={color}
        style={styles.graph}
      />
      <SliderRow
        label={mixerText.depth}
        value={ducking.depth}
        range={DEPTH_SCALE}
        color={color}
        formatValue={formatPercent}
        onChange={(depth) => edit.onChange({ ...ducking, depth })}
        onCommit={(depth) => edit.onCommit({ ...ducking, depth })}
      />
      <SliderRow
        label={mixerText.release}
        value={ducking.releaseMs}
        range={RELEASE_SCALE}
        color={color}
        formatValue={formatShortDuration}
        onChange={(releaseMs) => edit.onChange({ ...ducking, releaseMs })}
        onCommit={(releaseMs) => edit.onCommit({ ...ducking, releaseMs })}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingTop: 8, paddingBottom: 2 },
  graph: { height: 96, marginHorizontal: -6, marginBottom: 4 },
})
