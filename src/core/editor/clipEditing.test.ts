import { getBundledSample } from '../../../tests/support/bundledSamples'
import { buildProject } from '../../../tests/support/factories'
import { startTestApp } from '../../../tests/support/testApp'
import { seekToBeat } from '../playback/transport'
import { putProject } from '../projects/projects'
import { changeLoopCount, duplicateSelectedClip, moveClipToAdjacentTrack, splitClipAtPlayhead } from './clipEditing'
import { closeProject, getOpenProject, openProject } from './editor'
import { addSampleToProject } from './sampleEditing'
import { showUndoToast } from './undoToast'

let app
let address

function getSelection() {
  return app.stores.editor.getState().selection
}

beforeEach(async () => {
  app = await startTestApp()
  putProject(app, buildProject({ id: 'project' }))
  openProject(app, 'project')
  addSampleToProject(app, getBundledSample('Hat Crisp'))
  const [track] = getOpenProject(app).tracks
  address = { trackId: track.id, clipId: track.clips[0].id }
})

afterEach(() => closeProject(app))

test('a sample is added to the target track at the grid line nearest to the playhead', () => {
  seekToBeat(app, 6.2)

  addSampleToProject(app, getBundledSample('Clap Dry'), { trackId: address.trackId })

  expect(getOpenProject(app).tracks).toMatchObject([{ clips: [{ startBeat: 0 }, { startBeat: 6 }] }])
})

test('duplicating twice creates consecutive clips', () => {
  duplicateSelectedClip(app, address)
  duplicateSelectedClip(app, getSelection())

  expect(getOpenProject(app).tracks[0].clips.map((clip) => clip.startBeat)).toEqual([0, 1, 2])
})

test('the selection follows a clip to another track', () => {
  addSampleToProject(app, getBundledSample('Clap Dry'))

  moveClipToAdjacentTrack(app, address, 1)

  expect(getSelection()).toEqual({ trackId: getOpenProject(app).tracks[1].id, clipId: address.clipId })
})

test('a split with the playhead outside the clip shows an instruction', () => {
  seekToBeat(app, 3)

  splitClipAtPlayhead(app, address)

  expect(app.stores.toast.getState().message.text).toBe('Put the playhead over the clip, then tap Split.')
})

test('an undo toast closes at the next edit', () => {
  showUndoToast(app, 'Deleted Kick')

  changeLoopCount(app, address, 2)

  expect(app.stores.toast.getState().message).toBeNull()
})
