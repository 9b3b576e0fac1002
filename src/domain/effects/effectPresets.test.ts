import { createEffectSlot, findMatchingPreset, listPresets } from './effectPresets'
import { EFFECT_TYPES, setParameterValues } from './effectSlot'

test.each(EFFECT_TYPES)('%s has at least three distinct presets', (type) => {
  const distinctParams = new Set(listPresets(type).map(({ params }) => JSON.stringify(params)))

  expect(distinctParams.size).toBeGreaterThanOrEqual(3)
})

test('a slot matches the preset that it was created from', () => {
  expect(findMatchingPreset(createEffectSlot('reverb', 'darkHall')).id).toBe('darkHall')
})

test('an edited slot matches no preset', () => {
  expect(findMatchingPreset(setParameterValues(createEffectSlot('reverb', 'darkHall'), { mix: 1 }))).toBeUndefined()
})
