import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { type ReactElement, useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { BackButton } from '@/components/BackButton'
import { Chip } from '@/components/Chip'
import { HelpButton } from '@/components/HelpButton'
import { Screen } from '@/components/Screen'
import { useScreenHost } from '@/components/screenHost'
import { SegmentedControl } from '@/components/SegmentedControl'
import { TitleBlock } from '@/components/TitleBlock'
import { useApp, useStoreState } from '@/core/appContext'
import { selectIsPatchEdited } from '@/core/synth/patches'
import { startSynth, stopSynth } from '@/core/synth/playing'
import { closeSynth } from '@/core/synth/reviewTake'
import { patchText, synthTabNames, synthText } from '@/lang/synth'
import { SCREEN_MARGIN } from '@/theme/metrics'

import { MetronomeSheet } from '../shared/MetronomeSheet'
import { SoundPanel, SYNTH_TABS, type SynthTab } from './panels/SoundPanel'
import { PatchOverlay } from './patches/PatchOverlay'
import { PlayArea } from './PlayArea'
import { TakeOptionsSheet } from './take/TakeOptionsSheet'
import { TakeReviewSheet } from './take/TakeReviewSheet'
import { useSynthLayout } from './useSynthLayout'

const TAB_OPTIONS = SYNTH_TABS.map((value) => ({ value, label: synthTabNames[value] }))

function PatchButton({ onPress }: { onPress: () => void }): ReactElement {
  const name = useStoreState('synth', (state) => state.workingPatch.name)
  const isEdited = useStoreState('synth', selectIsPatchEdited)
  return (
    <Chip
      label={name}
      aria-label={patchText.getPickerLabel(name, isEdited)}
      dotColor={isEdited ? 'synth' : undefined}
      trailingIcon={ChevronDown}
      onPress={onPress}
      style={styles.patchButton}
    />
  )
}

export function SynthScreen(): ReactElement {
  const app = useApp()
  const { isVisible } = useScreenHost()
  const { isShort } = useSynthLayout()
  const [tab, setTab] = useState<SynthTab>('oscillators')
  const [sheet, setSheet] = useState<'patches' | 'metronome' | 'takeOptions' | null>(null)
  const recording = useStoreState('synth', ({ take }) => ('recording' in take ? take.recording : null))

  useEffect(() => {
    if (isVisible) void startSynth(app)
    else stopSynth(app)
  }, [app, isVisible])
  useEffect(() => () => closeSynth(app), [app])

  const closeSheet = (): void => setSheet(null)
  const sheets = {
    patches: <PatchOverlay onClose={closeSheet} />,
    metronome: <MetronomeSheet isInSynth onClose={closeSheet} />,
    takeOptions: <TakeOptionsSheet onClose={closeSheet} />,
  }
  const tabs = (
    <SegmentedControl
      kind="tabs"
      label={synthText.sections}
      options={TAB_OPTIONS}
      value={tab}
      onChange={setTab}
      style={isShort ? styles.inlineTabs : styles.tabs}
    />
  )

  return (
    <Screen overlay={recording ? <TakeReviewSheet recording={recording} /> : sheet && sheets[sheet]}>
      <View style={[styles.header, isShort && styles.shortHeader]}>
        <BackButton />
        <View style={styles.title}>{isShort ? tabs : <TitleBlock title={synthText.title} />}</View>
        <PatchButton onPress={() => setSheet('patches')} />
        <HelpButton topicId="synth" />
      </View>
      {!isShort && tabs}
      <SoundPanel key={tab} tab={tab} />
      <PlayArea onOpenTakeOptions={() => setSheet('takeOptions')} onOpenMetronome={() => setSheet('metronome')} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 12, paddingVertical: 6 },
  shortHeader: { paddingTop: 4, paddingBottom: 0 },
  title: { flex: 1, flexDirection: 'row', marginLeft: 8 },
  patchButton: { maxWidth: '40%', marginRight: 4 },
  tabs: { marginHorizontal: SCREEN_MARGIN },
  inlineTabs: { flex: 1, marginRight: 8 },
})
