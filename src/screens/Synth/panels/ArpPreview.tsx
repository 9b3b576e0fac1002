import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/Text'
import { useStoreState } from '@/core/appContext'
import { ARP_STEP_BEATS, getArpeggioPitch, listArpeggioPitches } from '@/domain/synth/arpeggio'
import type { SynthSound } from '@/domain/synth/patch'
import { synthText } from '@/lang/synth'
import { RADII } from '@/theme/metrics'
import { createThemedStyles } from '@/theme/theme'

import { panelStyles } from './PanelCard'

const PREVIEW_BEATS = 4
/** Drawn while no key is held. */
const EXAMPLE_CHORD = [60, 63, 67]

/** Returns the height of each step's note, in [0, 1]. */
function listStepHeights(arp: SynthSound['arp'], heldPitches: readonly number[]): number[] {
  const cycle = listArpeggioPitches(arp, heldPitches)
  const lowestPitch = Math.min(...cycle)
  const pitchSpan = Math.max(...cycle) - lowestPitch
  return Array.from({ length: PREVIEW_BEATS / ARP_STEP_BEATS[arp.rate] }, (_, step) =>
    pitchSpan === 0 ? 0.5 : ((getArpeggioPitch(arp, heldPitches, step, 0) ?? lowestPitch) - lowestPitch) / pitchSpan,
  )
}

/** The notes that the arpeggiator makes of the held keys. */
export function ArpPreview({ arp }: Pick<SynthSound, 'arp'>): ReactElement {
  const styles = useStyles()
  const activePitches = useStoreState('synth', (state) => state.keys.activePitches)
  const isPlaying = activePitches.length > 0
  return (
    <View style={[panelStyles.graph, styles.plot]}>
      {arp.mode === 'off' ? (
        <Text variant="secondary" color="textSecondary" style={styles.hint}>
          {synthText.arpHint}
        </Text>
      ) : (
        listStepHeights(arp, isPlaying ? activePitches : EXAMPLE_CHORD).map((height, step) => (
          <View key={step} style={[panelStyles.fill, !isPlaying && styles.example]}>
            <View style={{ flexGrow: 1 - height }} />
            <View style={styles.note} />
            <View style={{ flexGrow: height }} />
          </View>
        ))
      )}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  plot: {
    flexDirection: 'row',
    gap: 2,
    padding: 12,
    borderRadius: RADII.cover,
    backgroundColor: isDark ? colors.surfaceInset : colors.background,
  },
  hint: { flex: 1, alignSelf: 'center', textAlign: 'center' },
  note: { height: 8, borderRadius: 3, backgroundColor: colors.synth },
  example: { opacity: 0.45 },
}))
