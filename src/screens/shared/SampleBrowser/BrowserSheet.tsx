import { type ReactElement, type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Sheet } from '@/components/Sheet'
import { useIsShort } from '@/components/useIsShort'
import type { SampleFilter } from '@/domain/library/sampleFilter'
import { SCREEN_MARGIN } from '@/theme/metrics'
import { createThemedStyles } from '@/theme/theme'

import { BrowserOverlay, type BrowserOverlayState } from './BrowserOverlay'
import { SampleBrowser } from './SampleBrowser'
import type { SampleListProps } from './SampleList'

interface BrowserSheetProps extends Pick<SampleListProps, 'getAction' | 'firstRole' | 'drag'> {
  title: string
  subtitle: string
  initialFilter: SampleFilter
  buttons: ReactNode
  /** A sheet that the caller opened above this one. */
  overlay?: ReactNode
  onClose: () => void
}

/** A full-height sheet around the browser, above which the browser's menus open. */
export function BrowserSheet({
  title,
  subtitle,
  initialFilter,
  buttons,
  overlay,
  onClose,
  ...browserProps
}: BrowserSheetProps): ReactElement {
  const styles = useStyles()
  const isShort = useIsShort()
  const [filter, setFilter] = useState(initialFilter)
  const [browserOverlay, setBrowserOverlay] = useState<BrowserOverlayState | null>(null)
  return (
    <>
      <Sheet
        title={title}
        subtitle={subtitle}
        helpTopicId="library"
        headerActions={isShort && <View style={styles.headerButtons}>{buttons}</View>}
        layout="fill"
        isWide={isShort}
        isCovered={browserOverlay !== null || Boolean(overlay)}
        isRetracted={browserProps.drag?.isActive}
        onClose={onClose}
      >
        <SampleBrowser
          {...browserProps}
          filter={filter}
          onFilterChange={setFilter}
          onOpenOverlay={setBrowserOverlay}
          cardTone="inset"
          paddingBottom={SCREEN_MARGIN}
        />
        {!isShort && <View style={styles.footerButtons}>{buttons}</View>}
      </Sheet>
      {browserOverlay && <BrowserOverlay overlay={browserOverlay} onChange={setBrowserOverlay} />}
      {overlay}
    </>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  headerButtons: { flexDirection: 'row', alignItems: 'center', gap: 8, maxWidth: '55%', marginHorizontal: 8 },
  footerButtons: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 6,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
}))
