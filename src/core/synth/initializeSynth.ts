import type { App } from '../app'

export function initializeSynth(app: App): Promise<void> {
  app.stores.synth.setState({ status: 'ready' })
  return Promise.resolve()
}
