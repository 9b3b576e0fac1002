import { type ReactElement, type ReactNode, useMemo } from 'react'

import { createTheme, ThemeContext, useTheme } from '@/theme/theme'

interface ThemeOverrideProps {
  isDark: boolean
  children: ReactNode
}

/** Gives `children` the dark or light palette, whichever theme surrounds them. */
export function ThemeOverride({ isDark, children }: ThemeOverrideProps): ReactElement {
  const { fontScale } = useTheme()
  const theme = useMemo(() => createTheme(isDark, fontScale), [isDark, fontScale])
  return <ThemeContext value={theme}>{children}</ThemeContext>
}
