import { buildProject } from '../../../tests/support/factories'
import { buildStyledProject } from '../../../tests/support/styledProject'
import { startTestApp } from '../../../tests/support/testApp'
import { getOpenProject, openProject, undoEdit } from '../editor/editor'
import { addProject } from '../projects/projects'
import { arrangeSong, regenerateProjectTrack } from './styles'

async function startAppWithProject(project) {
  const app = await startTestApp()
  addProject(app, project)
  openProject(app, project.id)
  return app
}

test.each([
  ['an arrangement', (app) => arrangeSong(app)],
  ['a regenerated track', (app) => regenerateProjectTrack(app, getOpenProject(app).tracks[0].id)],
])('reverts %s with one undo', async (_, runAction) => {
  const project = buildStyledProject('phonk')
  const app = await startAppWithProject(project)
  runAction(app)
  expect(getOpenProject(app).tracks).not.toBe(project.tracks)

  undoEdit(app)

  expect(getOpenProject(app)).toEqual({ ...project, updatedAt: expect.any(String) })
})

test('explains why an empty project cannot be arranged', async () => {
  const app = await startAppWithProject(buildProject())

  arrangeSong(app)

  expect(app.stores.toast.getState().message.text).toBe('Add a few sounds first, then make them a song.')
})

test('keeps the timeline when the bars to arrange have no clips', async () => {
  const project = buildStyledProject('phonk')
  const app = await startAppWithProject(project)

  arrangeSong(app, { startBar: 8, endBar: 12 })

  expect(getOpenProject(app).tracks).toBe(project.tracks)
})
