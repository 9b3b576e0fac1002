// The drawing on each pack's cover, in a 100 × 100 view box.
import type { PackMotif } from '@/domain/packManifest'

interface MotifShape {
  path: string
  opacity: number
  /** Absent for a filled shape. */
  strokeWidth?: number
}

function repeatShape(count: number, createShape: (index: number) => MotifShape): MotifShape[] {
  return Array.from({ length: count }, (_, index) => createShape(index))
}

function createCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`
}

function createBoxPath(x: number, y: number, width: number, height: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 0 1`
  return (
    `M${x + radius} ${y}H${x + width - radius}${arc} ${radius} ${radius}V${y + height - radius}` +
    `${arc} ${-radius} ${radius}H${x + radius}${arc} ${-radius} ${-radius}V${y + radius}${arc} ${radius} ${-radius}Z`
  )
}

function createStarPath(x: number, y: number, radius: number): string {
  const curve = `Q${x} ${y}`
  return `M${x} ${y - radius}${curve} ${x + radius} ${y}${curve} ${x} ${y + radius}${curve} ${x - radius} ${y}${curve} ${x} ${y - radius}Z`
}

function createBoltPath(x: number, y: number, scale: number): string {
  const offsets = [-13, 20, 9, 0, -4, 14, 14, -21, -9, 0].map((offset) => offset * scale)
  return `M${x} ${y}l${offsets.join(' ')}Z`
}

const LIT_PAD_INDICES = [0, 3, 6, 8, 11, 14]

export const MOTIF_SHAPES: Record<PackMotif, readonly MotifShape[]> = {
  pads: repeatShape(16, (index) => ({
    path: createBoxPath(14 + (index % 4) * 19, 14 + Math.floor(index / 4) * 19, 15, 15, 4),
    opacity: LIT_PAD_INDICES.includes(index) ? 0.92 : 0.2,
  })),
  rings: [
    { path: createCirclePath(50, 50, 10), opacity: 0.92 },
    ...repeatShape(6, (index) => ({
      path: createCirclePath(50, 50, 17 + index * 8.5),
      opacity: 0.85 - index * 0.13,
      strokeWidth: 4 - index * 0.55,
    })),
  ],
  slides: repeatShape(7, (index) => ({
    path: `M-2 ${50 + index * 6.5}h${24 + index * 2}c20 0 14 -36 34 -36H102`,
    opacity: 0.92 - index * 0.125,
    strokeWidth: 3,
  })),
  tape: [
    { path: createBoxPath(11, 24, 78, 52, 6), opacity: 0.92, strokeWidth: 2.6 },
    { path: createBoxPath(22, 38, 56, 20, 10), opacity: 0.24 },
    { path: createCirclePath(33, 48, 5.5) + createCirclePath(67, 48, 5.5), opacity: 0.92, strokeWidth: 2.6 },
    { path: 'M27 76l5 -10h36l5 10M22 31.5h56', opacity: 0.55, strokeWidth: 2.2 },
  ],
  keys: [
    ...repeatShape(5, (index) => ({
      path: createBoxPath(12 + index * 15.6, 54, 13.6, 30, 3.5),
      opacity: index % 2 === 0 ? 0.92 : 0.3,
    })),
    ...repeatShape(4, (index) => ({
      path: createBoxPath(21.6 + index * 15.6, 16, 10, 35, 3.5),
      opacity: index === 1 ? 0.92 : 0.3,
    })),
  ],
  ramp: repeatShape(14, (index) => ({
    path: `M${12 + index * 5.85} 86v${-(2 + 70 * (index / 13) ** 2.2)}`,
    opacity: 0.32 + index * 0.046,
    strokeWidth: 3.2,
  })),
  bolts: [
    { path: createBoltPath(22, 18, 1), opacity: 0.3 },
    { path: createBoltPath(84, 48, 1), opacity: 0.3 },
    { path: createBoltPath(58, 12, 2.25), opacity: 0.92 },
  ],
  stars: [
    { path: createStarPath(44, 54, 32), opacity: 0.92 },
    { path: createStarPath(75, 25, 14), opacity: 0.65 },
    { path: createStarPath(77, 78, 9), opacity: 0.45 },
    { path: createStarPath(20, 20, 7), opacity: 0.45 },
    {
      path: createCirclePath(16, 82, 1.6) + createCirclePath(88, 53, 1.4) + createCirclePath(52, 12, 1.4),
      opacity: 0.5,
    },
  ],
  waves: repeatShape(7, (index) => ({
    path: `M${-30 + index * 3} ${17 + index * 11}q12.5 ${-16 + Math.abs(index - 3) * 4} 25 0t25 0 25 0 25 0 25 0 25 0`,
    opacity: 0.92 - Math.abs(index - 3) * 0.23,
    strokeWidth: 3,
  })),
  chevrons: repeatShape(5, (index) => ({
    path: `M20 ${15 + index * 12.5}l30 20l30 -20`,
    opacity: 0.2 + index * 0.18,
    strokeWidth: 3 + index * 0.7,
  })),
}
