import { setEffectBypass } from '@/domain/effects/chainEdits'
import { createEffectSlot } from '@/domain/effects/effectPresets'

import { buildProject, buildTrack } from '../../../tests/support/factories'
import { startTestApp } from '../../../tests/support/testApp'
import { editProject, getOpenProject, openProject, undoEdit } from '../editor/editor'
import { putProject } from '../projects/projects'
import { removeEffectWithUndo } from './removeEffectWithUndo'

const ECHO = createEffectSlot('echo')
const REVERB = createEffectSlot('reverb')

async function removeEcho() {
  const app = await startTestApp()
  putProject(app, buildProject({ id: 'project', tracks: [buildTrack({ id: 'track', effects: [ECHO, REVERB] })] }))
  openProject(app, 'project')
  removeEffectWithUndo(app, { trackId: 'track', effectId: ECHO.id })
  return { app, pressUndo: app.stores.toast.getState().message.action.onPress }
}

test('the toast restores the effect at its index', async () => {
  const { app, pressUndo } = await removeEcho()

  pressUndo()

  expect(getOpenProject(app).tracks[0].effects).toEqual([ECHO, REVERB])
})

test('the toast does not revert a later edit', async () => {
  const { app, pressUndo } = await removeEcho()
  editProject(app, (project) => setEffectBypass(project, { trackId: 'track', effectId: REVERB.id }, true))

  pressUndo()

  expect(getOpenProject(app).tracks[0].effects).toEqual([ECHO, { ...REVERB, bypass: true }])
})

test('the toast does not duplicate an effect that the undo history already restored', async () => {
  const { app, pressUndo } = await removeEcho()
  undoEdit(app)

  pressUndo()

  expect(getOpenProject(app).tracks[0].effects).toEqual([ECHO, REVERB])
})
