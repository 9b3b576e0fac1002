import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useToastOffset } from '@/components/toastOffset'
import { useSafeBounds } from '@/components/useSafeBounds'
import { useStoreState } from '@/core/appContext'
import { createThemedStyles } from '@/theme/theme'

import { BackingLoopButton } from './BackingLoopButton'
import { Keyboard } from './keyboard/Keyboard'
import { getKeyRange, MIDDLE_C_WHITE_INDEX } from './keyboard/keyboardGeometry'
import { KeyboardOverview } from './keyboard/KeyboardOverview'
import { MetronomeControls } from './MetronomeControls'
import { RecordControls } from './take/RecordControls'
import { TakeProgress } from './take/TakeProgress'
import { useSynthLayout } from './useSynthLayout'

const TOAST_GAP = 8
const SIDE_MARGIN = 12

interface PlayAreaProps {
  onOpenTakeOptions: () => void
  onOpenMetronome: () => void
}

/** The record bar and the keyboard. */
export function PlayArea({ onOpenTakeOptions, onOpenMetronome }: PlayAreaProps): ReactElement {
  const styles = useStyles()
  const { bottom } = useSafeAreaInsets()
  const { isShort, keyboardHeight } = useSynthLayout()
  const width = useSafeBounds().width - 2 * SIDE_MARGIN
  const isRecording = useStoreState('synth', (state) => state.take.status === 'recording')
  const [firstWhiteIndex, setFirstWhiteIndex] = useState(MIDDLE_C_WHITE_INDEX)
  const [height, setHeight] = useState(0)
  useToastOffset(height + TOAST_GAP)
  const range = getKeyRange(firstWhiteIndex, width)
  const overview = (
    <View style={styles.overviewRow}>
      <BackingLoopButton disabled={isRecording} />
      <KeyboardOverview range={range} onScroll={setFirstWhiteIndex} />
    </View>
  )

  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[styles.area, { paddingBottom: Math.max(bottom, 8) }]}
    >
      <View style={styles.bar}>
        {isRecording ? <TakeProgress /> : <RecordControls onOpenOptions={onOpenTakeOptions} />}
        {isShort && <View style={styles.inlineOverview}>{overview}</View>}
        {!isRecording && <MetronomeControls onOpenSettings={onOpenMetronome} />}
      </View>
      {!isShort && overview}
      <Keyboard range={range} width={width} height={keyboardHeight} />
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  area: {
    paddingHorizontal: SIDE_MARGIN,
    paddingTop: 4,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  overviewRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  inlineOverview: { flex: 1, marginLeft: SIDE_MARGIN },
}))
