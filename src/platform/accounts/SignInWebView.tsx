import type { ReactElement } from 'react'
import { WebView } from 'react-native-webview'

import type { SignInViewProps } from '@/services/accounts/accountServices'

// With the default list, the library passes the redirect's custom scheme to the system instead of `shouldLoadUrl`.
const ALL_ORIGINS = ['*']

/** `incognito` keeps no cookies, so that the user can sign in to another account after disconnecting. */
export function SignInWebView({ url, shouldLoadUrl, onLoad, onError }: SignInViewProps): ReactElement {
  return (
    <WebView
      incognito
      source={{ uri: url }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={(request) => shouldLoadUrl(request.url)}
      onLoad={onLoad}
      onError={({ nativeEvent }) => {
        // Android waits only 250 ms for `shouldLoadUrl`. After that, the redirect arrives as a failed load.
        if (shouldLoadUrl(nativeEvent.url)) onError()
      }}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  )
}
