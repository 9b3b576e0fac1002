import Metronome from 'lucide-react-native/icons/metronome'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import Repeat from 'lucide-react-native/icons/repeat'
import Square from 'lucide-react-native/icons/square'
import { memo, type ReactElement } from 'react'
import { View } from 'react-native'

import { IconButton } from '@/components/IconButton'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { useApp, useStoreState } from '@/core/appContext'
import { editWithSamples } from '@/core/editor/editWithSamples'
import { getPlayheadBeat, stopPlayback, togglePlayback } from '@/core/playback/transport'
import { toggleLoop } from '@/domain/edits/timingEdits'
import { arrangerText, tempoText } from '@/lang/arranger'
import { playbackText } from '@/lang/playback'
import { RADII, TOUCH_TARGET_SIZE } from '@/theme/metrics'
import { createThemedStyles } from '@/theme/theme'

import { useSetOverlay } from '../overlays/overlayState'
import { useViewport } from '../viewport/viewport'
import { revealBeats } from '../viewport/viewportCommands'
import { RecordButton } from './RecordButton'

interface TransportProps {
  projectId: string
  bpm: number
  loopEnabled: boolean
  /** Stacks the tempo above its unit, for a narrow window. */
  isCompact: boolean
}

export const Transport = memo(function Transport(props: TransportProps): ReactElement {
  const { projectId, bpm, loopEnabled, isCompact } = props
  const app = useApp()
  const styles = useStyles()
  const setOverlay = useSetOverlay()
  const isPlaying = useStoreState('playback', (state) => state.isPlaying)
  const followsPlayhead = useStoreState('arranger', (state) => state.followsPlayhead)
  const viewport = useViewport()

  function revealPlayhead(): void {
    if (followsPlayhead) revealBeats(viewport, getPlayheadBeat(app))
  }

  function handleStop(): void {
    stopPlayback(app)
    revealPlayhead()
  }

  function handlePlayPause(): void {
    togglePlayback(app, projectId)
    if (!isPlaying) revealPlayhead()
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={tempoText.getButtonLabel(bpm)}
        onPress={() => setOverlay({ kind: 'tempo' })}
        style={styles.tempoButton}
      >
        <View style={isCompact ? styles.stackedTempo : styles.tempo}>
          <Text variant={isCompact ? 'rowTitle' : 'title'} maxFontScale={1} isTabular>
            {bpm}
          </Text>
          <Text variant="caption" color="textSecondary" maxFontScale={1}>
            {tempoText.bpm}
          </Text>
        </View>
      </Touchable>
      <IconButton label={arrangerText.stop} icon={Square} tone="plain" isIconFilled onPress={handleStop} />
      <IconButton
        label={isPlaying ? playbackText.pause : playbackText.play}
        icon={isPlaying ? Pause : Play}
        tone="primary"
        diameter={isCompact ? TOUCH_TARGET_SIZE : 52}
        isIconFilled
        onPress={handlePlayPause}
      />
      <RecordButton />
      <IconButton
        role="switch"
        aria-checked={loopEnabled}
        label={arrangerText.loop}
        icon={Repeat}
        tone={loopEnabled ? 'tonal' : 'plain'}
        onPress={() => editWithSamples(app, toggleLoop)}
      />
      <IconButton
        label={arrangerText.metronome}
        icon={Metronome}
        tone="plain"
        onPress={() => setOverlay({ kind: 'metronome' })}
      />
    </View>
  )
})

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  tempoButton: {
    justifyContent: 'center',
    minWidth: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADII.capsule,
    backgroundColor: colors.controlFill,
  },
  tempo: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center', gap: 4, width: 92 },
  stackedTempo: { alignItems: 'center' },
}))
