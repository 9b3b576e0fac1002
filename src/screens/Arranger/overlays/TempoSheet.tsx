import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Pointer from 'lucide-react-native/icons/pointer'
import { type ReactElement, useRef } from 'react'

import { Button } from '@/components/Button'
import { Icon } from '@/components/Icon'
import { ListRow } from '@/components/ListRow'
import { RowGroup } from '@/components/RowGroup'
import { useScreenHost } from '@/components/screenHost'
import { Sheet } from '@/components/Sheet'
import { useApp } from '@/core/appContext'
import { editProject } from '@/core/editor/editor'
import { setBeatsPerBar, setBpm } from '@/domain/edits/timingEdits'
import { appendTap, getTappedBpm } from '@/domain/tapTempo'
import { convertBeatsToMs } from '@/domain/time'
import { tempoText } from '@/lang/arranger'
import { formatCount, formatDuration, joinDetails } from '@/lang/format'
import { formatKey } from '@/lang/music'

import { BeatsPerBarControl } from '../../shared/BeatsPerBarControl'
import { BpmField } from './BpmField'
import { useSetOverlay } from './overlayState'
import type { ProjectSheetProps } from './sheetProps'

export function TempoSheet({ project, lengthBars, onClose }: ProjectSheetProps & { lengthBars: number }): ReactElement {
  const app = useApp()
  const setOverlay = useSetOverlay()
  const { playHaptic } = useScreenHost()
  const tapTimesRef = useRef<number[]>([])
  const durationMs = convertBeatsToMs(lengthBars * project.beatsPerBar, project.bpm)

  function changeBpm(bpm: number): void {
    editProject(app, (openProject) => setBpm(openProject, bpm))
  }

  /** Takes the touch's own timestamp, which is unaffected by the redraw after the previous tap. */
  function registerTap(timeMs: number): void {
    playHaptic('selection')
    tapTimesRef.current = appendTap(tapTimesRef.current, timeMs)
    const bpm = getTappedBpm(tapTimesRef.current)
    if (bpm !== null) changeBpm(bpm)
  }

  return (
    <Sheet
      title={tempoText.title}
      subtitle={joinDetails(formatCount(lengthBars, 'bar'), formatDuration(durationMs))}
      helpTopicId="tempo"
      onClose={onClose}
    >
      <BpmField bpm={project.bpm} onChange={changeBpm} />
      <Button label={tempoText.tap} icon={Pointer} tone="tonal" onPress={(event) => registerTap(event.timeStamp)} />
      <BeatsPerBarControl
        value={project.beatsPerBar}
        onChange={(beatsPerBar) => editProject(app, (openProject) => setBeatsPerBar(openProject, beatsPerBar))}
      />
      <RowGroup tone="inset">
        <ListRow
          title={tempoText.keyAndSwing}
          subtitle={formatKey(project.key)}
          accessory={<Icon source={ChevronRight} color="textSecondary" />}
          onPress={() => setOverlay({ kind: 'key' })}
        />
      </RowGroup>
    </Sheet>
  )
}
