import { act, render, screen } from '@testing-library/react-native'
import { Fragment } from 'react'

import { createApp } from '@/core/app'
import { openProject } from '@/core/editor/editor'
import { putProject } from '@/core/projects/projects'

import { buildProject } from '../../../../tests/support/factories'
import { createTestServices } from '../../../../tests/support/testApp'
import { ScreenRoot } from '../../ScreenRoot/ScreenRoot'
import { TakeReviewSheet } from './TakeReviewSheet'

jest.useFakeTimers()

function renderReview(peaks) {
  const navigator = { setWindowStyle: jest.fn(), interceptBack: () => jest.fn() }
  const display = { SafeAreaProvider: Fragment, getFontScale: () => 1 }
  const app = createApp(createTestServices({ navigator, display, audioBackend: {} }))
  const project = buildProject()
  const file = { root: 'documents', path: 'take.wav' }
  putProject(app, project)
  openProject(app, project.id)
  render(
    <ScreenRoot app={app} isVisible canGoBack>
      <TakeReviewSheet recording={{ file, peaks, durationMs: 2000, bpm: 120, key: project.key, startBeat: 0 }} />
    </ScreenRoot>,
  )
}

test.each(['Retake', 'Save'])('%s is disabled when the sheet opens over the keys', (name) => {
  renderReview(Uint8Array.of(100))

  expect(screen.getByRole('button', { name })).toBeDisabled()
})

test('Save is enabled after a second', () => {
  renderReview(Uint8Array.of(100))

  act(() => jest.advanceTimersByTime(1000))

  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled()
})

test('a silent take cannot be saved', () => {
  renderReview(Uint8Array.of(0))

  expect(screen.getByText('Nothing was recorded')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull()
})
