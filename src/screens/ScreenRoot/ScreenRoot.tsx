import type { ReactElement, ReactNode } from 'react'
import { ErrorBoundary } from 'react-error-boundary'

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
            {children}
          </ErrorBoundary>
        </SaveFailureFrame>
        {isVisible && <ToastHost />}
      </ScreenProviders>
    </AppContext>
  )
}
