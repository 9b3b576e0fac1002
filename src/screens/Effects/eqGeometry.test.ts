import { createEffectSlot } from '@/domain/effects/effectPresets'

import { convertPointToBandValues, getHandlePoint } from './eqGeometry'

test.each([
  ['lowCut', { lowCutHz: 80, lowCutEnabled: 1 }],
  ['lowMid', { lowMidHz: 700, lowMidGainDb: -7.5 }],
  ['high', { highHz: 9000, highGainDb: 12 }],
])('the position of the %s handle converts back to its values', (bandId, values) => {
  expect(convertPointToBandValues(bandId, getHandlePoint(createEffectSlot('paramEq', values), bandId))).toEqual(values)
})
