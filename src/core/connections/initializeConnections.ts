import type { App } from '../app'

export function initializeConnections(app: App): Promise<void> {
  app.stores.connections.setState({ status: 'ready' })
  return Promise.resolve()
}
