import { expect } from './fixtures'

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'link',
  'menuitem',
  'radio',
  'searchbox',
  'slider',
  'switch',
  'tab',
  'textbox',
]
const EMPTY_NAME = /^$/

/** Fails with the markup of each displayed control whose accessible name is empty. */
export async function expectNamedControls(page) {
  const unnamedControls = CONTROL_ROLES.map((role) => page.getByRole(role, { name: EMPTY_NAME })).reduce(
    (union, locator) => union.or(locator),
  )
  const markup = await unnamedControls.evaluateAll((elements) => elements.map((element) => element.outerHTML))
  expect(markup, 'controls without an accessible name').toEqual([])
}
