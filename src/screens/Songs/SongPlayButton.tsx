import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import { type ReactElement, useEffect } from 'react'

import { IconButton } from '@/components/IconButton'
import { useScreenHost } from '@/components/screenHost'
import { useApp, useStoreState } from '@/core/appContext'
import { pausePlayback, togglePlayback } from '@/core/playback/transport'
import type { Project } from '@/domain/project'
import { songsText } from '@/lang/songs'

export function SongPlayButton({ project }: { project: Project }): ReactElement {
  const app = useApp()
  const { isVisible } = useScreenHost()
  const isPlaying = useStoreState('playback', (state) => state.isPlaying && state.projectId === project.id)

  // The song must not play on without a visible pause button. The arranger has its own.
  useEffect(() => {
    if (!isVisible) return
    return () => {
      if (app.stores.editor.getState().projectId === null) pausePlayback(app)
    }
  }, [app, isVisible])

  const getLabel = isPlaying ? songsText.getPauseLabel : songsText.getPlayLabel
  return (
    <IconButton
      label={getLabel(project.name)}
      icon={isPlaying ? Pause : Play}
      tone="primary"
      isIconFilled
      onPress={() => togglePlayback(app, project.id)}
    />
  )
}
