import { type ReactElement, useEffect } from 'react'

import { Toast } from '@/components/Toast'
import { useApp, useStoreState } from '@/core/appContext'
import { dismissToast } from '@/core/toast'

const SHORT_DURATION_MS = 2800
const LONG_DURATION_MS = 6000

export function ToastHost(): ReactElement | null {
  const app = useApp()
  const message = useStoreState('toast', (state) => state.message)

  useEffect(() => {
    if (message === null) return
    const isLong = message.tone === 'error' || message.action !== undefined
    const timer = setTimeout(() => dismissToast(app), isLong ? LONG_DURATION_MS : SHORT_DURATION_MS)
    return () => clearTimeout(timer)
  }, [app, message])

  if (message === null) return null

  function runAction(): void {
    dismissToast(app)
    message?.action?.onPress()
  }

  return (
    <Toast
      key={message.text}
      text={message.text}
      tone={message.tone}
      action={message.action && { label: message.action.label, onPress: runAction }}
    />
  )
}
