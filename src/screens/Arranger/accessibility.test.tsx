import { fireEvent, render, screen } from '@testing-library/react-native'
import { Fragment } from 'react'

import { createApp } from '@/core/app'
import { getOpenProject } from '@/core/editor/editor'
import { getPlayheadBeat } from '@/core/playback/transport'
import { putProject } from '@/core/projects/projects'

import { buildPatternClip, buildProject, buildTrack } from '../../../tests/support/factories'
import { createTestServices } from '../../../tests/support/testApp'
import { ScreenRoot } from '../ScreenRoot/ScreenRoot'
import { ArrangerScreen } from './ArrangerScreen'

const CLIP_LABEL = /Pattern A clip/

jest.useFakeTimers()

let app

function performAction(label, actionName) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } })
}

beforeEach(() => {
  const navigator = { setWindowStyle: jest.fn(), interceptBack: () => jest.fn() }
  const display = { SafeAreaProvider: Fragment, getFontScale: () => 1 }
  app = createApp(createTestServices({ navigator, display, audioBackend: {} }))
  const project = buildProject({
    tracks: [buildTrack({ clips: [buildPatternClip()] }), buildTrack({ name: 'Snare' })],
    sections: [{ id: 'hook', kind: 'hook', startBar: 0, endBar: 2 }],
    loopRegion: { startBar: 0, endBar: 2 },
    loopEnabled: true,
  })
  putProject(app, project)
  render(
    <ScreenRoot app={app} isVisible canGoBack>
      <ArrangerScreen projectId={project.id} />
    </ScreenRoot>,
  )
})

test.each([
  ['Move clip', 'increment', { startBeat: 1 }],
  ['Trim start', 'increment', { trimStartBeat: 1 }],
  ['Trim end', 'decrement', { trimEndBeat: 3 }],
  ['Repeats', 'increment', { loopCount: 2 }],
])('a screen reader adjusts "%s" by one step', (label, actionName, expectedClip) => {
  performAction(CLIP_LABEL, 'activate')

  performAction(label, actionName)

  expect(getOpenProject(app).tracks[0].clips).toMatchObject([expectedClip])
})

test.each([
  ['Loop start', { loopRegion: { startBar: 1, endBar: 2 } }],
  ['Loop region', { loopRegion: { startBar: 1, endBar: 3 } }],
  ['Loop end', { loopRegion: { startBar: 0, endBar: 3 } }],
  ['End of Hook', { sections: [{ startBar: 0, endBar: 3 }] }],
])('a screen reader moves "%s" by one bar', (label, expectedProject) => {
  performAction(label, 'increment')

  expect(getOpenProject(app)).toMatchObject(expectedProject)
})

test('a screen reader moves a clip to the track below', () => {
  performAction(CLIP_LABEL, 'moveDown')

  expect(getOpenProject(app).tracks.map((track) => track.clips.length)).toEqual([0, 1])
})

test('a screen reader moves the playhead by one beat', () => {
  performAction('Playhead', 'increment')

  expect(getPlayheadBeat(app)).toBe(1)
})
