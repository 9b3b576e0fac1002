import { getPeaksLocation, getSampleLocation, getUserSampleFile } from '@/services/library/sampleFiles'

import { getBundledSample } from '../../../tests/support/bundledSamples'
import { startTestApp } from '../../../tests/support/testApp'
import { loadPeaks } from './peaks'

test('measures the peaks of a sample whose peaks file is missing', async () => {
  const app = await startTestApp()
  const { fileSystem } = app.services
  const original = getBundledSample('Kick Punch')
  const copy = { ...original, id: 'copy', ...getUserSampleFile('copy') }
  await fileSystem.copyFile(getSampleLocation(original), getSampleLocation(copy))

  const peaks = await loadPeaks(app, copy)

  expect([...peaks]).toEqual([...(await fileSystem.readBytes(getPeaksLocation(original)))])
})
