import AudioLines from 'lucide-react-native/icons/audio-lines'
import Check from 'lucide-react-native/icons/check'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Folder from 'lucide-react-native/icons/folder'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Icon } from '@/components/Icon'
import { IconTile } from '@/components/IconTile'
import { ListRow } from '@/components/ListRow'
import { Touchable } from '@/components/Touchable'
import { isTooLargeToImport } from '@/domain/importRules'
import { formatBytes, joinDetails } from '@/lang/format'
import { importText } from '@/lang/importing'
import type { CloudFile, CloudFolder } from '@/services/accounts/cloudFiles'
import { RADII } from '@/theme/metrics'
import { createThemedStyles } from '@/theme/theme'

export const ROW_TILE_SIZE = 40

export function FolderRow({ folder, onOpen }: { folder: CloudFolder; onOpen: () => void }): ReactElement {
  return (
    <ListRow
      title={folder.name}
      leading={<IconTile icon={Folder} size={ROW_TILE_SIZE} isIconFilled />}
      accessory={<Icon source={ChevronRight} color="textSecondary" />}
      onPress={onOpen}
    />
  )
}

interface FileRowProps {
  file: CloudFile
  isSelected: boolean
  onToggle: () => void
}

export function FileRow({ file, isSelected, onToggle }: FileRowProps): ReactElement {
  const styles = useStyles()
  const size = formatBytes(file.sizeBytes)
  if (isTooLargeToImport(file.sizeBytes)) {
    return (
      <ListRow
        title={file.name}
        titleColor="textSecondary"
        subtitle={joinDetails(size, importText.refusals.tooLarge)}
        subtitleColor="error"
        leading={<IconTile icon={AudioLines} color="textSecondary" size={ROW_TILE_SIZE} />}
      />
    )
  }
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onToggle}>
      <ListRow
        title={file.name}
        subtitle={size}
        leading={<IconTile icon={AudioLines} color="other" size={ROW_TILE_SIZE} isSolid={isSelected} />}
        accessory={
          <View style={[styles.checkbox, isSelected && styles.checked]}>
            {isSelected && <Icon source={Check} color="onAccent" size={16} />}
          </View>
        }
      />
    </Touchable>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  checkbox: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: RADII.capsule,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}))
