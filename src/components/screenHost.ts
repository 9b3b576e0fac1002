import { createContext, use } from 'react'

import type { HelpTopicId } from '@/domain/helpTopic'
import type { HapticKind } from '@/services/device'
import type { Unsubscribe } from '@/services/subscription'

/** What the shared components need from the screen that contains them. */
export interface ScreenHost {
  /** False while another screen covers this one. */
  isVisible: boolean
  goBack: () => void
  openHelp: (topicId: HelpTopicId) => void
  interceptBack: (handler: () => void) => Unsubscribe
  playHaptic: (kind: HapticKind) => void
}

export const ScreenHostContext = createContext<ScreenHost | null>(null)

export function useScreenHost(): ScreenHost {
  const host = use(ScreenHostContext)
  if (host === null) throw new Error('useScreenHost requires a ScreenHostContext provider')
  return host
}
