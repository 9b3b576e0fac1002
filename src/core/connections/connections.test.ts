import { connectTestAccount, finishSignIn } from '../../../tests/support/accounts'
import { createTestServices, startTestApp } from '../../../tests/support/testApp'
import { connectAccount, disconnectAccount, runAccountRequest } from './connections'

function getStatus(app) {
  return app.stores.connections.getState().cloudFiles.status
}

async function startConnectedApp() {
  const app = await startTestApp()
  await connectTestAccount(app, 'cloudFiles')
  return app
}

test('marks a service without a client id as unavailable', async () => {
  expect(getStatus(await startTestApp(createTestServices({ cloudFiles: null })))).toBe('unavailable')
})

test('stays connected after a restart', async () => {
  const { services } = await startConnectedApp()

  expect(getStatus(await startTestApp(services))).toBe('connected')
})

test('stays disconnected after a restart', async () => {
  const app = await startConnectedApp()

  await disconnectAccount(app, 'cloudFiles')

  expect(getStatus(await startTestApp(app.services))).toBe('disconnected')
})

test('shows no error when the user denies access', async () => {
  const app = await startTestApp()
  const connecting = connectAccount(app, 'cloudFiles')

  finishSignIn(app.services, { error: 'access_denied' })

  expect(await connecting).toBe(false)
  expect(app.stores.toast.getState().message).toBeNull()
})

describe('a sign-in that cannot be completed', () => {
  let app

  beforeAll(async () => {
    app = await startTestApp()
    app.services.controls.faults.setState({ isOffline: true })
    await connectTestAccount(app, 'cloudFiles')
  })

  test('names the cause', () => {
    expect(app.stores.toast.getState().message.text).toContain("Couldn't reach Dropbox")
  })

  test('leaves the account disconnected', () => {
    expect(getStatus(app)).toBe('disconnected')
  })
})

test('marks the connection as expired when its token cannot be refreshed', async () => {
  const app = await startConnectedApp()
  app.services.controls.faults.setState({ isTokenExpired: true })

  await expect(runAccountRequest(app, 'cloudFiles', () => app.services.cloudFiles.listFolder(null))).rejects.toThrow()

  expect(getStatus(app)).toBe('expired')
})
