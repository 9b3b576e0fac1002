import type { App } from '../app'

export function initializePlayback(app: App): Promise<void> {
  app.stores.playback.setState({ status: 'ready' })
  return Promise.resolve()
}
