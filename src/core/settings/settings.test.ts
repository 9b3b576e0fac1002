import { createTestServices, startTestApp } from '../../../tests/support/testApp'
import { updateSettings } from './settings'

test('restores the settings after a restart', async () => {
  const app = await startTestApp()
  await updateSettings(app, { appearance: 'dark' })

  expect((await startTestApp(app.services)).stores.settings.getState().appearance).toBe('dark')
})

test('keeps a backup of unreadable settings', async () => {
  const services = createTestServices()
  await services.keyValueStore.setItem('settings', '{"formatVersion":2}')
  await updateSettings(await startTestApp(services), { appearance: 'dark' })

  expect(await services.keyValueStore.getItem('unreadable/settings')).toBe('{"formatVersion":2}')
})

test('reports a failed write', async () => {
  const app = await startTestApp()
  app.services.controls.faults.setState({ isStorageFull: true })
  await updateSettings(app, { appearance: 'dark' })

  expect(app.stores.toast.getState().message.text).toBe("Couldn't save — storage full?")
})
