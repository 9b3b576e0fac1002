import type { App } from '../app'

export function initializeLibrary(app: App): Promise<void> {
  app.stores.library.setState({ status: 'ready' })
  return Promise.resolve()
}
