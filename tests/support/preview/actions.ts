export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true })
}

export function tapButton(scope, name) {
  return getButton(scope, name).tap()
}

/** Creates a blank project from the songs screen, which opens the arranger. */
export async function createBlankSong(topScreen, name = 'Beat 1') {
  await tapButton(topScreen, 'New project')
  await topScreen.getByRole('textbox', { name: 'Song name' }).fill(name)
  await tapButton(topScreen, 'Create')
}
