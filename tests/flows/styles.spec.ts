import { convertFramesToMs } from '@/domain/time'

import { tapButton } from '../support/preview/actions'
import { openSeededProject } from '../support/preview/arranger'
import { captureAudio } from '../support/preview/audio'
import { exportSong, receiveSharedFiles } from '../support/preview/exports'
import { expect, readOpenProject, readPlaybackState, test } from '../support/preview/fixtures'
import { startGestureCounter } from '../support/preview/touch'
import { measureRms } from '../support/signal/measure'
import { parseWav } from '../support/signal/wav'
import { buildStyledProject, getPartNotes, getPartTrack } from '../support/styledProject'

function tapStyle(topScreen, name) {
  return topScreen.getByRole('radio', { name }).tap()
}

async function auditionStyle(topScreen, name) {
  await tapButton(topScreen, 'New project')
  await tapStyle(topScreen, name)
}

async function readAuditionId(page) {
  return (await readPlaybackState(page)).auditionId
}

function waitForLoudOutput(page) {
  return expect
    .poll(async () => measureRms((await captureAudio(page, 11_025))[0]), { timeout: 30_000 })
    .toBeGreaterThan(0.1)
}

test('plays a full beat within 4 taps of a fresh install', async ({ page, topScreen }) => {
  const readTapCount = await startGestureCounter(page)

  await auditionStyle(topScreen, 'Drill')
  await tapButton(topScreen, 'Create')
  await tapButton(topScreen, 'Play')

  await waitForLoudOutput(page)
  expect((await readOpenProject(page)).tracks).toHaveLength(8)
  expect(await readTapCount()).toBe(4)
})

test('shares a full song within 10 taps of a fresh install', async ({ page, topScreen }) => {
  const readTapCount = await startGestureCounter(page)

  await auditionStyle(topScreen, 'Phonk')
  await tapButton(topScreen, 'Create')
  await tapButton(topScreen, 'Make it a song')
  await tapButton(topScreen, 'Export and share')
  await exportSong(topScreen)
  const [file] = await receiveSharedFiles(topScreen, 'Share now')

  const [left] = parseWav(file.bytes).channels
  expect(convertFramesToMs(left.length)).toBeGreaterThan(120_000)
  expect(measureRms(left)).toBeGreaterThan(0.1)
  expect(await readTapCount()).toBeLessThanOrEqual(10)
})

test('auditions a style when it is tapped', async ({ page, topScreen }) => {
  await auditionStyle(topScreen, 'Rage')

  await waitForLoudOutput(page)
})

test('auditions another beat after Shuffle', async ({ page, topScreen }) => {
  await auditionStyle(topScreen, 'Melodic')
  await expect.poll(() => readAuditionId(page)).not.toBeNull()
  const firstAuditionId = await readAuditionId(page)

  await tapButton(topScreen, 'Shuffle')

  await expect.poll(async () => [null, firstAuditionId].includes(await readAuditionId(page))).toBe(false)
})

test('stops the audition when the sheet closes', async ({ page, topScreen }) => {
  await auditionStyle(topScreen, 'Dark Trap')
  await expect.poll(() => readAuditionId(page)).not.toBeNull()

  await tapButton(topScreen, 'Close')

  await expect.poll(() => readAuditionId(page)).toBeNull()
})

test('generates one track again from its menu', async ({ page, topScreen }) => {
  const project = buildStyledProject('darkTrap')
  await openSeededProject(page, topScreen, project)

  await tapButton(topScreen, `More for ${getPartTrack(project, 'melody').name}`)
  await tapButton(topScreen, 'Generate again')

  await expect
    .poll(async () => getPartNotes(await readOpenProject(page), 'melody'))
    .not.toEqual(getPartNotes(project, 'melody'))
})

test('asks before a song from one section replaces the other clips', async ({ page, topScreen }) => {
  const sections = [{ id: 'verse', kind: 'verse', startBar: 4, endBar: 8 }]
  await openSeededProject(page, topScreen, { ...buildStyledProject('rage'), sections })

  await tapButton(topScreen, 'Verse section, Bars 5–8')
  await tapButton(topScreen, 'Make a song from this section')

  await expect(topScreen.getByText('The song is built from bars 5–8')).toBeVisible()
  expect((await readOpenProject(page)).sections).toEqual(sections)
})
