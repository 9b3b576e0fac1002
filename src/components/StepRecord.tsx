import { Fragment, type ReactElement } from 'react'
import Svg, { Circle, Path } from 'react-native-svg'

import type { CoverRings } from '@/domain/cover'
import { DARK_PALETTE } from '@/theme/palette'

import {
  createRingPath,
  DISC_RADIUS,
  LABEL_RADIUS,
  RING_STYLES,
  RING_WIDTH,
  SPINDLE_RADIUS,
} from './stepRecordGeometry'

const VIEW_BOX = `${-DISC_RADIUS} ${-DISC_RADIUS} ${2 * DISC_RADIUS} ${2 * DISC_RADIUS}`

export function StepRecord({ rings, size }: { rings: CoverRings; size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={VIEW_BOX}>
      <Circle r={DISC_RADIUS} fill={DARK_PALETTE.surfaceInset} />
      {RING_STYLES.map(({ radius, color }, index) => (
        <Fragment key={radius}>
          <Circle r={radius} fill="none" stroke={DARK_PALETTE.controlFill} strokeWidth={0.5} />
          <Path d={createRingPath(radius, rings[index] ?? [])} fill="none" stroke={color} strokeWidth={RING_WIDTH} />
        </Fragment>
      ))}
      <Circle r={LABEL_RADIUS} fill={DARK_PALETTE.accent} />
      <Circle r={SPINDLE_RADIUS} fill={DARK_PALETTE.surfaceInset} />
    </Svg>
  )
}
