import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import { type ReactElement, useState } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/Button'
import { useApp, useStoreState } from '@/core/appContext'
import { swapTrackSample } from '@/core/editor/sampleEditing'
import { useOpenProject } from '@/core/editor/useOpenProject'
import { getSample } from '@/core/library/samples'
import { auditionSample, stopAudition } from '@/core/playback/audition'
import { togglePlayback } from '@/core/playback/transport'
import { DEFAULT_SAMPLE_FILTER } from '@/domain/library/sampleFilter'
import { findTrack } from '@/domain/projectTree'
import type { Sample } from '@/domain/sample'
import { getMainSampleId } from '@/domain/track'
import { commonText } from '@/lang/common'
import { libraryText } from '@/lang/library'

import { BrowserSheet } from './BrowserSheet'
import type { SampleAction } from './SampleRow'

/** Changes a track's sound. It stays open, so that sounds can be compared while the song plays. */
export function SwapSampleSheet({ trackId, onClose }: { trackId: string; onClose: () => void }): ReactElement | null {
  const app = useApp()
  const project = useOpenProject()
  const isPlaying = useStoreState('playback', (state) => state.isPlaying)
  const track = project && findTrack(project, trackId)
  // The list keeps its order when a swap changes the track's role.
  const [originalSample] = useState(() => track && getSample(app, getMainSampleId(track)))
  if (project === undefined || track === undefined) return null
  const currentSampleId = getMainSampleId(track)

  function swapSample(sample: Sample): void {
    swapTrackSample(app, trackId, sample)
    if (isPlaying) stopAudition(app)
    else void auditionSample(app, sample)
  }

  function getAction(sample: Sample): SampleAction {
    const isInUse = sample.id === currentSampleId
    return {
      label: isInUse ? libraryText.inUse : libraryText.use,
      'aria-label': libraryText.getUseLabel(sample.name),
      disabled: isInUse,
      onPress: () => swapSample(sample),
    }
  }

  return (
    <BrowserSheet
      title={libraryText.swapTitle}
      subtitle={track.name}
      initialFilter={{
        ...DEFAULT_SAMPLE_FILTER,
        ...(track.category === 'other' ? { tab: 'mine' } : { category: track.category }),
      }}
      firstRole={originalSample?.role}
      getAction={getAction}
      buttons={
        <>
          <Button
            label={isPlaying ? libraryText.pauseSong : libraryText.playSong}
            icon={isPlaying ? Pause : Play}
            size="small"
            tone="neutral"
            onPress={() => togglePlayback(app, project.id)}
            style={styles.button}
          />
          <Button label={commonText.done} size="small" onPress={onClose} style={styles.button} />
        </>
      }
      onClose={onClose}
    />
  )
}

const styles = StyleSheet.create({ button: { flex: 1 } })
