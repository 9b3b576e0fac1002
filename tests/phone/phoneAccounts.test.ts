import * as nativeFiles from 'react-native-fs'

import { createPhoneAccountServices } from '@/platform/accounts/phoneAccountServices'
import { createPhoneFileTransport } from '@/platform/accounts/phoneFileTransport'

jest.mock('react-native-fs', () => ({ downloadFile: jest.fn(), stopDownload: jest.fn() }))
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }))

const LOCATION = { root: 'documents', path: 'mix.wav' }
const fileSystem = {
  getWritablePath: async ({ path }) => `/App Data/${path}`,
  getReadablePath: async ({ path }) => `/App Data/${path}`,
}
const transport = createPhoneFileTransport(fileSystem)

function buildOptions(overrides = {}) {
  return { signal: new AbortController().signal, onProgress: jest.fn(), ...overrides }
}

test.each([
  [{}, []],
  [{ dropboxClientId: 'key' }, ['Dropbox']],
  [{ soundCloudClientId: 'id' }, []],
  [{ soundCloudClientId: 'id', serverUrl: 'https://server.example' }, ['SoundCloud']],
])('the build configuration %j enables %j', (overrides, expectedNames) => {
  const config = { serverUrl: null, dropboxClientId: null, soundCloudClientId: null, ...overrides }

  const { cloudFiles, audioShare } = createPhoneAccountServices({ fileSystem }, config)

  expect([cloudFiles, audioShare].flatMap((service) => service?.serviceName ?? [])).toEqual(expectedNames)
})

describe('downloadFile', () => {
  function startDownload(promise, options = buildOptions()) {
    nativeFiles.downloadFile.mockReturnValue({ jobId: 7, promise })
    return transport.downloadFile('https://files.example/secret-link', LOCATION, options)
  }

  test('reports progress as a fraction', async () => {
    const options = buildOptions()
    await startDownload(Promise.resolve({ statusCode: 200 }), options)

    nativeFiles.downloadFile.mock.lastCall[0].progress({ bytesWritten: 25, contentLength: 100 })

    expect(options.onProgress).toHaveBeenCalledWith(0.25)
  })

  test('stops the native job when aborted', async () => {
    await startDownload(Promise.resolve({ statusCode: 200 }), buildOptions({ signal: AbortSignal.abort() }))

    expect(nativeFiles.stopDownload).toHaveBeenCalledWith(7)
  })

  test('reports a network failure without the link', async () => {
    const download = startDownload(Promise.reject(new Error('Failed to load https://files.example/secret-link')))

    await expect(download).rejects.toMatchObject({
      reason: 'unreachable',
      message: expect.not.stringContaining('secret-link'),
    })
  })

  test('does not report a full disk as a network failure', async () => {
    const download = startDownload(Promise.reject(new Error('write failed: ENOSPC (No space left on device)')))

    await expect(download).rejects.toThrow('ENOSPC')
  })
})

describe('uploadForm', () => {
  const upload = {
    url: 'https://api.example/tracks',
    headers: {},
    fields: { title: 'Night Shift' },
    fileFieldName: 'audio',
    file: { location: LOCATION, fileName: 'Night Shift.wav', mimeType: 'audio/wav' },
  }

  /** Installs the globals of React Native. Its request calls the handler `eventName` when it is sent. */
  function mockRequest(eventName) {
    const request = {
      upload: {},
      open: jest.fn(),
      status: 201,
      responseText: '{}',
      send: jest.fn(() => request[eventName]()),
    }
    globalThis.XMLHttpRequest = jest.fn(() => request)
    globalThis.FormData = jest.fn(() => ({ append: jest.fn() }))
    return request
  }

  test('attaches the file by its URI', async () => {
    const request = mockRequest('onload')

    await transport.uploadForm(upload, buildOptions())

    const [form] = request.send.mock.lastCall
    expect(form.append).toHaveBeenCalledWith('audio', {
      uri: 'file:///App%20Data/mix.wav',
      name: 'Night Shift.wav',
      type: 'audio/wav',
    })
  })

  test('resolves with the status and the body', async () => {
    mockRequest('onload')

    expect(await transport.uploadForm(upload, buildOptions())).toEqual({ status: 201, text: '{}' })
  })

  test('reports a network failure', async () => {
    mockRequest('onerror')

    await expect(transport.uploadForm(upload, buildOptions())).rejects.toMatchObject({ reason: 'unreachable' })
  })
})
