import AudioLines from 'lucide-react-native/icons/audio-lines'
import CloudDownload from 'lucide-react-native/icons/cloud-download'
import Heart from 'lucide-react-native/icons/heart'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactElement } from 'react'

import { ListState } from '@/components/ListState'
import { useApp } from '@/core/appContext'
import { hasQuery } from '@/domain/library/sampleFilter'
import { libraryText } from '@/lang/library'

import type { FilterProps } from './BrowserControls'

export function EmptyBrowser({ filter, onFilterChange }: FilterProps): ReactElement {
  const { navigator } = useApp().services
  const { emptyStates } = libraryText
  const showAllAction = {
    label: libraryText.showAll,
    onPress: (): void => onFilterChange({ ...filter, category: null, isFavoritesOnly: false }),
  }

  if (hasQuery(filter)) {
    const action = filter.category !== null || filter.isFavoritesOnly ? showAllAction : undefined
    return <ListState status="empty" icon={SearchX} {...emptyStates.search} action={action} />
  }
  if (filter.isFavoritesOnly) {
    return <ListState status="empty" icon={Heart} {...emptyStates.favorites} action={showAllAction} />
  }
  if (filter.category !== null || filter.tab === 'bundled') {
    return <ListState status="empty" icon={AudioLines} {...emptyStates.category} action={showAllAction} />
  }
  return (
    <ListState
      status="empty"
      icon={filter.tab === 'mine' ? AudioLines : CloudDownload}
      {...emptyStates[filter.tab]}
      action={{ label: libraryText.import, onPress: () => navigator.pushScreen('cloudImport', {}) }}
    />
  )
}
