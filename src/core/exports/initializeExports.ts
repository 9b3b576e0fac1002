import type { App } from '../app'

export function initializeExports(app: App): Promise<void> {
  app.stores.exports.setState({ status: 'ready' })
  return Promise.resolve()
}
