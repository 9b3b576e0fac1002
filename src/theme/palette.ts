import type { SampleCategory } from '@/domain/sample'

export interface Palette extends Record<SampleCategory, string> {
  background: string
  surfaceInset: string
  surface: string
  textPrimary: string
  textSecondary: string
  accent: string
  onAccent: string
  accentContainer: string
  controlFill: string
  border: string
  error: string
  errorContainer: string
  overlayFill: string
  overlayBorder: string
  overlayHighlight: string
  scrim: string
  shadow: string
}
export type ColorRole = keyof Palette

export const DARK_PALETTE: Palette = {
  background: '#111612',
  surfaceInset: '#0D120E',
  surface: '#1D251E',
  textPrimary: '#EFF4E9',
  textSecondary: '#ABB5A3',
  accent: '#D3EFA5',
  onAccent: '#151E10',
  accentContainer: '#D3EFA51F',
  controlFill: '#C4DAAC1A',
  border: '#DCEDC921',
  error: '#FF6B61',
  errorContainer: '#FF453A29',
  overlayFill: '#232E22FC',
  overlayBorder: '#DEF1D033',
  overlayHighlight: '#EFFFDD45',
  scrim: '#000000A6',
  shadow: '#00000066',
  drums: '#F4B072',
  bass: '#C7A9F7',
  synth: '#7FD8C3',
  sfx: '#F598B5',
  other: '#9CC4F5',
}

export const LIGHT_PALETTE: Palette = {
  background: '#F7F8F2',
  surfaceInset: '#EDF0E6',
  surface: '#FFFFFA',
  textPrimary: '#19211A',
  textSecondary: '#596257',
  accent: '#3D5C27',
  onAccent: '#FFFFFF',
  accentContainer: '#3D5C271A',
  controlFill: '#3F522F14',
  border: '#273A1F24',
  error: '#C40013',
  errorContainer: '#D700151F',
  overlayFill: '#FBFCF5FC',
  overlayBorder: '#31442629',
  overlayHighlight: '#FFFFFF',
  scrim: '#11161273',
  shadow: '#19211A29',
  drums: '#9C4D07',
  bass: '#6A3FB8',
  synth: '#0B6E5C',
  sfx: '#B02A5B',
  other: '#245EA8',
}

/** Returns the `#RRGGBB` color `hexColor` with an `opacity` in [0, 1]. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  )
}

/** Returns the color of an area such as a clip or a pad. The light palette's colors suit text and are too dark for it. */
export function getFillColor(role: SampleCategory | 'error', opacity: number): string {
  return applyOpacity(DARK_PALETTE[role], opacity)
}
