import Download from 'lucide-react-native/icons/download'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/Button'
import { Text } from '@/components/Text'
import type { Sample } from '@/domain/sample'
import { arrangerText } from '@/lang/arranger'
import { clipText } from '@/lang/clips'
import { SCREEN_MARGIN } from '@/theme/metrics'
import { createThemedStyles } from '@/theme/theme'

import { useSetOverlay } from '../overlays/overlayState'

export function MissingPackBanner({ sample: { name, packId } }: { sample: Sample }): ReactElement | null {
  const styles = useStyles()
  const setOverlay = useSetOverlay()
  if (packId === null) return null
  return (
    <View style={styles.banner}>
      <Text variant="secondary" numberOfLines={2} maxFontScale={1.2} style={styles.text}>
        {arrangerText.getMissingText(name)}
      </Text>
      <Button
        label={clipText.download}
        icon={Download}
        tone="neutral"
        size="small"
        onPress={() => setOverlay({ kind: 'pack', packId })}
      />
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    backgroundColor: colors.errorContainer,
  },
  text: { flex: 1 },
}))
