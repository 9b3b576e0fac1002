import { useEffect, useState } from 'react'

import { useScreenHost } from '@/components/screenHost'
import type { App } from '@/core/app'
import { useApp } from '@/core/appContext'

type LoadResult<Value> = { status: 'loading' } | { status: 'failed' } | { status: 'ready'; value: Value }

/** Calls `loadValue` each time the screen becomes visible. The previous result stays until the next one arrives. */
export function useLoadedValue<Value>(
  loadValue: (app: App) => Promise<Value>,
): LoadResult<Value> & { reloadValue: () => void } {
  const app = useApp()
  const { isVisible } = useScreenHost()
  const [result, setResult] = useState<LoadResult<Value>>({ status: 'loading' })
  const [reloadCount, setReloadCount] = useState(0)

  useEffect(() => {
    if (!isVisible) return
    let isCurrent = true
    loadValue(app).then(
      (value) => {
        if (isCurrent) setResult({ status: 'ready', value })
      },
      (error: unknown) => {
        app.services.logError(error)
        if (isCurrent) setResult({ status: 'failed' })
      },
    )
    return () => {
      isCurrent = false
    }
  }, [app, loadValue, isVisible, reloadCount])

  return { ...result, reloadValue: () => setReloadCount((count) => count + 1) }
}
