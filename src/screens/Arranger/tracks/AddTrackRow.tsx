import Plus from 'lucide-react-native/icons/plus'
import { memo, type ReactElement } from 'react'

import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { arrangerText } from '@/lang/arranger'
import { RADII, SCREEN_MARGIN, TOUCH_TARGET_SIZE } from '@/theme/metrics'
import { createThemedStyles } from '@/theme/theme'

import { useSetOverlay } from '../overlays/overlayState'

const TOP_MARGIN = 12
export const ADD_TRACK_ROW_HEIGHT = TOP_MARGIN + TOUCH_TARGET_SIZE

/** Follows the last track, and stays available while the dock shows a clip's actions. */
export const AddTrackRow = memo(function AddTrackRow({ top }: { top: number }): ReactElement {
  const styles = useStyles()
  const setOverlay = useSetOverlay()
  return (
    <Touchable
      onPress={() => setOverlay({ kind: 'sampleBrowser', trackId: null })}
      style={[styles.row, { top: top + TOP_MARGIN }]}
    >
      <Icon source={Plus} color="textSecondary" size={16} />
      <Text variant="label" color="textSecondary" maxFontScale={1.3}>
        {arrangerText.addAnotherTrack}
      </Text>
    </Touchable>
  )
})

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADII.cover,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.overlayBorder,
    backgroundColor: colors.surfaceInset,
  },
}))
