import Download from 'lucide-react-native/icons/download'
import Heart from 'lucide-react-native/icons/heart'
import HeartOff from 'lucide-react-native/icons/heart-off'
import Pencil from 'lucide-react-native/icons/pencil'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'

import { ActionSheet, type SheetAction } from '@/components/ActionSheet'
import { useApp, useStoreState } from '@/core/appContext'
import { toggleFavorite } from '@/core/library/samples'
import { usePacks } from '@/core/packs/usePacks'
import type { Sample } from '@/domain/sample'
import { commonText } from '@/lang/common'
import { joinDetails } from '@/lang/format'
import { describeSample, libraryText } from '@/lang/library'

export type SampleMenuChoice = 'save' | 'rename' | 'details' | 'delete'

interface SampleMenuProps {
  sample: Sample
  onChoose: (choice: SampleMenuChoice) => void
  onClose: () => void
}

export function SampleMenu({ sample, onChoose, onClose }: SampleMenuProps): ReactElement {
  const app = useApp()
  const isFavorite = useStoreState('library', (state) => state.favoriteIds.has(sample.id))
  const packTitle = usePacks().find((pack) => pack.id === sample.packId)?.title ?? null
  const isUserSample = sample.source !== 'bundled'
  const commonActions: SheetAction[] = [
    {
      label: isFavorite ? libraryText.unfavorite : libraryText.favorite,
      icon: isFavorite ? HeartOff : Heart,
      onPress: () => void toggleFavorite(app, sample.id),
    },
    { label: libraryText.save, icon: Download, onPress: () => onChoose('save') },
  ]
  const editActions: SheetAction[] = [
    { label: commonText.rename, icon: Pencil, onPress: () => onChoose('rename') },
    { label: libraryText.editDetails, icon: SlidersHorizontal, onPress: () => onChoose('details') },
    { label: commonText.delete, icon: Trash, isDestructive: true, onPress: () => onChoose('delete') },
  ]
  return (
    <ActionSheet
      title={sample.name}
      subtitle={joinDetails(packTitle, describeSample(sample))}
      helpTopicId={isUserSample ? 'my-samples' : 'library'}
      actions={isUserSample ? [...commonActions, ...editActions] : commonActions}
      onClose={onClose}
    />
  )
}
