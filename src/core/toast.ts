import type { ToastMessage } from '@/store/toastStore'

import type { App } from './app'

export function showToast(app: App, text: string, action?: ToastMessage['action']): void {
  app.stores.toast.setState({ message: { text, tone: 'neutral', action } })
}

export function showErrorToast(app: App, text: string, action?: ToastMessage['action']): void {
  app.stores.toast.setState({ message: { text, tone: 'error', action } })
}

/** Logs `error` and shows `text` in its place. */
export function reportFailure(app: App, error: unknown, text: string): void {
  app.services.logError(error)
  showErrorToast(app, text)
}

export function dismissToast(app: App): void {
  app.stores.toast.setState({ message: null })
}
