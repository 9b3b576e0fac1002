import { listSectionBlocks } from './sectionBlocks'

test('sections and unlabeled bars cover the range and end at its limits', () => {
  const hook = { id: 'hook', kind: 'hook', startBar: 4, endBar: 8 }

  expect(listSectionBlocks([hook], { startX: 100, endX: 500, pointsPerBeat: 10, beatsPerBar: 4 })).toMatchObject([
    { section: null, left: 100, width: 60 },
    { section: hook, left: 160, width: 160 },
    { section: null, left: 320, width: 180 },
  ])
})
