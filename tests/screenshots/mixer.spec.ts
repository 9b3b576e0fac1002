import { createEffectSlot } from '@/domain/effects/effectPresets'

import { tapButton } from '../support/preview/actions'
import { expect, test } from '../support/preview/fixtures'
import { openMixer } from '../support/preview/mixing'
import { saveScreenshot } from '../support/preview/screenshot'
import { buildSampleTrack } from '../support/sampleTrack'

function buildTracks() {
  const clips = [{ loopCount: 64 }]
  return [
    buildSampleTrack('Kick Punch', clips, { volume: 1 }),
    buildSampleTrack('808 Trunk', clips, { effects: [createEffectSlot('distortion', 'warm808')] }),
    buildSampleTrack('Glass Bells', clips, { name: 'Glass Bells From The Second Verse', volume: 0.55, pan: -0.4 }),
    buildSampleTrack('Hat Runner', clips, { volume: 0.6, pan: 0.25, muted: true }),
    buildSampleTrack('Riser Dust', clips, { volume: 0.4 }),
  ]
}

test('mixer and ducking @main', async ({ page, topScreen }) => {
  const mixer = await openMixer(page, topScreen, buildTracks())
  await saveScreenshot(page, 'mixer-paused')
  await tapButton(mixer, 'Play the mix')
  await expect(mixer.getByRole('img', { name: 'Limiting: −' })).toBeVisible()
  await saveScreenshot(page, 'mixer')
  await tapButton(mixer, 'Ducking for 808 Trunk, off')
  await saveScreenshot(page, 'mixer-ducking-off')
  await topScreen.getByRole('radio', { name: 'Kick Punch' }).tap()
  await saveScreenshot(page, 'mixer-ducking')
})

test('ducking without a second track', async ({ page, topScreen }) => {
  const mixer = await openMixer(page, topScreen, buildTracks().slice(0, 1))
  await tapButton(mixer, 'Ducking for Kick Punch, off')
  await saveScreenshot(page, 'mixer-ducking-no-source')
})

test('mixer without tracks', async ({ page, topScreen }) => {
  await openMixer(page, topScreen, [])
  await saveScreenshot(page, 'mixer-empty')
})
