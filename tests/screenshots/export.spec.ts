import { buildExportRecord, buildThreeTrackProject } from '../support/exports'
import { buildAudioClip, buildProject, buildTrack } from '../support/factories'
import { approveSignIn } from '../support/preview/accounts'
import { tapButton } from '../support/preview/actions'
import { exportSong, openExportScreen } from '../support/preview/exports'
import { expect, seedStorage, setFaults, test } from '../support/preview/fixtures'
import { saveScreenshot } from '../support/preview/screenshot'
import { buildSampleTrack } from '../support/sampleTrack'

const LONG_NAME = 'A Very Long Drive Home Through The City With No Signal At Al'
const UPLOAD = { title: 'Night Shift', isPublic: false }

function buildSong() {
  const tracks = [
    buildSampleTrack('Glass Bells', [{ loopCount: 4 }]),
    buildSampleTrack('Hat Runner', [{ startBeat: 8, loopCount: 6 }]),
    buildSampleTrack('Drums Bounce', [{ startBeat: 16, loopCount: 10 }]),
  ]
  return buildProject({ id: 'project', name: 'Night Shift', tracks })
}

function buildStoredExports() {
  const { mix } = buildExportRecord()
  const entries = [
    { name: 'Night Shift 2' },
    { name: 'Night Shift', format: 'm4a', shareState: 'failed', upload: UPLOAD },
    { name: 'Night Shift', shareState: 'uploaded', upload: UPLOAD, remoteUrl: 'https://audio.example/night-shift' },
    { name: 'Night Shift stems', kind: 'stems', stems: [mix, mix, mix] },
    { name: LONG_NAME, projectId: 'deleted' },
  ].map((fields, index) => {
    const createdAt = new Date(Date.now() - 8 ** index * 600_000).toISOString()
    return [`export/${index}`, JSON.stringify(buildExportRecord({ id: String(index), createdAt, ...fields }))]
  })
  return Object.fromEntries(entries)
}

/** Shows a state that passes too quickly to capture. */
function setExportsState(page, state) {
  return page.evaluate((changes) => window.previewApp.stores.exports.setState(changes), state)
}

function openAllExports(page) {
  return page.evaluate(() => window.previewApp.services.navigator.pushScreen('export', {}))
}

test('options and past exports @main', async ({ page, topScreen }) => {
  await seedStorage(page, buildStoredExports())
  await openExportScreen(page, topScreen, buildSong())
  await saveScreenshot(page, 'export')
  await topScreen.getByRole('radio', { name: 'Stems' }).tap()
  await saveScreenshot(page, 'export-stems')
  await topScreen.getByText('Night Shift.wav').scrollIntoViewIfNeeded()
  await saveScreenshot(page, 'export-list')
})

test('an export that is too large for email @main', async ({ page, topScreen }) => {
  await seedStorage(page, buildStoredExports())
  await openAllExports(page)
  await tapButton(topScreen, 'More for Night Shift stems')
  await tapButton(topScreen, 'Email')
  await saveScreenshot(page, 'export-large-email')
})

test('a running export', async ({ page, topScreen }) => {
  const job = { project: buildSong(), options: {}, phase: 'rendering', progress: 0.68 }
  await seedStorage(page, buildStoredExports())
  await openExportScreen(page, topScreen, job.project)
  await setExportsState(page, { job })
  await saveScreenshot(page, 'export-rendering')
  await setExportsState(page, { job: { ...job, project: buildProject() } })
  await saveScreenshot(page, 'export-busy')
})

test('a finished export @main', async ({ page, topScreen }) => {
  await openExportScreen(page, topScreen, buildThreeTrackProject({ name: LONG_NAME }))
  await exportSong(topScreen)
  await saveScreenshot(page, 'export-ready')
  await tapButton(topScreen, `Save ${LONG_NAME}.wav`)
  await saveScreenshot(page, 'export-save')
  await tapButton(topScreen, 'Close')
  await tapButton(topScreen, `Delete ${LONG_NAME}.wav`)
  await saveScreenshot(page, 'export-delete')
})

test('warnings and a failed write', async ({ page, topScreen }) => {
  const song = buildSong()
  const missingTrack = buildTrack({ clips: [buildAudioClip()] })
  await openExportScreen(page, topScreen, { ...song, tracks: [...song.tracks, missingTrack] })
  await setFaults(page, { isStorageFull: true })
  await tapButton(topScreen, 'Export song')
  await saveScreenshot(page, 'export-warnings')
  await tapButton(topScreen, 'Export anyway')
  await expect(topScreen.getByRole('alert')).toBeVisible()
  await saveScreenshot(page, 'export-failed')
})

test('songs that cannot be exported', async ({ page, topScreen }) => {
  await openExportScreen(page, topScreen, buildProject())
  await saveScreenshot(page, 'export-empty-song')
  await tapButton(topScreen, 'Back')
  const tracks = [buildSampleTrack('Glass Bells', [{ loopCount: 64 }])]
  await openExportScreen(page, topScreen, buildProject({ name: 'Marathon', bpm: 60, tracks }))
  await saveScreenshot(page, 'export-too-long')
})

test('exports of all songs', async ({ page }) => {
  await openAllExports(page)
  await saveScreenshot(page, 'exports-empty')
  await setExportsState(page, { status: 'loading' })
  await saveScreenshot(page, 'exports-loading')
  await setExportsState(page, { status: 'failed' })
  await saveScreenshot(page, 'exports-failed')
  await seedStorage(page, { ...buildStoredExports(), 'export/corrupt': '{' })
  await openAllExports(page)
  await saveScreenshot(page, 'exports')
})

test('uploading @main', async ({ page, topScreen }) => {
  await openExportScreen(page, topScreen)
  await exportSong(topScreen)
  await tapButton(topScreen, 'Upload')
  await saveScreenshot(page, 'export-upload')
  await setFaults(page, { isOffline: true })
  await saveScreenshot(page, 'export-upload-offline')
  await setFaults(page, { isOffline: false, upload: 'stalled' })
  await tapButton(topScreen, 'Connect and upload')
  await approveSignIn(topScreen)
  await expect(topScreen.getByText('Uploading… 20%')).toBeVisible()
  await saveScreenshot(page, 'export-uploading')
  await tapButton(topScreen, 'Cancel upload')
  await setFaults(page, { upload: 'normal' })
  await tapButton(topScreen, 'Upload')
  await tapButton(topScreen, 'Upload to SoundCloud')
  await expect(topScreen.getByText('On SoundCloud, private')).toBeVisible()
  await saveScreenshot(page, 'export-uploaded')
})

test('a build without uploads on a phone without mail', async ({ page, topScreen }) => {
  await openExportScreen(page, topScreen)
  await exportSong(topScreen)
  await page.evaluate(() => (window.previewApp.services.audioShare = null))
  await tapButton(topScreen, 'Upload')
  await saveScreenshot(page, 'export-upload-unavailable')
  await tapButton(topScreen, 'Cancel')
  await setFaults(page, { hasNoMailAccount: true })
  await tapButton(topScreen, 'Email')
  await saveScreenshot(page, 'export-no-mail')
})
