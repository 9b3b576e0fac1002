import { connectAccount } from '@/core/connections/connections'

/** Returns the parameters of the sign-in screen that was opened last, and the query of its authorization URL. */
export function getOpenSignIn(services) {
  const [, params] = services.navigator.pushScreen.mock.calls.findLast(([name]) => name === 'signIn')
  return { ...params, query: Object.fromEntries(new URL(params.authorizationUrl).searchParams) }
}

/** Ends the open sign-in with a redirect. By default, the user grants access. */
export function finishSignIn(services, redirectParams = { code: 'code-1' }) {
  const { redirectUri, query, onFinish } = getOpenSignIn(services)
  onFinish(`${redirectUri}?${new URLSearchParams({ state: query.state, ...redirectParams })}`)
}

export function connectTestAccount(app, kind) {
  const connecting = connectAccount(app, kind)
  finishSignIn(app.services)
  return connecting
}
