import ListMusic from 'lucide-react-native/icons/list-music'
import { type ReactElement, useState } from 'react'
import { Keyboard } from 'react-native'

import { useBlockSecondTap } from '@/components/DoubleTapGuard'
import { IconButton } from '@/components/IconButton'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { useBackHandler } from '@/components/useBackHandler'
import { useContentStyle } from '@/components/useContentStyle'
import { useApp } from '@/core/appContext'
import { addSampleToProject } from '@/core/editor/sampleEditing'
import { useOpenProject } from '@/core/editor/useOpenProject'
import { showToast } from '@/core/toast'
import { DEFAULT_SAMPLE_FILTER } from '@/domain/library/sampleFilter'
import type { Sample } from '@/domain/sample'
import { libraryText } from '@/lang/library'
import type { RouteParams } from '@/services/navigator'

import { BrowserOverlay, type BrowserOverlayState } from '../shared/SampleBrowser/BrowserOverlay'
import { SampleBrowser } from '../shared/SampleBrowser/SampleBrowser'
import { createAddAction } from '../shared/SampleBrowser/SampleRow'
import { TrackPickerSheet } from '../shared/SampleBrowser/TrackPickerSheet'
import { useAddTarget } from '../shared/SampleBrowser/useAddTarget'
import { SongPickerSheet } from './SongPickerSheet'

type LibraryOverlayState = BrowserOverlayState | { kind: 'trackPicker' } | { kind: 'songPicker'; sample: Sample }

export function LibraryScreen({ initialTab = 'bundled', initialTrackId = null }: RouteParams['library']): ReactElement {
  const app = useApp()
  const blockSecondTap = useBlockSecondTap()
  const project = useOpenProject()
  const target = useAddTarget(initialTrackId)
  const [filter, setFilter] = useState({ ...DEFAULT_SAMPLE_FILTER, tab: initialTab })
  const [overlay, setOverlay] = useState<LibraryOverlayState | null>(null)
  const { paddingBottom } = useContentStyle()
  const isPackOpen = filter.tab === 'bundled' && filter.packId !== null
  const closePack = (): void => setFilter(DEFAULT_SAMPLE_FILTER)
  const closeOverlay = (): void => setOverlay(null)
  useBackHandler(closePack, isPackOpen && overlay === null)

  function addSample(sample: Sample): void {
    Keyboard.dismiss()
    if (project === undefined) {
      setOverlay({ kind: 'songPicker', sample })
      return
    }
    blockSecondTap()
    addSampleToProject(app, sample, { trackId: target.trackId })
    showToast(app, libraryText.getAddedMessage(sample.name, project.name))
  }

  function renderOverlay(state: LibraryOverlayState): ReactElement {
    if (state.kind === 'trackPicker') return <TrackPickerSheet target={target} onClose={closeOverlay} />
    if (state.kind === 'songPicker') return <SongPickerSheet sample={state.sample} onClose={closeOverlay} />
    return <BrowserOverlay overlay={state} onChange={setOverlay} />
  }

  return (
    <Screen overlay={overlay && renderOverlay(overlay)}>
      <ScreenHeader
        title={libraryText.title}
        subtitle={project && target.description}
        helpTopicId={filter.tab === 'bundled' ? 'library' : 'my-samples'}
        onBack={isPackOpen ? closePack : undefined}
        actions={
          target.tracks.length > 0 && (
            <IconButton
              label={libraryText.changeTrack}
              icon={ListMusic}
              onPress={() => setOverlay({ kind: 'trackPicker' })}
            />
          )
        }
      />
      <SampleBrowser
        filter={filter}
        onFilterChange={setFilter}
        getAction={(sample) => createAddAction(sample, addSample)}
        onOpenOverlay={setOverlay}
        cardTone="raised"
        paddingBottom={paddingBottom}
      />
    </Screen>
  )
}
