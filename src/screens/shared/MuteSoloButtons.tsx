import type { ReactElement } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

import { StripButton } from '@/components/StripButton'
import { useApp } from '@/core/appContext'
import { editProject } from '@/core/editor/editor'
import { setTrackMix } from '@/domain/edits/trackEdits'
import type { Track } from '@/domain/track'
import { trackText } from '@/lang/tracks'

interface MuteSoloButtonsProps {
  track: Track
  buttonStyle?: StyleProp<ViewStyle>
}

export function MuteSoloButtons({ track, buttonStyle }: MuteSoloButtonsProps): ReactElement {
  const app = useApp()
  return (
    <>
      <StripButton
        role="switch"
        aria-checked={track.muted}
        label={trackText.getMuteLabel(track.name)}
        text={trackText.muteInitial}
        tone={track.muted ? 'inverted' : 'off'}
        onPress={() => editProject(app, (project) => setTrackMix(project, track.id, { muted: !track.muted }))}
        style={buttonStyle}
      />
      <StripButton
        role="switch"
        aria-checked={track.solo}
        label={trackText.getSoloLabel(track.name)}
        text={trackText.soloInitial}
        tone={track.solo ? 'primary' : 'off'}
        onPress={() => editProject(app, (project) => setTrackMix(project, track.id, { solo: !track.solo }))}
        style={buttonStyle}
      />
    </>
  )
}
