import { type ReactElement, useEffect } from 'react'

import { ThemeOverride } from '@/components/ThemeOverride'
import { Toast } from '@/components/Toast'
import { useApp, useStoreState } from '@/core/appContext'
import { dismissToast } from '@/core/toast'
import { useTheme } from '@/theme/theme'

const SHORT_DURATION_MS = 2800
const LONG_DURATION_MS = 6000

/** Shows the current toast in the opposite theme, so that it stands out from the cards and sheets below it. */
export function ToastHost({ bottomOffset }: { bottomOffset: number | null }): ReactElement | null {
  const app = useApp()
  const { isDark } = useTheme()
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
    <ThemeOverride isDark={!isDark}>
      <Toast
        key={message.text}
        text={message.text}
        tone={message.tone}
        bottomOffset={bottomOffset}
        action={message.action && { label: message.action.label, onPress: runAction }}
      />
    </ThemeOverride>
  )
}
