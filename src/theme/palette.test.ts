import { TINT_OPACITY } from './metrics'
import { DARK_PALETTE, getFillColor, LIGHT_PALETTE } from './palette'

const CLIP_ROLES = ['error', 'drums', 'bass', 'synth', 'sfx', 'other']
const TEXT_ROLES = ['textPrimary', 'textSecondary', 'accent', ...CLIP_ROLES]
const BACKGROUND_ROLES = ['background', 'surface', 'surfaceInset']

function parseChannels(hexColor) {
  return hexColor.match(/\w\w/g).map((hex) => parseInt(hex, 16) / 255)
}

/** Returns the channels of the `#RRGGBBAA` color `fill` drawn over `background`. */
function blendColors(fill, background) {
  const fillChannels = parseChannels(fill)
  const alpha = fillChannels[3]
  return parseChannels(background).map((value, index) => value * (1 - alpha) + fillChannels[index] * alpha)
}

/** Relative luminance as WCAG defines it. */
function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  )
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrastRatio(textColor, backgroundChannels) {
  const luminances = [parseChannels(textColor), backgroundChannels].map(getLuminance)
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

describe.each([
  ['dark', DARK_PALETTE],
  ['light', LIGHT_PALETTE],
])('the %s palette', (_name, palette) => {
  test.each(BACKGROUND_ROLES)('gives every text color a contrast of 4.5 on %s', (background) => {
    const channels = parseChannels(palette[background])

    expect(TEXT_ROLES.filter((role) => getContrastRatio(palette[role], channels) < 4.5)).toEqual([])
  })

  test.each(BACKGROUND_ROLES)('gives secondary text a contrast of 4.5 on a control over %s', (background) => {
    const channels = blendColors(palette.controlFill, palette[background])

    expect(getContrastRatio(palette.textSecondary, channels)).toBeGreaterThanOrEqual(4.5)
  })

  test.each(CLIP_ROLES)('gives a clip label in the %s color a contrast of 4.5 on its clip', (role) => {
    const channels = blendColors(getFillColor(role, TINT_OPACITY), palette.surfaceInset)

    expect(getContrastRatio(palette[role], channels)).toBeGreaterThanOrEqual(4.5)
  })
})
