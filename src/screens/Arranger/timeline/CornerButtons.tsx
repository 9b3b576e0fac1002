import Check from 'lucide-react-native/icons/check'
import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { useApp } from '@/core/appContext'
import { setSelection } from '@/core/editor/editor'
import { commonText } from '@/lang/common'

import { DockButton } from '../dock/DockButton'
import { SnapButton } from '../dock/SnapButton'
import { useAddAction } from '../dock/useAddAction'
import { useHistoryActions } from '../dock/useHistoryActions'
import { useViewport } from '../viewport/viewport'

/** The buttons beside the ruler in the landscape layout, which has no dock. */
export const CornerButtons = memo(function CornerButtons({
  isClipSelected,
}: {
  isClipSelected: boolean
}): ReactElement {
  const app = useApp()
  const addAction = useAddAction()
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
        <DockButton {...addAction} color="accent" isStacked />
      )}
      <SnapButton isStacked />
      <DockButton {...undo} isStacked />
      <DockButton {...redo} isStacked />
    </View>
  )
})

const styles = StyleSheet.create({ corner: { flexDirection: 'row', paddingHorizontal: 4 } })
