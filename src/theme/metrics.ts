export const RADII = { clip: 9, cover: 12, input: 14, card: 18, hero: 22, sheet: 28, capsule: 999 } as const

export const SCREEN_MARGIN = 16
export const TOUCH_TARGET_SIZE = 48
/** On a tablet or in landscape, lists and forms are centered at this width. */
export const MAX_CONTENT_WIDTH = 680
export const MAX_OVERLAY_WIDTH = 560

export const DISABLED_OPACITY = 0.4
export const PRESSED_OPACITY = 0.6
export const TINT_OPACITY = 0.2

export const SPRING_CONFIG = { damping: 32, stiffness: 380, mass: 1 } as const
