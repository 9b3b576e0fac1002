import { PRESETS } from '@/domain/synth/presets/presetGroups'
import { commonText } from '@/lang/common'

import { startTestApp } from '../../../tests/support/testApp'
import { deletePatch, editSound, loadPatch, renamePatch, savePatch, selectIsPatchEdited } from './patches'

const getState = (app) => app.stores.synth.getState()
const getStateAfterRestart = async (app) => getState(await startTestApp(app.services))
const setMix = (app, oscMix) => editSound(app, (draft) => (draft.oscMix = oscMix))

async function startWithSavedPatch() {
  const app = await startTestApp()
  setMix(app, 0.75)
  await savePatch(app, 'Mine')
  return { app, patch: getState(app).userPatches[0] }
}

test('the working patch persists across a restart', async () => {
  const app = await startTestApp()

  setMix(app, 0.75)

  expect((await getStateAfterRestart(app)).workingPatch.sound.oscMix).toBe(0.75)
})

test('an unchanged preset does not count as edited after a restart', async () => {
  const app = await startTestApp()

  loadPatch(app, PRESETS.bass[0])

  expect(selectIsPatchEdited(await getStateAfterRestart(app))).toBe(false)
})

test('a saved patch persists across a restart', async () => {
  const { app } = await startWithSavedPatch()

  expect((await getStateAfterRestart(app)).userPatches).toMatchObject([{ name: 'Mine', sound: { oscMix: 0.75 } }])
})

test('a second patch with the same name is numbered', async () => {
  const { app } = await startWithSavedPatch()

  await savePatch(app, 'Mine')

  expect(getState(app).userPatches.map(({ name }) => name)).toEqual(['Mine', 'Mine 2'])
})

test('renaming a patch does not save the edits of the working patch', async () => {
  const { app, patch } = await startWithSavedPatch()
  setMix(app, 0.1)

  await renamePatch(app, patch, 'Renamed')

  expect((await getStateAfterRestart(app)).userPatches).toMatchObject([{ name: 'Renamed', sound: { oscMix: 0.75 } }])
})

test('a deleted patch stays deleted after a restart', async () => {
  const { app, patch } = await startWithSavedPatch()

  await deletePatch(app, patch.id)

  expect((await getStateAfterRestart(app)).userPatches).toEqual([])
})

test('loading a preset over unsaved edits can be undone', async () => {
  const app = await startTestApp()
  setMix(app, 0.75)
  loadPatch(app, PRESETS.bass[0])

  app.stores.toast.getState().message.action.onPress()

  expect(getState(app).workingPatch.sound.oscMix).toBe(0.75)
})

describe('a patch that cannot be written', () => {
  let app

  beforeAll(async () => {
    app = await startTestApp()
    app.services.controls.faults.setState({ isStorageFull: true })
    await savePatch(app, 'Mine')
  })

  test('is reported', () => {
    expect(app.stores.toast.getState().message.text).toBe(commonText.saveFailed)
  })

  test('is not listed', () => {
    expect(getState(app).userPatches).toEqual([])
  })
})
