import Maximize2 from 'lucide-react-native/icons/maximize-2'
import ZoomIn from 'lucide-react-native/icons/zoom-in'
import ZoomOut from 'lucide-react-native/icons/zoom-out'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { Chip } from '@/components/Chip'
import { IconButton } from '@/components/IconButton'
import { RowGroup } from '@/components/RowGroup'
import { SectionLabel } from '@/components/SectionLabel'
import { Sheet } from '@/components/Sheet'
import { SwitchRow } from '@/components/SwitchRow'
import { useApp, useStoreState } from '@/core/appContext'
import { SNAP_MODES } from '@/domain/edits/snap'
import { gridText, snapNames } from '@/lang/arranger'

import { useViewport } from '../viewport/viewport'
import { zoomByFactor, zoomToBeats } from '../viewport/viewportCommands'
import type { ProjectSheetProps } from './sheetProps'

const ZOOM_STEP_FACTOR = 2

export function GridSheet({ project, lengthBars, onClose }: ProjectSheetProps & { lengthBars: number }): ReactElement {
  const store = useApp().stores.arranger
  const viewport = useViewport()
  const { snapMode, followsPlayhead } = useStoreState('arranger', (state) => state)

  function showWholeSong(): void {
    zoomToBeats(viewport, 0, lengthBars * project.beatsPerBar, project.bpm)
    onClose()
  }

  return (
    <Sheet title={gridText.title} helpTopicId="arranger" onClose={onClose}>
      <SectionLabel>{gridText.snap}</SectionLabel>
      <View role="radiogroup" aria-label={gridText.snap} style={styles.chips}>
        {SNAP_MODES.map((mode) => (
          <Chip
            key={mode}
            label={snapNames[mode]}
            isSelected={mode === snapMode}
            onPress={() => store.setState({ snapMode: mode })}
            style={styles.chip}
          />
        ))}
      </View>
      <SectionLabel>{gridText.zoom}</SectionLabel>
      <View style={styles.zoomRow}>
        <IconButton
          label={gridText.zoomOut}
          icon={ZoomOut}
          tone="neutral"
          diameter={52}
          onPress={() => zoomByFactor(viewport, 1 / ZOOM_STEP_FACTOR)}
        />
        <Button
          label={gridText.wholeSong}
          icon={Maximize2}
          tone="neutral"
          disabled={lengthBars === 0}
          onPress={showWholeSong}
          style={styles.wholeSongButton}
        />
        <IconButton
          label={gridText.zoomIn}
          icon={ZoomIn}
          tone="neutral"
          diameter={52}
          onPress={() => zoomByFactor(viewport, ZOOM_STEP_FACTOR)}
        />
      </View>
      <RowGroup tone="inset">
        <SwitchRow
          label={gridText.followPlayhead}
          isOn={followsPlayhead}
          onChange={(isOn) => store.setState({ followsPlayhead: isOn })}
        />
      </RowGroup>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginVertical: -6 },
  chip: { flexGrow: 1, minWidth: '21%' },
  zoomRow: { flexDirection: 'row', gap: 8 },
  wholeSongButton: { flex: 1 },
})
