import { createEffectSlot } from './effectPresets'
import { EFFECT_TYPES, effectSlotSchema, isParameterActive, setParameterValues } from './effectSlot'

test.each(EFFECT_TYPES)('the schema accepts a default %s', (type) => {
  expect(effectSlotSchema.safeParse(createEffectSlot(type)).success).toBe(true)
})

test.each([
  ['a value above its range', { feedback: 1 }],
  ['a missing parameter', { mix: undefined }],
  ['a fractional note value index', { time: 1.5 }],
])('the schema rejects %s', (_, params) => {
  const slot = createEffectSlot('echo')
  const storedSlot = JSON.parse(JSON.stringify({ ...slot, params: { ...slot.params, ...params } }))

  expect(effectSlotSchema.safeParse(storedSlot).success).toBe(false)
})

test.each([
  [50_000, 10_000],
  [-Infinity, 300],
  [NaN, 2000],
])('a reverb decay of %d ms is stored as %d ms', (decayMs, expectedMs) => {
  expect(setParameterValues(createEffectSlot('reverb'), { decayMs }).params.decayMs).toBe(expectedMs)
})

test('a parameter of another effect type is ignored', () => {
  const slot = createEffectSlot('reverb')

  expect(setParameterValues(slot, { driveDb: 6 })).toBe(slot)
})

test('the rate of a garble is inactive while it is synced', () => {
  expect(isParameterActive(createEffectSlot('garble', 'sixteenthChop'), 'rateHz')).toBe(false)
})
