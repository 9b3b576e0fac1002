import { listRulerTicks } from './rulerTicks'

function listLabels(overrides) {
  return listRulerTicks({ startX: 0, endX: 200, beatsPerBar: 4, ...overrides }).flatMap((tick) => tick.label ?? [])
}

test('bars in the range are numbered from 1', () => {
  expect(listLabels({ startX: 70, pointsPerBeat: 10 })).toEqual(['3', '4', '5'])
})

test('narrow bars are numbered in steps of a power of two', () => {
  expect(listLabels({ pointsPerBeat: 1.5 })).toEqual(['1', '9', '17', '25', '33'])
})

test('wide beats are numbered within their bar', () => {
  expect(listLabels({ pointsPerBeat: 50, beatsPerBar: 3 })).toEqual(['1', '1.2', '1.3', '2'])
})
