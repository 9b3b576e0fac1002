import { useCallback, useEffect, useState } from 'react'

import { useScreenHost } from '@/components/screenHost'
import { useApp } from '@/core/appContext'
import type { SignInParams } from '@/services/accounts/accountServices'
import { isRedirectUrl } from '@/services/accounts/oauth/authorization'

/**
 * Ends the sign-in and closes the screen when the redirect arrives from the browser or the web view.
 * Returns the web view's navigation filter.
 */
export function useSignInRedirect({ redirectUri, onFinish }: SignInParams): (url: string) => boolean {
  const { links, navigator } = useApp().services
  const { isVisible } = useScreenHost()
  const [isFinished, setIsFinished] = useState(false)

  const handleUrl = useCallback(
    (url: string) => {
      if (!isRedirectUrl(url, redirectUri)) return true
      onFinish(url)
      setIsFinished(true)
      return false
    },
    [redirectUri, onFinish],
  )

  useEffect(() => links.subscribeToUrls(handleUrl), [links, handleUrl])

  useEffect(() => () => onFinish(null), [onFinish])

  // The help screen can cover this one when the redirect arrives.
  useEffect(() => {
    if (isFinished && isVisible) navigator.popScreen()
  }, [isFinished, isVisible, navigator])

  return handleUrl
}
