import AudioLines from 'lucide-react-native/icons/audio-lines'
import Check from 'lucide-react-native/icons/check'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'

import { Icon } from '@/components/Icon'
import { IconTile } from '@/components/IconTile'
import { ListRow } from '@/components/ListRow'
import { libraryText } from '@/lang/library'

import { PickerSheet } from './PickerSheet'
import type { AddTarget } from './useAddTarget'

export function TrackPickerSheet({ target, onClose }: { target: AddTarget; onClose: () => void }): ReactElement {
  function chooseTrack(trackId: string | null): void {
    target.setTrackId(trackId)
    onClose()
  }

  function renderOption(trackId: string | null, title: string, leading: ReactElement): ReactElement {
    return (
      <ListRow
        key={trackId}
        title={title}
        leading={leading}
        accessory={trackId === target.trackId && <Icon source={Check} color="accent" />}
        onPress={() => chooseTrack(trackId)}
      />
    )
  }

  const rows = [
    renderOption(null, libraryText.newTrack, <IconTile icon={Plus} />),
    ...target.tracks.map((track) =>
      renderOption(track.id, track.name, <IconTile icon={AudioLines} color={track.category} />),
    ),
  ]
  return (
    <PickerSheet title={libraryText.trackPickerTitle} subtitle={target.description} rows={rows} onClose={onClose} />
  )
}
