import Check from 'lucide-react-native/icons/check'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import type { ReactElement } from 'react'

import { Icon } from '@/components/Icon'
import { IconButton } from '@/components/IconButton'
import { ListRow } from '@/components/ListRow'
import { ListState } from '@/components/ListState'
import { RowGroup } from '@/components/RowGroup'
import { UnreadableRow } from '@/components/UnreadableRow'
import { useStoreState } from '@/core/appContext'
import type { SynthPatch } from '@/domain/synth/patch'
import { commonText } from '@/lang/common'
import { patchText } from '@/lang/synth'
import type { UnreadableDocument } from '@/services/documents'

interface PatchRowProps {
  patch: SynthPatch
  onSelect: (patch: SynthPatch) => void
  onOpenMenu?: (patch: SynthPatch) => void
}

export function PatchRow({ patch, onSelect, onOpenMenu }: PatchRowProps): ReactElement {
  const isLoaded = useStoreState('synth', (state) => state.workingPatch.id === patch.id)
  return (
    <ListRow
      title={patch.name}
      titleColor={isLoaded ? 'accent' : undefined}
      subtitle={patchText.describeSound(patch.sound)}
      accessory={isLoaded && <Icon source={Check} color="accent" />}
      trailing={
        onOpenMenu && (
          <IconButton
            label={commonText.getMoreLabel(patch.name)}
            icon={Ellipsis}
            tone="plain"
            onPress={() => onOpenMenu(patch)}
          />
        )
      }
      onPress={() => onSelect(patch)}
    />
  )
}

interface UserPatchListProps extends Omit<PatchRowProps, 'patch'> {
  onDeleteUnreadable: (document: UnreadableDocument) => void
}

export function UserPatchList({ onDeleteUnreadable, ...rowProps }: UserPatchListProps): ReactElement {
  const patches = useStoreState('synth', (state) => state.userPatches)
  const unreadablePatches = useStoreState('synth', (state) => state.unreadablePatches)
  if (patches.length + unreadablePatches.length === 0) {
    return (
      <ListState
        status="empty"
        icon={SlidersHorizontal}
        title={patchText.emptyTitle}
        message={patchText.emptyMessage}
      />
    )
  }
  return (
    <RowGroup tone="inset">
      {[...patches]
        .sort((left, right) => left.name.localeCompare(right.name))
        .map((patch) => (
          <PatchRow key={patch.id} patch={patch} {...rowProps} />
        ))}
      {unreadablePatches.map((document) => (
        <UnreadableRow
          key={document.key}
          name={document.name ?? patchText.unreadableName}
          reason={document.reason}
          onDelete={() => onDeleteUnreadable(document)}
        />
      ))}
    </RowGroup>
  )
}
