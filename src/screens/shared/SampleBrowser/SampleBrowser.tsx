import { type ReactElement, useState } from 'react'
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native'

import { ListState } from '@/components/ListState'
import { useApp, useStoreState } from '@/core/appContext'
import { restoreLibrary } from '@/core/library/initializeLibrary'
import { commonText } from '@/lang/common'
import { libraryText } from '@/lang/library'
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '@/theme/metrics'

import { BrowserControls } from './BrowserControls'
import type { BrowserOverlayState } from './BrowserOverlay'
import { SampleList, type SampleListProps } from './SampleList'
import { useBrowserEffects } from './useBrowserEffects'

interface SampleBrowserProps extends Omit<SampleListProps, 'width' | 'padding'> {
  paddingBottom: number
}

/** The tabs, search, packs and sounds that the Library screen and the arranger's sheets share. */
export function SampleBrowser({ paddingBottom, onOpenOverlay, ...listProps }: SampleBrowserProps): ReactElement {
  const app = useApp()
  const status = useStoreState('library', (state) => state.status)
  const [containerWidth, setContainerWidth] = useState(useWindowDimensions().width)
  useBrowserEffects()

  function openOverlay(overlay: BrowserOverlayState): void {
    Keyboard.dismiss()
    onOpenOverlay(overlay)
  }

  function renderContent(): ReactElement {
    if (status === 'loading') return <ListState status="loading" />
    if (status === 'failed') {
      return (
        <ListState
          status="error"
          title={libraryText.loadFailedTitle}
          message={libraryText.loadFailedMessage}
          action={{ label: commonText.retry, onPress: () => void restoreLibrary(app) }}
        />
      )
    }
    const width = Math.min(MAX_CONTENT_WIDTH, containerWidth - 2 * SCREEN_MARGIN)
    const padding = { paddingHorizontal: (containerWidth - width) / 2 - SCREEN_MARGIN, paddingBottom }
    return (
      <>
        <BrowserControls filter={listProps.filter} onFilterChange={listProps.onFilterChange} width={width} />
        <SampleList {...listProps} onOpenOverlay={openOverlay} width={width} padding={padding} />
      </>
    )
  }

  return (
    <View onLayout={(event) => setContainerWidth(event.nativeEvent.layout.width)} style={styles.browser}>
      {renderContent()}
    </View>
  )
}

const styles = StyleSheet.create({ browser: { flex: 1 } })
