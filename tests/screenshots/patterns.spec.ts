import { buildNote, buildProject } from '../support/factories'
import { getButton, tapButton } from '../support/preview/actions'
import { expect, test } from '../support/preview/fixtures'
import { getStepPad, openPatternEditor } from '../support/preview/patterns'
import { saveScreenshot } from '../support/preview/screenshot'
import { buildPatternTrack, buildTrapBeat } from '../support/trapBeat'

test('step editor and its sheets @main', async ({ page, topScreen, touch }) => {
  await openPatternEditor(page, topScreen, buildTrapBeat())
  await topScreen.getByRole('radio', { name: 'Hat Crisp' }).tap()
  await getStepPad(topScreen, 7).scrollIntoViewIfNeeded()
  await touch.longPressOn(getStepPad(topScreen, 7))
  await saveScreenshot(page, 'pattern-steps')
  for (const [buttonName, sceneName] of [
    ['Roll shape', 'pattern-roll-shape'],
    ['Fill', 'pattern-fill'],
    ['Erase', 'pattern-erase'],
    ['Key and swing', 'pattern-key'],
  ]) {
    await tapButton(topScreen, buttonName)
    await saveScreenshot(page, sceneName)
    await tapButton(topScreen, 'Close')
  }
})

test('note editor @main', async ({ page, topScreen }) => {
  await openPatternEditor(page, topScreen, buildTrapBeat({ tracks: buildTrapBeat().tracks.toReversed() }))
  await getButton(topScreen, 'A♭1 at beat 3').tap()
  await saveScreenshot(page, 'pattern-notes')
  await tapButton(topScreen, 'Snap to 1/16')
  await saveScreenshot(page, 'pattern-snap')
})

test('empty, trimmed pattern with seven beats of triplets @main', async ({ page, topScreen }) => {
  const tracks = [buildPatternTrack('Hat Crisp', [], { lengthBeats: 7, trimEndBeat: 3 })]
  await openPatternEditor(page, topScreen, buildProject({ beatsPerBar: 7, tracks }))
  await topScreen.getByRole('switch', { name: 'Triplets' }).tap()
  await saveScreenshot(page, 'pattern-steps-empty')
  await topScreen.getByRole('tab', { name: 'Notes' }).tap()
  await saveScreenshot(page, 'pattern-notes-empty')
})

test('straight hi-hats on the triplet grid', async ({ page, topScreen }) => {
  await openPatternEditor(page, topScreen, buildTrapBeat(), 2)
  await topScreen.getByRole('switch', { name: 'Triplets' }).tap()
  await saveScreenshot(page, 'pattern-steps-triplets')
})

test('chord pattern that overlaps the next clip', async ({ page, topScreen }) => {
  const notes = [65, 68, 72].map((pitch) => buildNote({ pitch, lengthBeats: 2 }))
  const track = buildPatternTrack('Piano Grand', notes, { lengthBeats: 32 })
  const clips = [...track.clips, { ...track.clips[0], id: 'next', startBeat: 28 }]
  await openPatternEditor(page, topScreen, buildProject({ tracks: [{ ...track, clips }] }))
  await expect(topScreen.getByText('This pattern overlaps another clip')).toBeVisible()
  await saveScreenshot(page, 'pattern-overlapping')
})

test('pattern whose sound is missing', async ({ page, topScreen }) => {
  const tracks = [buildPatternTrack('Hat Crisp', [], { sampleId: 'deleted' })]
  await openPatternEditor(page, topScreen, buildProject({ tracks }))
  await expect(topScreen.getByText('This sound is missing')).toBeVisible()
  await saveScreenshot(page, 'pattern-missing-sound')
})
