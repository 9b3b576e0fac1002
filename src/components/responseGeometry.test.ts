import { createResponseCurve } from './responseGeometry'

test('the curve reaches the top of a narrow peak', () => {
  const curve = createResponseCurve([{ type: 'peaking', frequencyHz: 1234, q: 8, gainDb: 18 }], { min: -18, max: 18 })

  expect(Math.max(...curve.map(({ y }) => y))).toBeCloseTo(1, 6)
})
