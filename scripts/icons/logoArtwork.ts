// The step record as SVG and as an Android vector drawable.
import {
  createRingPath,
  DISC_RADIUS,
  LABEL_RADIUS,
  LOGO_RINGS,
  RING_STYLES,
  RING_WIDTH,
  SPINDLE_RADIUS,
} from '@/components/stepRecordGeometry'
import { DARK_PALETTE } from '@/theme/palette'

interface Shape {
  pathData: string
  color: string
  /** Null for a filled shape. */
  strokeWidth: number | null
}

const DISC_DIAMETER = 2 * DISC_RADIUS

function createCirclePath(radius: number): string {
  const arc = `A${radius} ${radius} 0 1 1`
  return `M0 ${-radius}${arc} 0 ${radius}${arc} 0 ${-radius}Z`
}

/** The rings and the label, without the disc behind them. */
export const FOREGROUND_SHAPES: Shape[] = [
  ...RING_STYLES.map(({ radius, color }, index) => ({
    pathData: createRingPath(radius, LOGO_RINGS[index] ?? []),
    color,
    strokeWidth: RING_WIDTH,
  })),
  // A stroke leaves the spindle hole transparent, as a monochrome icon requires.
  {
    pathData: createCirclePath((LABEL_RADIUS + SPINDLE_RADIUS) / 2),
    color: DARK_PALETTE.accent,
    strokeWidth: LABEL_RADIUS - SPINDLE_RADIUS,
  },
]

export const DISC_COLOR = DARK_PALETTE.surfaceInset

export const LOGO_SHAPES: Shape[] = [
  { pathData: createCirclePath(DISC_RADIUS), color: DISC_COLOR, strokeWidth: null },
  ...FOREGROUND_SHAPES,
]

export function createSvg(shapes: Shape[], size: number): string {
  const paths = shapes.map(({ pathData, color, strokeWidth }) => {
    const paint =
      strokeWidth === null ? `fill="${color}"` : `fill="none" stroke="${color}" stroke-width="${strokeWidth}"`
    return `    <path ${paint} d="${pathData}"/>`
  })
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${DISC_DIAMETER} ${DISC_DIAMETER}">
  <g transform="translate(${DISC_RADIUS} ${DISC_RADIUS})">
${paths.join('\n')}
  </g>
</svg>`
}

export function createVectorDrawable(shapes: Shape[]): string {
  const paths = shapes.map(({ pathData, color, strokeWidth }) => {
    const paint =
      strokeWidth === null
        ? `android:fillColor="${color}"`
        : `android:strokeColor="${color}" android:strokeWidth="${strokeWidth}"`
    return `        <path ${paint} android:pathData="${pathData}" />`
  })
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${DISC_DIAMETER}dp" android:height="${DISC_DIAMETER}dp"
    android:viewportWidth="${DISC_DIAMETER}" android:viewportHeight="${DISC_DIAMETER}">
    <group android:translateX="${DISC_RADIUS}" android:translateY="${DISC_RADIUS}">
${paths.join('\n')}
    </group>
</vector>`
}
