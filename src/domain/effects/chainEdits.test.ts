import { buildProject, buildTrack } from '../../../tests/support/factories'
import { addEffect, moveEffect, removeEffect, setEffectBypass, setEffectParams } from './chainEdits'
import { createEffectSlot } from './effectPresets'

const ADDRESS_B = { trackId: 'track', effectId: 'b' }

function buildSlot(id) {
  return { ...createEffectSlot('reverb', { mix: 0.5 }), id }
}

/** Each character of `ids` is the id of one slot. */
function buildChainProject(ids) {
  return buildProject({ tracks: [buildTrack({ id: 'track', effects: [...ids].map(buildSlot) })] })
}

function getSlotIds(project) {
  return project.tracks[0].effects.map(({ id }) => id).join('')
}

test('adds an effect at the end of the chain', () => {
  expect(getSlotIds(addEffect(buildChainProject('ab'), 'track', buildSlot('c')))).toBe('abc')
})

test('removes an effect', () => {
  expect(getSlotIds(removeEffect(buildChainProject('abc'), ADDRESS_B))).toBe('ac')
})

test.each([
  [0, 'bacd'],
  [2, 'acbd'],
  [99, 'acdb'],
])('moves an effect to index %d', (targetIndex, expectedIds) => {
  expect(getSlotIds(moveEffect(buildChainProject('abcd'), ADDRESS_B, targetIndex))).toBe(expectedIds)
})

test('changes the parameters of one slot only', () => {
  const project = setEffectParams(buildChainProject('ab'), ADDRESS_B, { mix: 1 })

  expect(project.tracks[0].effects.map(({ params }) => params.mix)).toEqual([0.5, 1])
})

test.each([
  ['adding a ninth effect', (project) => addEffect(project, 'track', buildSlot('i'))],
  ['removing an unknown effect', (project) => removeEffect(project, { trackId: 'track', effectId: 'z' })],
  ['moving an effect to its own index', (project) => moveEffect(project, ADDRESS_B, 1)],
  ['setting the current bypass', (project) => setEffectBypass(project, ADDRESS_B, false)],
  ['setting the current value', (project) => setEffectParams(project, ADDRESS_B, { mix: 0.5 })],
])('%s returns the same project', (_, applyEdit) => {
  const project = buildChainProject('abcdefgh')

  expect(applyEdit(project)).toBe(project)
})
