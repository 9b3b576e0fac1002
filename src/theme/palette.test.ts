import { DARK_PALETTE, LIGHT_PALETTE } from './palette'

const TEXT_ROLES = ['textPrimary', 'textSecondary', 'accent', 'error', 'drums', 'bass', 'synth', 'sfx', 'other']
const BACKGROUND_ROLES = ['background', 'surface', 'surfaceInset']

/** Relative luminance as WCAG defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const value = parseInt(hex, 16) / 255
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance)
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

describe.each([
  ['dark', DARK_PALETTE],
  ['light', LIGHT_PALETTE],
])('the %s palette', (_name, palette) => {
  test.each(BACKGROUND_ROLES)('gives every text color a contrast of 4.5 on %s', (background) => {
    expect(TEXT_ROLES.filter((role) => getContrastRatio(palette[role], palette[background]) < 4.5)).toEqual([])
  })
})
