import { createEffectSlot } from '@/domain/effects/effectPresets'

import { getEffectSummary } from './effectSummary'

test.each([
  [{}, 'Flat'],
  [{ lowCutEnabled: 1 }, 'Low cut'],
  [{ lowGainDb: 3 }, '1 band'],
  [{ lowCutEnabled: 1, lowGainDb: 1, lowMidGainDb: 1, highMidGainDb: 1, highGainDb: 1 }, '4 bands + low cut'],
])('summarizes an EQ with %j as "%s"', (values, expectedSummary) => {
  expect(getEffectSummary(createEffectSlot('paramEq', values))).toBe(expectedSummary)
})
