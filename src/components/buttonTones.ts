import type { ColorRole } from '@/theme/palette'

export const BUTTON_TONES = {
  primary: { fill: 'accent', content: 'onAccent' },
  tonal: { fill: 'accentContainer', content: 'accent' },
  neutral: { fill: 'controlFill', content: 'textPrimary' },
  destructive: { fill: 'errorContainer', content: 'error' },
} satisfies Record<string, { fill: ColorRole; content: ColorRole }>

export type ButtonTone = keyof typeof BUTTON_TONES
