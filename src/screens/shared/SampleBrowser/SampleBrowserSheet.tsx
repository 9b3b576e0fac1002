import Maximize2 from 'lucide-react-native/icons/maximize-2'
import Piano from 'lucide-react-native/icons/piano'
import Plus from 'lucide-react-native/icons/plus'
import { type ReactElement, useState } from 'react'
import { Keyboard, StyleSheet } from 'react-native'

import { Button } from '@/components/Button'
import type { Point } from '@/components/geometry'
import { IconButton } from '@/components/IconButton'
import { useScreenHost } from '@/components/screenHost'
import { Text } from '@/components/Text'
import { useApp, useStoreState } from '@/core/appContext'
import { addSampleToProject } from '@/core/editor/sampleEditing'
import { DEFAULT_SAMPLE_FILTER } from '@/domain/library/sampleFilter'
import type { Sample } from '@/domain/sample'
import type { Track } from '@/domain/track'
import { libraryText } from '@/lang/library'

import { BrowserSheet } from './BrowserSheet'
import { DraggedSampleChip } from './DraggedSampleChip'
import type { SampleDrag } from './sampleDrag'
import { createAddAction } from './SampleRow'
import { TrackPickerSheet } from './TrackPickerSheet'
import { type AddTarget, useAddTarget } from './useAddTarget'

interface SampleBrowserSheetProps {
  /** Null adds to a new track. */
  initialTrackId: string | null
  drag: SampleDrag
  onClose: () => void
}

/** Returns the pack of the last track's sound, whose other sounds fit with it, or else the first pack. */
function useInitialPackId(tracks: readonly Track[]): string | null {
  const firstPackId = useStoreState('packs', (state) => state.localPacks[0]?.manifest.id ?? null)
  const lastTrack = tracks.at(-1)
  const lastSample = useStoreState('library', (state) => lastTrack && state.samples[lastTrack.sampleId])
  return lastSample?.downloaded === true ? (lastSample.packId ?? firstPackId) : firstPackId
}

interface SheetButtonsProps {
  target: AddTarget
  onPickTrack: () => void
  onOpenSynth: () => void
  onOpenLibrary: () => void
}

function SheetButtons({ target, onPickTrack, onOpenSynth, onOpenLibrary }: SheetButtonsProps): ReactElement {
  const buttonProps = { size: 'small', tone: 'neutral', style: styles.grow } as const
  const targetAction =
    target.trackId === null
      ? { label: libraryText.changeTrack, onPress: onPickTrack }
      : { label: libraryText.newTrack, icon: Plus, onPress: () => target.setTrackId(null) }
  return (
    <>
      {target.tracks.length > 0 ? (
        <Button {...buttonProps} {...targetAction} />
      ) : (
        <Text variant="secondary" color="textSecondary" style={styles.grow}>
          {libraryText.dragHint}
        </Text>
      )}
      <Button {...buttonProps} label={libraryText.synth} icon={Piano} onPress={onOpenSynth} />
      <IconButton
        label={libraryText.openLibrary}
        icon={Maximize2}
        tone="neutral"
        diameter={36}
        onPress={onOpenLibrary}
        style={styles.libraryButton}
      />
    </>
  )
}

/** Adds one sound to the open project, by its "Add" button or by a drag onto the timeline. */
export function SampleBrowserSheet({ initialTrackId, drag, onClose }: SampleBrowserSheetProps): ReactElement {
  const app = useApp()
  const { playHaptic } = useScreenHost()
  const target = useAddTarget(initialTrackId)
  const initialPackId = useInitialPackId(target.tracks)
  const [isPickingTrack, setIsPickingTrack] = useState(false)
  const [draggedSample, setDraggedSample] = useState<Sample | null>(null)

  function addSample(sample: Sample): void {
    addSampleToProject(app, sample, { trackId: target.trackId })
    onClose()
  }

  function openSynth(): void {
    onClose()
    app.services.navigator.pushScreen('synth', {})
  }

  function openLibrary(): void {
    onClose()
    app.services.navigator.pushScreen('library', { initialTrackId: target.trackId })
  }

  function startDrag(sample: Sample): void {
    Keyboard.dismiss()
    playHaptic('impact')
    setDraggedSample(sample)
    drag.onStart(sample)
  }

  function endDrag(sample: Sample, point: Point | null): void {
    const isAdded = point !== null && drag.onDrop(sample, point)
    drag.onEnd()
    if (isAdded) onClose()
    else setDraggedSample(null)
  }

  return (
    <>
      <BrowserSheet
        title={libraryText.addTitle}
        subtitle={target.description}
        initialFilter={{ ...DEFAULT_SAMPLE_FILTER, packId: initialPackId }}
        getAction={(sample) => createAddAction(sample, addSample)}
        drag={{ x: drag.x, y: drag.y, isActive: draggedSample !== null, onDragStart: startDrag, onDragEnd: endDrag }}
        buttons={
          <SheetButtons
            target={target}
            onPickTrack={() => setIsPickingTrack(true)}
            onOpenSynth={openSynth}
            onOpenLibrary={openLibrary}
          />
        }
        overlay={isPickingTrack && <TrackPickerSheet target={target} onClose={() => setIsPickingTrack(false)} />}
        onClose={onClose}
      />
      {draggedSample && <DraggedSampleChip sample={draggedSample} x={drag.x} y={drag.y} />}
    </>
  )
}

const styles = StyleSheet.create({ grow: { flexGrow: 1, flexShrink: 1 }, libraryButton: { marginHorizontal: -6 } })
