// The app as index.js wires it. The native libraries are mocks, and the audio engine is its WebAssembly build.
import { readFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'

import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native'
import { AppState } from 'react-native'
import { ApplicationMock, VISIBLE_SCREEN_TEST_ID } from 'react-native-navigation/Mock'

import { startApp } from '@/app'
import { addProject } from '@/core/projects/projects'
import { commonText } from '@/lang/common'
import { createNativeNavigator } from '@/navigation/nativeNavigator'
import { createScreenRoots } from '@/navigation/screenRoots'

import { getBundledSample } from '../support/bundledSamples'
import { buildPatternClip, buildProject } from '../support/factories'
import { buildSampleTrack } from '../support/sampleTrack'
import { measurePeak } from '../support/signal/measure'
import { parseWav } from '../support/signal/wav'
import { mockNativeLibraries } from './mocks/nativeLibraries'

jest.mock('@/app', () => ({ startApp: jest.fn(jest.requireActual('@/app').startApp) }))
jest.mock('@/platform/audio/nativeAudioBackend', () => ({
  createNativeAudioBackend: require('../../dev/wasm/wasmAudioBackend').createWasmAudioBackend,
}))

const KICK = getBundledSample('Kick Punch')
const phone = mockNativeLibraries('ios')

function getApp() {
  return startApp.mock.results.at(-1).value
}

function getTopScreen() {
  return within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID))
}

/** The test renderer computes no layout, and some lists render nothing until they have a size. */
function reportLayouts() {
  const views = screen
    .getByTestId(VISIBLE_SCREEN_TEST_ID)
    .findAll((node) => node.type === 'View' && node.props.onLayout)
  const event = { persist: jest.fn(), nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } } }
  return act(async () => views.forEach((view) => view.props.onLayout(event)))
}

function findControl(role, name) {
  return waitFor(() => getTopScreen().getAllByRole(role, { name })[0])
}

async function pressButton(name) {
  const button = await findControl('button', name)
  await act(async () => fireEvent.press(button))
  await reportLayouts()
}

/** A module runs only once, so later launches reuse the services that index.js created. */
function runEntryPoint() {
  if (startApp.mock.calls.length === 0) require('../../index')
  else startApp({ ...getApp().services, navigator: createNativeNavigator(console.error) })
}

async function launchApp() {
  render(<ApplicationMock entryPoint={runEntryPoint} />)
  await waitFor(() => expect(getApp().stores.projects.getState().status).toBe('ready'))
}

async function sendToBackground() {
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')))
  await waitFor(() => expect(getApp().stores.projects.getState().unsavedProjectIds).toEqual([]))
}

async function addKick() {
  await pressButton('Add track')
  fireEvent.changeText(getTopScreen().getByLabelText('Search sounds'), KICK.name)
  await pressButton(`Add ${KICK.name}`)
}

async function runAccessibilityAction(role, name, actionName) {
  fireEvent(await findControl(role, name), 'accessibilityAction', { nativeEvent: { actionName } })
  // Reanimated reactions set state on the next frame.
  await act(() => new Promise((resolve) => requestAnimationFrame(resolve)))
}

async function increaseLoopCount() {
  await runAccessibilityAction('button', `${KICK.name} clip, Bar 1.1`, 'activate')
  await runAccessibilityAction('adjustable', 'Repeats', 'increment')
}

async function shareExport() {
  await pressButton('Export and share')
  await pressButton('Export song')
  await pressButton('Share now')
  await waitFor(() => expect(phone.shareSheet.open).toHaveBeenCalled())
  return parseWav(readFileSync(fileURLToPath(phone.shareSheet.open.mock.lastCall[0].url)))
}

function isKickAudible({ channels: [left] }, repeatIndex) {
  const startFrame = Math.round(repeatIndex * KICK.durationMs * 44.1)
  return measurePeak(left.subarray(startFrame, startFrame + 2000)) > 0.3
}

beforeEach(launchApp)
afterEach(sendToBackground)

test('exports a beat that was made, played and looped before a restart', async () => {
  await pressButton('New project')
  await pressButton('Create')
  await addKick()
  await pressButton('Play')
  await waitFor(() =>
    expect(measurePeak(getApp().services.audioBackend.renderLiveFrames(4096)[0])).toBeGreaterThan(0.1),
  )
  await increaseLoopCount()
  await sendToBackground()
  screen.unmount()
  await launchApp()
  await pressButton('Open Beat 1')

  const wav = await shareExport()

  expect([0, 1, 2].map((repeatIndex) => isKickAudible(wav, repeatIndex))).toEqual([true, true, false])
})

test('renders every route without the recovery screen', async () => {
  const clip = buildPatternClip({ sampleId: KICK.id })
  const track = buildSampleTrack(KICK.name, [], { clips: [clip] })
  const project = buildProject({ name: 'Routes', tracks: [track] })
  const paramsByRoute = {
    arranger: { projectId: project.id },
    pattern: { trackId: track.id, clipId: clip.id },
    export: { projectId: project.id },
    signIn: {
      serviceName: 'Dropbox',
      authorizationUrl: 'https://sign-in.example/',
      redirectUri: 'app://',
      onFinish: jest.fn(),
    },
  }
  await act(async () => addProject(getApp(), project))

  for (const routeName of Object.keys(createScreenRoots(getApp())).filter((name) => name !== 'songs')) {
    const previousScreen = screen.getByTestId(VISIBLE_SCREEN_TEST_ID)
    await act(async () => getApp().services.navigator.pushScreen(routeName, paramsByRoute[routeName] ?? {}))
    await waitFor(() => expect(screen.getByTestId(VISIBLE_SCREEN_TEST_ID) === previousScreen).toBe(false))
  }

  expect(screen.queryAllByText(commonText.recoveryTitle, { includeHiddenElements: true })).toHaveLength(0)
})
