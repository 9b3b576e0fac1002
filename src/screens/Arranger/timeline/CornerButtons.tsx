import Check from 'lucide-react-native/icons/check'
import Plus from 'lucide-react-native/icons/plus'
import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { useApp } from '@/core/appContext'
import { setSelection } from '@/core/editor/editor'
import { arrangerText } from '@/lang/arranger'
import { commonText } from '@/lang/common'

import { DockButton } from '../dock/DockButton'
import { SnapButton } from '../dock/SnapButton'
import { useHistoryActions } from '../dock/useHistoryActions'
import { useSetOverlay } from '../overlays/overlayState'
import { useViewport } from '../viewport/viewport'

/** The buttons beside the ruler in the landscape layout, which has no dock. */
export const CornerButtons = memo(function CornerButtons({
  isClipSelected,
}: {
  isClipSelected: boolean
}): ReactElement {
  const app = useApp()
  const setOverlay = useSetOverlay()
  const { undo, redo } = useHistoryActions()
  const { laneLeft } = useViewport().layout
  return (
    <View style={[styles.corner, { width: laneLeft }]}>
      {isClipSelected ? (
        <DockButton
          label={commonText.done}
          icon={Check}
          color="accent"
          isStacked
          onPress={() => setSelection(app, null)}
        />
      ) : (
        <DockButton
          aria-label={arrangerText.addTrack}
          label={arrangerText.track}
          icon={Plus}
          color="accent"
          isStacked
          onPress={() => setOverlay({ kind: 'sampleBrowser', trackId: null })}
        />
      )}
      <SnapButton isStacked />
      <DockButton {...undo} isStacked />
      <DockButton {...redo} isStacked />
    </View>
  )
})

const styles = StyleSheet.create({ corner: { flexDirection: 'row', paddingHorizontal: 4 } })
