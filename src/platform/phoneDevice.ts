import netInfo from '@react-native-community/netinfo'
import { AppState, Linking, PixelRatio } from 'react-native'
import { trigger as triggerHaptic } from 'react-native-haptic-feedback'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import type { AppLifecycle, Display, ExternalLinks, Haptics, NetworkMonitor } from '@/services/device'

const HAPTIC_TYPES = { selection: 'selection', impact: 'impactMedium' } as const

export const phoneLifecycle: AppLifecycle = {
  subscribeToBackground: (listener) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') listener()
    })
    return () => subscription.remove()
  },
}

export function createPhoneNetworkMonitor(): NetworkMonitor {
  // By default the library polls a Google server to test reachability.
  netInfo.configure({ reachabilityShouldRun: () => false })
  return {
    // `isConnected` is null while unknown, and then a request is worth trying.
    subscribeToConnection: (listener) => netInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  }
}

export const phoneHaptics: Haptics = { playFeedback: (kind) => triggerHaptic(HAPTIC_TYPES[kind]) }

export const phoneLinks: ExternalLinks = {
  openUrl: async (url) => {
    await Linking.openURL(url)
  },
  subscribeToUrls: (listener) => {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url))
    return () => subscription.remove()
  },
}

export const phoneDisplay: Display = { SafeAreaProvider, getFontScale: () => PixelRatio.getFontScale() }
