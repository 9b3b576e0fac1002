import Ellipsis from 'lucide-react-native/icons/ellipsis'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/IconButton'
import type { SamplePack } from '@/domain/library/samplePack'
import { commonText } from '@/lang/common'
import { packsText } from '@/lang/packs'
import { TOUCH_TARGET_SIZE } from '@/theme/metrics'

import { PackTile } from './PackTile'
import { usePackAction } from './usePackAction'

const COLUMN_GAP = 12
const CORNER_MARGIN = 4
const MIN_COLUMN_COUNT = 2
const MIN_WIDE_COLUMN_WIDTH = 160

interface PackCallbacks {
  onOpenPack: (packId: string) => void
  onOpenMenu: (packId: string) => void
}

function PackGridCell({
  pack,
  size,
  onOpenPack,
  onOpenMenu,
}: PackCallbacks & { pack: SamplePack; size: number }): ReactElement {
  const action = usePackAction(pack)
  const cornerStyle = [styles.cornerButton, { top: size - TOUCH_TARGET_SIZE - CORNER_MARGIN }]
  return (
    <View>
      <PackTile pack={pack} size={size} onPress={() => onOpenPack(pack.id)} />
      {action && (
        <IconButton {...action} label={packsText.getActionLabel(action.label, pack.title)} style={cornerStyle} />
      )}
      {pack.status.state === 'ready' && (
        <IconButton
          label={commonText.getMoreLabel(pack.title)}
          icon={Ellipsis}
          onPress={() => onOpenMenu(pack.id)}
          style={cornerStyle}
        />
      )}
    </View>
  )
}

interface PackGridProps extends PackCallbacks {
  packs: readonly SamplePack[]
  width: number
}

export function PackGrid({ packs, width, ...callbacks }: PackGridProps): ReactElement {
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(width / MIN_WIDE_COLUMN_WIDTH))
  const size = Math.floor((width - COLUMN_GAP * (columnCount - 1)) / columnCount)
  return (
    <View style={styles.grid}>
      {packs.map((pack) => (
        <PackGridCell key={pack.id} pack={pack} size={size} {...callbacks} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: COLUMN_GAP, rowGap: 16, paddingTop: 4 },
  cornerButton: { position: 'absolute', right: CORNER_MARGIN },
})
