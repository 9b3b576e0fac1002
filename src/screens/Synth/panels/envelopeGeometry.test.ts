import { ENVELOPE_STAGES, getHandlePoints, moveHandle } from './envelopeGeometry'

const ENVELOPE = { a: 0.05, d: 0.4, s: 0.3, r: 1.5 }

test.each(ENVELOPE_STAGES)('handle %s sets the value that is drawn at its position', (stage) => {
  const point = getHandlePoints({ ...ENVELOPE, [stage]: 0.8 })[stage]

  expect(moveHandle(ENVELOPE, stage, point)[stage]).toBeCloseTo(0.8)
})

test('a handle that is dragged to the corner stops at the limits', () => {
  expect(moveHandle(ENVELOPE, 'd', { x: 1, y: 1 })).toEqual({ ...ENVELOPE, d: 8, s: 1 })
})
