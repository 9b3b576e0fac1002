import { type Settings, settingsSchema } from '@/domain/settings'
import { commonText } from '@/lang/common'
import { loadDocument, saveDocument } from '@/services/documents'

import type { App } from '../app'
import { reportFailure } from '../toast'

const SETTINGS_KEY = 'settings'

export async function restoreSettings(app: App): Promise<void> {
  const settings = await loadDocument(app.services.keyValueStore, SETTINGS_KEY, settingsSchema)
  if (settings !== null) app.stores.settings.setState(settings)
}

export async function updateSettings(app: App, changes: Partial<Settings>): Promise<void> {
  app.stores.settings.setState(changes)
  try {
    await saveDocument(app.services.keyValueStore, SETTINGS_KEY, app.stores.settings.getState())
  } catch (error) {
    reportFailure(app, error, commonText.saveFailed)
  }
}
