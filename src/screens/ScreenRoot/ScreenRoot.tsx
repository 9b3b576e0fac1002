import { type ReactElement, type ReactNode, useState } from 'react'
import { ErrorBoundary } from 'react-error-boundary'

import { SetToastOffsetContext } from '@/components/toastOffset'
import type { App } from '@/core/app'
import { AppContext } from '@/core/appContext'

import { RecoveryScreen } from './RecoveryScreen'
import { SaveFailureFrame } from './SaveFailureFrame'
import { ScreenProviders } from './ScreenProviders'
import { ToastHost } from './ToastHost'

interface ScreenRootProps {
  app: App
  isVisible: boolean
  canGoBack: boolean
  children: ReactNode
}

export function ScreenRoot({ app, isVisible, canGoBack, children }: ScreenRootProps): ReactElement {
  const [toastOffset, setToastOffset] = useState<number | null>(null)

  function handleRenderError(error: unknown): void {
    app.services.logError(error)
    void app.autosave.flushProjects()
  }

  return (
    <AppContext value={app}>
      <ScreenProviders isVisible={isVisible}>
        <SaveFailureFrame>
          <ErrorBoundary
            onError={handleRenderError}
            fallbackRender={({ resetErrorBoundary }) => (
              <RecoveryScreen canGoBack={canGoBack} onRetry={resetErrorBoundary} />
            )}
          >
            <SetToastOffsetContext value={setToastOffset}>{children}</SetToastOffsetContext>
          </ErrorBoundary>
        </SaveFailureFrame>
        {isVisible && <ToastHost bottomOffset={toastOffset} />}
      </ScreenProviders>
    </AppContext>
  )
}
