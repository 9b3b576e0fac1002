// Each timed stage takes a share of the graph's width that follows its knob, so short times stay easy to drag.
import type { UnitPoint } from '@/components/usePointDrag'
import { convertPositionToValue, convertValueToPosition, type ValueScale } from '@/components/valueScale'
import { UNIT_RANGE } from '@/domain/range'
import { ATTACK_SECONDS_RANGE, DECAY_SECONDS_RANGE, type Envelope, RELEASE_SECONDS_RANGE } from '@/domain/synth/patch'
import { TIME_CONSTANTS_PER_STAGE } from '@/domain/synth/voiceParameters'

export const ENVELOPE_STAGES = ['a', 'd', 's', 'r'] as const
type EnvelopeStage = (typeof ENVELOPE_STAGES)[number]

export const STAGE_SCALES: Record<EnvelopeStage, ValueScale> = {
  a: { ...ATTACK_SECONDS_RANGE, scale: 'logarithmic' },
  d: { ...DECAY_SECONDS_RANGE, scale: 'logarithmic' },
  s: UNIT_RANGE,
  r: { ...RELEASE_SECONDS_RANGE, scale: 'logarithmic' },
}

const START_X = 0.025
const RELEASE_X = 0.68
const STAGE_WIDTH_RANGE = { min: 0.03, max: 0.28 }
const LEVEL_Y_RANGE = { min: 0.14, max: 0.86 }
const CURVE_POINT_COUNT = 16

export function getHandlePoints(envelope: Envelope): Record<EnvelopeStage, UnitPoint> {
  const getWidth = (stage: EnvelopeStage): number =>
    convertPositionToValue(convertValueToPosition(envelope[stage], STAGE_SCALES[stage]), STAGE_WIDTH_RANGE)
  const sustainY = convertPositionToValue(envelope.s, LEVEL_Y_RANGE)
  return {
    a: { x: START_X + getWidth('a'), y: LEVEL_Y_RANGE.max },
    d: { x: START_X + getWidth('a') + getWidth('d'), y: sustainY },
    s: { x: RELEASE_X, y: sustainY },
    r: { x: RELEASE_X + getWidth('r'), y: LEVEL_Y_RANGE.min },
  }
}

function createExponentialCurve(start: UnitPoint, end: UnitPoint): UnitPoint[] {
  return Array.from({ length: CURVE_POINT_COUNT }, (_, index) => ({
    x: start.x + ((end.x - start.x) * index) / CURVE_POINT_COUNT,
    y: end.y + (start.y - end.y) * Math.exp((-TIME_CONSTANTS_PER_STAGE * index) / CURVE_POINT_COUNT),
  }))
}

export function createEnvelopeCurve(envelope: Envelope): UnitPoint[] {
  const { a, d, s, r } = getHandlePoints(envelope)
  const y = LEVEL_Y_RANGE.min
  return [
    { x: 0, y },
    { x: START_X, y },
    ...createExponentialCurve(a, d),
    d,
    ...createExponentialCurve(s, r),
    r,
    { x: 1, y },
  ]
}

/** The decay's handle sets the sustain level too. */
export function moveHandle(envelope: Envelope, stage: EnvelopeStage, point: UnitPoint): Envelope {
  const sustain = convertValueToPosition(point.y, LEVEL_Y_RANGE)
  if (stage === 's') return { ...envelope, s: sustain }
  const startX = { a: START_X, d: getHandlePoints(envelope).a.x, r: RELEASE_X }[stage]
  const seconds = convertPositionToValue(
    convertValueToPosition(point.x - startX, STAGE_WIDTH_RANGE),
    STAGE_SCALES[stage],
  )
  return { ...envelope, [stage]: seconds, s: stage === 'd' ? sustain : envelope.s }
}
