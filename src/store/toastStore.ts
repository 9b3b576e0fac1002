import { createStore, type StoreApi } from 'zustand'

export interface ToastMessage {
  text: string
  tone: 'neutral' | 'error'
  action?: { label: string; onPress: () => void }
}

export interface ToastState {
  message: ToastMessage | null
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>(() => ({ message: null }))
}
