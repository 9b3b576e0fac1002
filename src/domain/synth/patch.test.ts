import { BASIC_SOUND, patchSchema } from './patch'

test.each([
  { group: 'osc1', field: 'octave', min: -2, max: 2 },
  { group: 'osc1', field: 'detuneCents', min: -100, max: 100 },
  { group: 'arp', field: 'octaves', min: 1, max: 5 },
])('accepts $group $field only from $min to $max', ({ group, field, min, max }) => {
  const isAccepted = (value) =>
    patchSchema.shape.sound.safeParse({ ...BASIC_SOUND, [group]: { ...BASIC_SOUND[group], [field]: value } }).success

  expect([min - 1, min, max, max + 1].filter(isAccepted)).toEqual([min, max])
})
