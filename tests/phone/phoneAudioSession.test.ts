import { mockPlatform } from './mocks/nativeLibraries'

let phone
let audioSessionModule

beforeEach(() => {
  phone = mockPlatform('ios')
  audioSessionModule = require('@/platform/phoneAudioSession')
})

function createBoundGraph() {
  const graph = { resumeOutput: async () => {}, suspendOutput: async () => {} }
  return audioSessionModule.bindOutputToSystem({ createLiveGraph: async () => graph }).createLiveGraph()
}

test('selects the session category that has no microphone', () => {
  audioSessionModule.createPhoneAudioSession()

  expect(phone.audioManager.setAudioSessionOptions.mock.calls).toMatchObject([[{ iosCategory: 'playback' }]])
})

test.each([
  { cause: 'the start of a call', eventName: 'interruption', event: { type: 'began' }, expectedCount: 1 },
  { cause: 'the end of a call', eventName: 'interruption', event: { type: 'ended' }, expectedCount: 0 },
  { cause: 'an unplug on iOS', eventName: 'routeChange', event: { reason: 'OldDeviceUnavailable' }, expectedCount: 1 },
  { cause: 'a plug-in on iOS', eventName: 'routeChange', event: { reason: 'NewDeviceAvailable' }, expectedCount: 0 },
  { cause: 'an unplug on Android', eventName: 'becomingNoisy', expectedCount: 1 },
])('reports $expectedCount interruptions for $cause', ({ eventName, event, expectedCount }) => {
  const listener = jest.fn()
  audioSessionModule.createPhoneAudioSession().subscribeToInterruptions(listener)

  phone.audioEvents[eventName].emit(event)

  expect(listener).toHaveBeenCalledTimes(expectedCount)
})

test('requests audio focus each time the output resumes', async () => {
  const graph = await createBoundGraph()

  await graph.resumeOutput()
  await graph.resumeOutput()

  expect(phone.audioManager.observeAudioInterruptions).toHaveBeenCalledTimes(2)
})

test('keeps the screen awake only while the output runs', async () => {
  const graph = await createBoundGraph()

  await graph.resumeOutput()
  await graph.suspendOutput()

  expect(phone.mediaModule.setKeepAwake.mock.calls).toEqual([[true], [false]])
})
