import type { TextStyle } from 'react-native'

/** Each value is both the font's file name, which Android uses, and its PostScript name, which iOS uses. */
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  display: 'BricolageGrotesque-Bold',
  displayHeavy: 'BricolageGrotesque-ExtraBold',
} as const

interface TextVariantStyle extends TextStyle {
  fontSize: number
  lineHeight: number
}

const TEXT_VARIANTS = {
  numeral: { fontFamily: FONT_FAMILIES.displayHeavy, fontSize: 64, lineHeight: 72, letterSpacing: -2 },
  screenTitle: { fontFamily: FONT_FAMILIES.displayHeavy, fontSize: 38, lineHeight: 46, letterSpacing: -1.2 },
  headline: { fontFamily: FONT_FAMILIES.display, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  title: { fontFamily: FONT_FAMILIES.display, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  rowTitle: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 15.5, lineHeight: 21 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: FONT_FAMILIES.regular, fontSize: 12.5, lineHeight: 17 },
  caption: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 10.5,
    lineHeight: 14,
    letterSpacing: 1.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextVariantStyle>
export type TextVariant = keyof typeof TEXT_VARIANTS

export function getTextStyle(variant: TextVariant, fontScale: number): TextVariantStyle {
  const style = TEXT_VARIANTS[variant]
  return { ...style, fontSize: style.fontSize * fontScale, lineHeight: style.lineHeight * fontScale }
}
