import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import type { Note } from '@/domain/pattern/pattern'

import { convertBeatsToPercent, findPreviousNote, getRowTop, type GridModel, ROW_HEIGHT } from './noteGeometry'

const CURVE_WIDTH = 20

interface GlideCurveProps {
  note: Note
  model: GridModel
  color: string
}

/** Connects the row of the previous note to the start of `note`. */
export function GlideCurve({ note, model, color }: GlideCurveProps): ReactElement | null {
  const previousNote = findPreviousNote(model.notes, note)
  if (previousNote === undefined) return null
  const startTop = getRowTop(model.pitches, previousNote.pitch)
  const endTop = getRowTop(model.pitches, note.pitch)
  const top = Math.min(startTop, endTop)
  const startY = startTop - top + ROW_HEIGHT / 2
  const endY = endTop - top + ROW_HEIGHT / 2
  const path = `M0 ${startY}C${CURVE_WIDTH} ${startY} 0 ${endY} ${CURVE_WIDTH} ${endY}`
  return (
    <View aria-hidden style={[styles.curve, { top, left: convertBeatsToPercent(note.startBeat, model.lengthBeats) }]}>
      <Svg width={CURVE_WIDTH} height={Math.abs(endTop - startTop) + ROW_HEIGHT}>
        <Path d={path} fill="none" stroke={color} strokeWidth={2.5} />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  curve: { position: 'absolute', marginLeft: -CURVE_WIDTH / 2, pointerEvents: 'none' },
})
