import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import { type ReactElement, useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { Dialog } from '@/components/Dialog'
import { NameField } from '@/components/NameField'
import { RowGroup } from '@/components/RowGroup'
import { Sheet } from '@/components/Sheet'
import { SwitchRow } from '@/components/SwitchRow'
import { useNameInput } from '@/components/useNameInput'
import { useApp, useStoreState } from '@/core/appContext'
import { useOpenProject } from '@/core/editor/useOpenProject'
import { listUserSampleNames } from '@/core/library/userSamples'
import { discardTake, recordTakeAgain, saveTake } from '@/core/synth/reviewTake'
import { createUniqueName } from '@/domain/name'
import type { SampleCategory } from '@/domain/sample'
import { commonText } from '@/lang/common'
import { formatBpm, formatDuration, joinDetails } from '@/lang/format'
import { takeText } from '@/lang/synth'
import type { RecordedTake } from '@/store/synthStore'

import { CategoryControl } from '../../shared/SampleDetails/CategoryControl'
import { TakePlayer } from './TakePlayer'

/** The sheet opens over the keys while they are being played, and a stray tap on Retake would discard the take. */
const INPUT_DELAY_MS = 1000

function useHasElapsed(delayMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(true), delayMs)
    return () => clearTimeout(timer)
  }, [delayMs])
  return hasElapsed
}

function SilentTakeDialog(): ReactElement {
  const app = useApp()
  return (
    <Dialog
      title={takeText.silentTitle}
      message={takeText.silentMessage}
      confirmLabel={takeText.retake}
      onConfirm={() => void recordTakeAgain(app)}
      onClose={() => discardTake(app)}
    />
  )
}

function DiscardTakeDialog({ onClose }: { onClose: () => void }): ReactElement {
  const app = useApp()
  return (
    <Dialog
      title={takeText.discardTitle}
      message={takeText.discardMessage}
      confirmLabel={takeText.discard}
      cancelLabel={takeText.keep}
      isDestructive
      onConfirm={() => discardTake(app)}
      onClose={onClose}
    />
  )
}

export function TakeReviewSheet({ recording }: { recording: RecordedTake }): ReactElement | null {
  const app = useApp()
  const project = useOpenProject()
  const acceptsInput = useHasElapsed(INPUT_DELAY_MS)
  const isSaving = useStoreState('synth', (state) => state.take.status === 'saving')
  const patchName = useStoreState('synth', (state) => state.workingPatch.name)
  const nameInput = useNameInput(createUniqueName(patchName, listUserSampleNames(app)))
  const [category, setCategory] = useState<SampleCategory>('synth')
  const [addsToSong, setAddsToSong] = useState(true)
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)

  function submitTake(): void {
    const name = nameInput.validateName()
    if (name !== null) void saveTake(app, { name, category, addsToSong })
  }

  if (project === undefined) return null
  if (recording.peaks.every((peak) => peak === 0)) return <SilentTakeDialog />
  if (isConfirmingDiscard) return <DiscardTakeDialog onClose={() => setIsConfirmingDiscard(false)} />

  const footer = (
    <View style={styles.buttons}>
      <Button
        label={takeText.retake}
        icon={RotateCcw}
        tone="neutral"
        disabled={isSaving || !acceptsInput}
        onPress={() => void recordTakeAgain(app)}
        style={styles.button}
      />
      <Button
        label={commonText.save}
        isBusy={isSaving}
        disabled={!acceptsInput}
        onPress={submitTake}
        style={styles.button}
      />
    </View>
  )
  return (
    <Sheet
      title={takeText.reviewTitle}
      subtitle={joinDetails(formatBpm(recording.bpm), formatDuration(recording.durationMs))}
      helpTopicId="synth-recording"
      hasUnsavedInput
      footer={footer}
      onClose={() => setIsConfirmingDiscard(true)}
    >
      <TakePlayer recording={recording} />
      <NameField label={takeText.sampleName} input={nameInput} onSubmit={submitTake} />
      <RowGroup tone="inset">
        <SwitchRow
          label={takeText.addToSong}
          subtitle={takeText.getAddHint(recording.startBeat / project.beatsPerBar + 1)}
          disabled={!acceptsInput}
          isOn={addsToSong}
          onChange={setAddsToSong}
        />
      </RowGroup>
      <CategoryControl value={category} onChange={setCategory} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flexGrow: 1 },
})
