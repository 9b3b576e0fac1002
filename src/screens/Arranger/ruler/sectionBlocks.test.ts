import { findTappedSection, listSectionBlocks } from './sectionBlocks'

test('sections and unlabeled bars cover the range and end at its limits', () => {
  const hook = { id: 'hook', kind: 'hook', startBar: 4, endBar: 8 }

  expect(listSectionBlocks([hook], { startX: 100, endX: 500, pointsPerBeat: 10, beatsPerBar: 4 })).toMatchObject([
    { section: null, left: 100, width: 60 },
    { section: hook, left: 160, width: 160 },
    { section: null, left: 320, width: 180 },
  ])
})

test.each([
  { x: 80, expected: 'verse' },
  { x: 82, expected: 'hook' },
  { x: 128, expected: 'hook' },
  { x: 130, expected: undefined },
])('a tap at x = $x near a section from 100 to 110 finds $expected', ({ x, expected }) => {
  const pointsPerBar = 10
  const sections = [
    { id: 'verse', kind: 'verse', startBar: 0, endBar: 10 },
    { id: 'hook', kind: 'hook', startBar: 10, endBar: 11 },
  ]

  expect(findTappedSection(sections, x / pointsPerBar, pointsPerBar)?.id).toBe(expected)
})
