import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { Dialog } from '@/components/Dialog'
import { NameField, useNameInput } from '@/components/NameField'
import { RowGroup } from '@/components/RowGroup'
import { Sheet } from '@/components/Sheet'
import { SwitchRow } from '@/components/SwitchRow'
import { useApp, useStoreState } from '@/core/appContext'
import { listUserSampleNames } from '@/core/library/userSamples'
import { discardTake, recordTakeAgain, saveTake } from '@/core/synth/reviewTake'
import { createUniqueName } from '@/domain/name'
import { commonText } from '@/lang/common'
import { formatBpm, formatDuration, joinDetails } from '@/lang/format'
import { takeText } from '@/lang/synth'
import type { RecordedTake } from '@/store/synthStore'

import { TakePlayer } from './TakePlayer'

export function TakeReviewSheet({ recording }: { recording: RecordedTake }): ReactElement {
  const app = useApp()
  const isSaving = useStoreState('synth', (state) => state.take.status === 'saving')
  const patchName = useStoreState('synth', (state) => state.workingPatch.name)
  const nameInput = useNameInput(createUniqueName(patchName, listUserSampleNames(app)))
  const [addsToSong, setAddsToSong] = useState(true)
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)

  function submitTake(): void {
    const name = nameInput.validateName()
    if (name !== null) void saveTake(app, name, addsToSong)
  }

  if (isConfirmingDiscard) {
    return (
      <Dialog
        title={takeText.discardTitle}
        message={takeText.discardMessage}
        confirmLabel={takeText.discard}
        cancelLabel={takeText.keep}
        isDestructive
        onConfirm={() => discardTake(app)}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    )
  }

  const footer = (
    <View style={styles.buttons}>
      <Button
        label={takeText.retake}
        icon={RotateCcw}
        tone="neutral"
        disabled={isSaving}
        onPress={() => void recordTakeAgain(app)}
        style={styles.button}
      />
      <Button label={commonText.save} isBusy={isSaving} onPress={submitTake} style={styles.button} />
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
        <SwitchRow label={takeText.addToSong} subtitle={takeText.addHint} isOn={addsToSong} onChange={setAddsToSong} />
      </RowGroup>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flexGrow: 1 },
})
