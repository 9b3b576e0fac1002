import { tapButton } from './actions'

export function getSignInPage(topScreen) {
  return topScreen.frameLocator('iframe')
}

/** Grants access on the open sign-in screen. */
export function approveSignIn(topScreen) {
  return tapButton(getSignInPage(topScreen), 'Allow')
}

export function openImportScreen(page) {
  return page.evaluate(() => window.previewApp.services.navigator.pushScreen('cloudImport', {}))
}

export async function connectDropbox(topScreen) {
  await tapButton(topScreen, 'Connect Dropbox')
  await approveSignIn(topScreen)
}

export function getCloudFile(topScreen, name) {
  return topScreen.getByRole('checkbox', { name })
}
