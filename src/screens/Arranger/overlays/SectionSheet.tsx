import Copy from 'lucide-react-native/icons/copy'
import Eraser from 'lucide-react-native/icons/eraser'
import Repeat from 'lucide-react-native/icons/repeat'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'

import { ActionSheet, type SheetAction } from '@/components/ActionSheet'
import { RowGroup } from '@/components/RowGroup'
import { SegmentedControl } from '@/components/SegmentedControl'
import { StepperRow } from '@/components/StepperRow'
import { useApp } from '@/core/appContext'
import { editProject } from '@/core/editor/editor'
import { editWithSamples } from '@/core/editor/editWithSamples'
import { deleteSectionWithUndo, loopSection } from '@/core/editor/sectionEditing'
import { duplicateSection } from '@/domain/edits/sectionContentEdits'
import { getSectionLimits, removeSectionLabel, resizeSection, setSectionKind } from '@/domain/edits/sectionEdits'
import { type BarRange, type Section, SECTION_KINDS } from '@/domain/project'
import { formatBarRange } from '@/lang/position'
import { sectionNames, sectionText } from '@/lang/sections'

import { useSongActions } from '../header/useSongActions'
import type { ProjectSheetProps } from './sheetProps'

const KIND_OPTIONS = SECTION_KINDS.map((kind) => ({ value: kind, label: sectionNames[kind] }))

export function SectionSheet({ project, section, onClose }: ProjectSheetProps & { section: Section }): ReactElement {
  const { sections, beatsPerBar } = project
  const { id, startBar, endBar } = section
  const app = useApp()
  const { makeSong } = useSongActions(project, section)
  const limits = getSectionLimits(sections, section)

  function changeRange(range: BarRange): void {
    editProject(app, (project) => resizeSection(project, id, range))
  }

  const actions: SheetAction[] = [
    { label: sectionText.loop, icon: Repeat, onPress: () => loopSection(app, section, beatsPerBar) },
    {
      label: sectionText.duplicate,
      icon: Copy,
      onPress: () => editWithSamples(app, (project, samples) => duplicateSection(project, id, samples)),
    },
    { ...makeSong, label: sectionText.arrangeSong },
    {
      label: sectionText.removeLabel,
      icon: Eraser,
      onPress: () => editProject(app, (project) => removeSectionLabel(project, id)),
    },
    { label: sectionText.delete, icon: Trash, isDestructive: true, onPress: () => deleteSectionWithUndo(app, section) },
  ]

  return (
    <ActionSheet
      title={sectionNames[section.kind]}
      subtitle={formatBarRange(section)}
      helpTopicId="sections"
      actions={actions}
      onClose={onClose}
    >
      <SegmentedControl
        label={sectionText.label}
        options={KIND_OPTIONS}
        value={section.kind}
        onChange={(kind) => editProject(app, (project) => setSectionKind(project, id, kind))}
      />
      <RowGroup tone="inset">
        <StepperRow
          label={sectionText.firstBar}
          value={startBar + 1}
          range={{ min: limits.startBar + 1, max: endBar }}
          onChange={(firstBarNumber) => changeRange({ startBar: firstBarNumber - 1, endBar })}
        />
        <StepperRow
          label={sectionText.lastBar}
          value={endBar}
          range={{ min: startBar + 1, max: limits.endBar }}
          onChange={(lastBarNumber) => changeRange({ startBar, endBar: lastBarNumber })}
        />
      </RowGroup>
    </ActionSheet>
  )
}
