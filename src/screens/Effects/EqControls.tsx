import { type ReactElement, useState } from 'react'
import { StyleSheet } from 'react-native'

import type { GraphHandleSpec } from '@/components/GraphHandle'
import { ResponseGraph } from '@/components/ResponseGraph'
import { SegmentedControl } from '@/components/SegmentedControl'
import { type DragHandlers, useDraggedValue } from '@/components/useDraggedValue'
import type { ParameterName, ParameterValues } from '@/domain/effects/effectParameters'
import { type EffectSlot, getParameter, getParameterValue, setParameterValues } from '@/domain/effects/effectSlot'
import { EQ_BAND_IDS, type EqBandId, getEqFilters } from '@/domain/effects/eqBands'
import { formatFrequency } from '@/lang/audioUnits'
import { effectsText, eqBandNames } from '@/lang/effects'

import { convertPointToBandValues, EQ_LEVEL_RANGE_DB, getHandlePoint } from './eqGeometry'
import { ParameterControl } from './ParameterControl'

const BAND_OPTIONS = EQ_BAND_IDS.map((bandId) => ({ value: bandId, label: eqBandNames[bandId] }))

function listParameterNames(bandId: EqBandId): ParameterName<'paramEq'>[] {
  return bandId === 'lowCut' ? ['lowCutEnabled', 'lowCutHz'] : [`${bandId}Hz`, `${bandId}GainDb`, `${bandId}Q`]
}

/** The EQ's curve, and the sliders of the selected band. Dragging either moves the other. */
export function EqControls({ slot, edit }: { slot: EffectSlot; edit: DragHandlers<ParameterValues> }): ReactElement {
  const [selectedBandId, setSelectedBandId] = useState<EqBandId>('low')
  const [draggedValues, displayedEdit] = useDraggedValue(edit)
  const displayedSlot = setParameterValues(slot, draggedValues ?? {})

  function createHandle(bandId: EqBandId): GraphHandleSpec {
    const frequencyName = `${bandId}Hz` as const
    return {
      point: getHandlePoint(displayedSlot, bandId),
      isSelected: bandId === selectedBandId,
      onSelect: () => setSelectedBandId(bandId),
      onChange: (point) => displayedEdit.onChange(convertPointToBandValues(bandId, point)),
      onCommit: (point) => displayedEdit.onCommit(convertPointToBandValues(bandId, point)),
      adjustable: {
        label: effectsText.getHandleLabel(eqBandNames[bandId]),
        value: getParameterValue(displayedSlot, frequencyName),
        range: getParameter('paramEq', frequencyName),
        formatValue: formatFrequency,
        onCommit: (frequencyHz) => edit.onCommit({ [frequencyName]: frequencyHz }),
      },
    }
  }

  return (
    <>
      <ResponseGraph
        filters={getEqFilters(displayedSlot)}
        levelRangeDb={EQ_LEVEL_RANGE_DB}
        handles={EQ_BAND_IDS.map(createHandle)}
        style={styles.graph}
      />
      <SegmentedControl
        kind="tabs"
        label={effectsText.band}
        options={BAND_OPTIONS}
        value={selectedBandId}
        onChange={setSelectedBandId}
        style={styles.bands}
      />
      {listParameterNames(selectedBandId).map((name) => (
        <ParameterControl key={name} slot={displayedSlot} name={name} edit={displayedEdit} />
      ))}
    </>
  )
}

const styles = StyleSheet.create({
  graph: { height: 148, marginHorizontal: -6 },
  bands: { marginTop: 8, marginHorizontal: -6 },
})
