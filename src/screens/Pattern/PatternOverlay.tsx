import Columns2 from 'lucide-react-native/icons/columns-2'
import Columns4 from 'lucide-react-native/icons/columns-4'
import Eraser from 'lucide-react-native/icons/eraser'
import Square from 'lucide-react-native/icons/square'
import SquareDashed from 'lucide-react-native/icons/square-dashed'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'

import { ActionSheet, type SheetAction } from '@/components/ActionSheet'
import type { App } from '@/core/app'
import { useApp } from '@/core/appContext'
import { editPattern } from '@/core/pattern/editPattern'
import { clearRange, deleteBar, getBarCount, getBarRange } from '@/domain/pattern/barEdits'
import { FILL_INTERVALS, fillSteps } from '@/domain/pattern/stepEdits'
import { patternText, stepsText } from '@/lang/pattern'

import { KeySheet } from '../shared/KeySheet'
import { type EditorProps, getShownBarIndex } from './editorView'
import { SnapSheet } from './notes/SnapSheet'
import { RollShapeSheet } from './steps/RollShapeSheet'

/** One column for each hit in a beat. */
const FILL_ICONS = { 1: Columns4, 2: Columns2, 4: Square }

function listFillActions(app: App, { openPattern }: EditorProps): SheetAction[] {
  return FILL_INTERVALS.map((interval) => ({
    label: stepsText.fillLabels[interval],
    icon: FILL_ICONS[interval],
    onPress: () => editPattern(app, openPattern, (pattern) => fillSteps(pattern, interval, openPattern.voicing)),
  }))
}

function listEraseActions(app: App, props: EditorProps): SheetAction[] {
  const { pattern } = props.openPattern.clip
  const { beatsPerBar } = props.openPattern.project
  const barIndex = getShownBarIndex(props)
  const clearPattern = {
    label: patternText.clearPattern,
    icon: Eraser,
    result: clearRange(pattern, { startBeat: 0, endBeat: pattern.lengthBeats }),
  }
  const clearBar = {
    label: patternText.getClearBarLabel(barIndex + 1),
    icon: SquareDashed,
    result: clearRange(pattern, getBarRange(pattern, barIndex, beatsPerBar)),
  }
  const removeBar = {
    label: patternText.getDeleteBarLabel(barIndex + 1),
    icon: Trash,
    isDestructive: true,
    result: deleteBar(pattern, barIndex, beatsPerBar),
  }
  const options = getBarCount(pattern, beatsPerBar) === 1 ? [clearPattern] : [clearBar, clearPattern, removeBar]
  return options.map(({ result, ...action }) => ({
    ...action,
    disabled: result === pattern,
    onPress: () => editPattern(app, props.openPattern, () => result),
  }))
}

export function PatternOverlay(props: EditorProps): ReactElement | null {
  const app = useApp()
  const closeOverlay = (): void => props.updateView({ overlay: null })
  switch (props.view.overlay) {
    case 'key':
      return <KeySheet onClose={closeOverlay} />
    case 'rollShape':
      return <RollShapeSheet {...props} onClose={closeOverlay} />
    case 'snap':
      return <SnapSheet {...props} onClose={closeOverlay} />
    case 'fill':
      return (
        <ActionSheet
          title={stepsText.fill}
          subtitle={stepsText.fillHint}
          helpTopicId="steps"
          actions={listFillActions(app, props)}
          onClose={closeOverlay}
        />
      )
    case 'erase':
      return (
        <ActionSheet
          title={patternText.erase}
          helpTopicId="steps"
          actions={listEraseActions(app, props)}
          onClose={closeOverlay}
        />
      )
    case null:
      return null
  }
}
