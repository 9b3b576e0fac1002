import type { ReactElement } from 'react'

import { SampleBrowserSheet } from '../../shared/SampleBrowser/SampleBrowserSheet'
import { useSampleDrop } from '../timeline/useSampleDrop'
import type { ProjectSheetProps } from './sheetProps'

export function AddSampleSheet({
  project,
  trackId,
  onClose,
}: ProjectSheetProps & { trackId: string | null }): ReactElement {
  return <SampleBrowserSheet initialTrackId={trackId} drag={useSampleDrop(project)} onClose={onClose} />
}
