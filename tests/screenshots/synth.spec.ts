import { getButton, tapButton } from '../support/preview/actions'
import { expect, seedStorage, setFaults, test } from '../support/preview/fixtures'
import { saveScreenshot } from '../support/preview/screenshot'
import {
  getKeyPoint,
  openSynth,
  openSynthFromArranger,
  selectOneBarTake,
  tapOption,
  tapTab,
} from '../support/preview/synth'

test('synth tabs @main', async ({ page, topScreen, touch }) => {
  await openSynth(topScreen)
  await touch.pressAt(await getKeyPoint(topScreen, 'F4'))
  await saveScreenshot(page, 'synth-oscillators')
  await touch.releaseTouches()
  for (const tab of ['Filter', 'Volume', 'LFO', 'Arp']) {
    await tapTab(topScreen, tab)
    await saveScreenshot(page, `synth-${tab.toLowerCase()}`)
  }
  await tapOption(topScreen, 'Arp direction', 'Up-down')
  await saveScreenshot(page, 'synth-arp-on')
  await tapButton(topScreen, 'Sound: Icy Pluck, edited')
  await saveScreenshot(page, 'synth-sounds')
})

test('synth sounds of the user', async ({ page, topScreen }) => {
  const longName = 'The coldest pluck that I have ever made on the late night bus'.slice(0, 60)
  await openSynth(topScreen)
  await tapButton(topScreen, 'Sound: Icy Pluck')
  await tapOption(topScreen, 'Sound groups', 'My sounds')
  await saveScreenshot(page, 'synth-sounds-empty')
  await tapButton(topScreen, 'Save as new sound')
  await topScreen.getByRole('textbox').fill(longName)
  await tapButton(topScreen, 'Save')
  await saveScreenshot(page, 'synth-sounds-saved')
  await tapButton(topScreen, `More for ${longName}`)
  await saveScreenshot(page, 'synth-sounds-menu')
  await tapButton(topScreen, 'Delete')
  await saveScreenshot(page, 'synth-sounds-delete')
})

test('synth sound that cannot be read', async ({ page, topScreen }) => {
  await seedStorage(page, { 'patch/newer': JSON.stringify({ formatVersion: 2, name: 'Future Bass' }) })
  await openSynth(topScreen)
  await tapButton(topScreen, 'Sound: Icy Pluck')
  await tapOption(topScreen, 'Sound groups', 'My sounds')
  await saveScreenshot(page, 'synth-sounds-unreadable')
})

test('synth take @main', async ({ page, topScreen, touch }) => {
  await openSynth(topScreen)
  await tapTab(topScreen, 'Arp')
  await tapOption(topScreen, 'Arp direction', 'Up')
  await tapButton(topScreen, 'Recording options, 2 bars')
  await saveScreenshot(page, 'synth-take-options')
  await tapButton(topScreen, 'Close')
  await tapButton(topScreen, 'Record sample')
  await saveScreenshot(page, 'synth-take-count-in')
  await touch.pressAt(await getKeyPoint(topScreen, 'C4'), await getKeyPoint(topScreen, 'G4'))
  await topScreen.getByText(/Recording bar/).waitFor()
  await saveScreenshot(page, 'synth-take-recording')
  await getButton(topScreen, 'Retake').waitFor()
  await touch.releaseTouches()
  await expect(getButton(topScreen, 'Save')).toBeEnabled()
  await saveScreenshot(page, 'synth-take-review')
  await tapButton(topScreen, 'Save')
  await openSynthFromArranger(topScreen)
  await topScreen.getByRole('switch', { name: 'Play along with the song' }).tap()
  await expect(topScreen.getByRole('status')).toBeHidden()
  await saveScreenshot(page, 'synth-backing-loop')
})

test('synth take that is silent', async ({ page, topScreen }) => {
  await openSynth(topScreen)
  await selectOneBarTake(topScreen)
  await tapButton(topScreen, 'Record sample')
  await getButton(topScreen, 'Retake').waitFor()
  await saveScreenshot(page, 'synth-take-silent')
})

test('synth take that cannot be saved', async ({ page, topScreen, touch }) => {
  await openSynth(topScreen)
  await tapButton(topScreen, 'Record sample')
  await touch.pressAt(await getKeyPoint(topScreen, 'C4'))
  await getButton(topScreen, 'Retake').waitFor()
  await touch.releaseTouches()
  await setFaults(page, { isStorageFull: true })
  await tapButton(topScreen, 'Save')
  await saveScreenshot(page, 'synth-take-save-failed')
  await tapButton(topScreen, 'Close')
  await saveScreenshot(page, 'synth-take-discard')
})
