import { patchSchema } from '../patch'
import { PRESETS } from './presetGroups'

const ALL_PRESETS = Object.values(PRESETS).flat()

test('there are at least 24 different sounds', () => {
  expect(new Set(ALL_PRESETS.map(({ sound }) => JSON.stringify(sound))).size).toBeGreaterThanOrEqual(24)
})

test('every preset can be stored as a working patch', () => {
  expect(ALL_PRESETS.filter((preset) => !patchSchema.safeParse(preset).success)).toEqual([])
})
