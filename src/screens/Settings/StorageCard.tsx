import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import type { StorageKind, StorageUsage } from '@/core/settings/storageUsage'
import { formatBytes } from '@/lang/format'
import { settingsText } from '@/lang/settings'
import { RADII, TOUCH_TARGET_SIZE } from '@/theme/metrics'
import type { ColorRole } from '@/theme/palette'
import { createThemedStyles, useTheme } from '@/theme/theme'

const KIND_COLORS: Record<StorageKind, ColorRole> = {
  exports: 'drums',
  packs: 'synth',
  samples: 'bass',
  cache: 'other',
}

interface StorageCardProps {
  usage: StorageUsage
  onManage: (kind: StorageKind) => void
}

export function StorageCard({ usage, onManage }: StorageCardProps): ReactElement {
  const { colors } = useTheme()
  const styles = useStyles()
  return (
    <Card style={styles.card}>
      <View style={styles.totals}>
        <Text variant="title">{settingsText.getUsedText(formatBytes(usage.usedBytes))}</Text>
        <Text variant="secondary" color="textSecondary">
          {settingsText.getFreeText(formatBytes(usage.freeBytes))}
        </Text>
      </View>
      <View style={styles.bar}>
        {usage.kinds
          .filter(({ sizeBytes }) => sizeBytes > 0)
          .map(({ kind, sizeBytes }) => (
            <View
              key={kind}
              style={[
                styles.segment,
                { flexGrow: sizeBytes / usage.usedBytes, backgroundColor: colors[KIND_COLORS[kind]] },
              ]}
            />
          ))}
      </View>
      {usage.kinds.map(({ kind, sizeBytes }) => (
        <Touchable key={kind} onPress={() => onManage(kind)} style={styles.row}>
          <View style={[styles.dot, { backgroundColor: colors[KIND_COLORS[kind]] }]} />
          <Text style={styles.name}>{settingsText.storageKindNames[kind]}</Text>
          <Text variant="secondary" color="textSecondary" isTabular>
            {formatBytes(sizeBytes)}
          </Text>
          <Icon source={ChevronRight} color="textSecondary" size={18} />
        </Touchable>
      ))}
    </Card>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingBottom: 6 },
  totals: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 12,
    marginTop: 12,
    marginBottom: 8,
    borderRadius: RADII.capsule,
    backgroundColor: colors.controlFill,
    overflow: 'hidden',
  },
  segment: { minWidth: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: TOUCH_TARGET_SIZE },
  dot: { width: 10, height: 10, borderRadius: RADII.capsule },
  name: { flex: 1 },
}))
