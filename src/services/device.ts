import type { ComponentType, PropsWithChildren } from 'react'

import type { Unsubscribe } from './subscription'

export interface AppLifecycle {
  subscribeToBackground: (listener: () => void) => Unsubscribe
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, and again on every change. */
  subscribeToConnection: (listener: (isOnline: boolean) => void) => Unsubscribe
}

export type HapticKind = 'selection' | 'impact'

export interface Haptics {
  playFeedback: (kind: HapticKind) => void
}

export interface ExternalLinks {
  openUrl: (url: string) => Promise<void>
  /** Reports the URLs that the system delivers to the app, such as a sign-in redirect from the browser. */
  subscribeToUrls: (listener: (url: string) => void) => Unsubscribe
}

export interface Display {
  SafeAreaProvider: ComponentType<PropsWithChildren>
  getFontScale: () => number
}

/** Receives failures that the user is told about in other words, or that need no message. */
export type ErrorLogger = (error: unknown) => void
