import Metronome from 'lucide-react-native/icons/metronome'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/IconButton'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { useApp, useStoreState } from '@/core/appContext'
import { editProject } from '@/core/editor/editor'
import { useOpenProject } from '@/core/editor/useOpenProject'
import { startSynth } from '@/core/synth/playing'
import { getMetronomeMeter, setMetronomeSettings } from '@/domain/metronome'
import { formatBpm } from '@/lang/format'
import { synthText } from '@/lang/synth'
import { TOUCH_TARGET_SIZE } from '@/theme/metrics'

import { BeatDisplay } from '../shared/BeatDisplay'

export function MetronomeControls({ onOpenSettings }: { onOpenSettings: () => void }): ReactElement | null {
  const app = useApp()
  const project = useOpenProject()
  const isSongPlaying = useStoreState('playback', (state) => state.isPlaying)
  if (project === undefined) return null
  const { bpm, beatsPerBar } = isSongPlaying ? project : getMetronomeMeter(project)
  const isOn = project.metronome.onSynth

  function toggleClick(): void {
    editProject(app, (current) => setMetronomeSettings(current, { onSynth: !isOn }))
    void startSynth(app)
  }

  return (
    <View style={styles.row}>
      <Touchable aria-label={synthText.metronomeSettings} onPress={onOpenSettings} style={styles.display}>
        <BeatDisplay beatsPerBar={beatsPerBar} dotSize={beatsPerBar > 4 ? 5 : 8} />
        <Text variant="caption" color="textSecondary" isTabular maxFontScale={1.1}>
          {formatBpm(bpm)}
        </Text>
      </Touchable>
      <IconButton
        role="switch"
        aria-checked={isOn}
        label={synthText.metronome}
        icon={Metronome}
        tone={isOn ? 'primary' : 'neutral'}
        onPress={toggleClick}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginRight: -4 },
  display: {
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 8,
    paddingTop: 4,
  },
})
