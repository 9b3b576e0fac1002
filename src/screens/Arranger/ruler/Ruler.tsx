import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'

import { useApp, useStoreState } from '@/core/appContext'
import { getPlayheadBeat, seekToBeat } from '@/core/playback/transport'
import type { BarRange } from '@/domain/project'
import { arrangerText } from '@/lang/arranger'
import { formatPosition } from '@/lang/position'

import { DragHandle } from '../viewport/DragHandle'
import { TimeLayer } from '../viewport/TimeLayer'
import { useViewport } from '../viewport/viewport'
import { revealBeats } from '../viewport/viewportCommands'
import type { RenderWindow } from '../viewport/viewportGeometry'
import { GridLines } from './GridLines'
import { LoopRegion } from './LoopRegion'
import { Playhead } from './Playhead'
import type { GridRange } from './rulerTicks'
import { useSeekGestures } from './useSeekGestures'

interface RulerProps {
  renderWindow: RenderWindow
  gridRange: GridRange
  /** Null while looping is off. */
  loopRegion: BarRange | null
}

export function Ruler({ renderWindow, gridRange, loopRegion }: RulerProps): ReactElement {
  const { beatsPerBar } = gridRange
  const app = useApp()
  const pausedBeat = useStoreState('playback', (state) => state.pausedBeat)
  const { tap, drag } = useSeekGestures(beatsPerBar)
  const viewport = useViewport()

  function stepPlayhead(direction: 1 | -1): void {
    const beat = Math.max(0, Math.round(getPlayheadBeat(app)) + direction)
    seekToBeat(app, beat)
    revealBeats(viewport, beat)
  }

  return (
    <GestureDetector gesture={tap}>
      <View collapsable={false} style={styles.ruler}>
        <DragHandle
          label={arrangerText.playhead}
          valueText={formatPosition(pausedBeat, beatsPerBar)}
          gesture={drag}
          onStep={stepPlayhead}
          style={StyleSheet.absoluteFill}
        >
          <TimeLayer renderWindow={renderWindow}>
            <GridLines {...gridRange} isRuler />
          </TimeLayer>
        </DragHandle>
        {loopRegion && <LoopRegion region={loopRegion} beatsPerBar={beatsPerBar} />}
        <Playhead part="marker" />
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({ ruler: { flex: 1, overflow: 'hidden' } })
