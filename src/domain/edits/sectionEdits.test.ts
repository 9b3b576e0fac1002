import { buildProject } from '../../../tests/support/factories'
import { addSection, createSectionFromBar, resizeSection } from './sectionEdits'

const INTRO = { id: 'intro', kind: 'intro', startBar: 0, endBar: 2 }
const HOOK = { id: 'hook', kind: 'hook', startBar: 4, endBar: 8 }

test('a new section starts at the first unlabeled bar', () => {
  expect(createSectionFromBar([INTRO, HOOK], 5)).toMatchObject({ kind: 'verse', startBar: 8, endBar: 12 })
})

test('an added section ends where the next one starts', () => {
  const project = addSection(buildProject({ sections: [HOOK] }), { ...INTRO, endBar: 6 })

  expect(project.sections).toEqual([{ ...INTRO, endBar: 4 }, HOOK])
})

test('a resized section stops at its neighbor', () => {
  const project = resizeSection(buildProject({ sections: [INTRO, HOOK] }), 'hook', { startBar: 0, endBar: 8 })

  expect(project.sections[1].startBar).toBe(2)
})
