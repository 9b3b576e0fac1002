import type { ReactElement } from 'react'

import { RowGroup } from '@/components/RowGroup'
import { Sheet } from '@/components/Sheet'
import { StepperRow } from '@/components/StepperRow'
import { SwitchRow } from '@/components/SwitchRow'
import { useApp, useStoreState } from '@/core/appContext'
import { useOpenProject } from '@/core/editor/useOpenProject'
import { setTakeOptions } from '@/core/synth/recordTake'
import { convertBeatsToMs } from '@/domain/time'
import { formatBpm, formatDuration, joinDetails } from '@/lang/format'
import { takeText } from '@/lang/synth'

const BAR_COUNT_RANGE = { min: 1, max: 16 }

export function TakeOptionsSheet({ onClose }: { onClose: () => void }): ReactElement | null {
  const app = useApp()
  const project = useOpenProject()
  const options = useStoreState('synth', (state) => state.takeOptions)
  if (project === undefined) return null

  const durationMs = convertBeatsToMs(options.barCount * project.beatsPerBar, project.bpm)
  return (
    <Sheet
      title={takeText.optionsTitle}
      subtitle={joinDetails(formatBpm(project.bpm), formatDuration(durationMs))}
      helpTopicId="synth-recording"
      onClose={onClose}
    >
      <RowGroup tone="inset">
        <StepperRow
          label={takeText.length}
          value={options.barCount}
          range={BAR_COUNT_RANGE}
          formatValue={takeText.formatBars}
          onChange={(barCount) => setTakeOptions(app, { barCount })}
        />
        <SwitchRow
          label={takeText.playsSong}
          subtitle={takeText.playsSongHint}
          isOn={options.playsSong}
          onChange={(playsSong) => setTakeOptions(app, { playsSong })}
        />
        <SwitchRow
          label={takeText.snap}
          subtitle={takeText.snapHint}
          isOn={options.snapsToGrid}
          onChange={(snapsToGrid) => setTakeOptions(app, { snapsToGrid })}
        />
      </RowGroup>
    </Sheet>
  )
}
