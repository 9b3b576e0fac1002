import type { ReactElement } from 'react'

import { RowGroup } from '@/components/RowGroup'
import { SliderRow } from '@/components/SliderRow'
import type { Track } from '@/domain/track'
import { effectsText } from '@/lang/effects'

import { useTrackMixControl } from '../shared/useTrackMixControl'

export function TrackSoundCard({ track }: { track: Track }): ReactElement {
  const volumeProps = useTrackMixControl(track, 'volume')
  const pitchProps = useTrackMixControl(track, 'pitchSemitones')
  return (
    <RowGroup tone="inset">
      <SliderRow {...volumeProps} label={effectsText.trackVolume} title={effectsText.volume} />
      <SliderRow {...pitchProps} label={effectsText.trackPitch} title={effectsText.pitch} />
    </RowGroup>
  )
}
