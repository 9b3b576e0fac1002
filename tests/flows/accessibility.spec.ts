import { expectNamedControls } from '../support/preview/accessibility'
import { tapButton } from '../support/preview/actions'
import { closeSheet, openSeededProject } from '../support/preview/arranger'
import { expect, test } from '../support/preview/fixtures'
import { openPatternEditor } from '../support/preview/patterns'
import { openSynth, tapTab } from '../support/preview/synth'
import { buildStyledProject } from '../support/styledProject'
import { buildTrapBeat } from '../support/trapBeat'

async function checkScreens(page, topScreen, titlesByButtonName) {
  for (const [buttonName, title] of Object.entries(titlesByButtonName)) {
    await tapButton(topScreen, buttonName)
    await topScreen.getByRole('heading', { name: title, exact: true }).waitFor()
    await expectNamedControls(page)
    await tapButton(topScreen, 'Back')
  }
}

async function checkSheets(page, topScreen, buttonNames) {
  for (const name of buttonNames) {
    await topScreen.getByRole('button', { name }).first().tap()
    await topScreen.getByRole('dialog').waitFor()
    await expectNamedControls(page)
    await closeSheet(topScreen)
  }
}

async function checkTabs(page, topScreen, tabNames) {
  for (const name of tabNames) {
    await tapTab(topScreen, name)
    await topScreen.getByRole('tab', { name, selected: true }).waitFor()
    await expectNamedControls(page)
  }
}

test('the name check rejects a button that holds only an icon', async ({ page, topScreen }) => {
  await topScreen.getByLabel('Settings').evaluate((button) => button.removeAttribute('aria-label'))

  await expect(expectNamedControls(page)).rejects.toThrow('controls without an accessible name')
})

test('controls are named on the song list and what it opens', async ({ page, topScreen }) => {
  await expectNamedControls(page)
  await checkSheets(page, topScreen, ['New project'])
  await checkScreens(page, topScreen, { Library: 'Library', Settings: 'Settings', Help: 'Help' })
})

test('controls are named on the arranger and what it opens', async ({ page, topScreen }) => {
  await openSeededProject(page, topScreen, buildStyledProject('drill', 3))

  await expectNamedControls(page)
  await checkSheets(page, topScreen, [/^Tempo, /, 'Metronome', 'Add track', 'Mixer', /^Effects for /])
  await checkScreens(page, topScreen, { 'Export and share': 'Export' })
})

test('controls are named in the pattern editor', async ({ page, topScreen }) => {
  await openPatternEditor(page, topScreen, buildTrapBeat())

  await checkTabs(page, topScreen, ['Steps', 'Notes'])
})

test('controls are named in the synth', async ({ page, topScreen }) => {
  await openSynth(topScreen)

  await checkTabs(page, topScreen, ['Osc', 'Filter', 'Volume', 'Arp', 'LFO'])
})
