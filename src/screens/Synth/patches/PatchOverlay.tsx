import Pencil from 'lucide-react-native/icons/pencil'
import Save from 'lucide-react-native/icons/save'
import Trash from 'lucide-react-native/icons/trash'
import { type ReactElement, useState } from 'react'

import { ActionSheet } from '@/components/ActionSheet'
import { DeleteDialog } from '@/components/DeleteDialog'
import { NameSheet } from '@/components/NameSheet'
import { useApp, useStoreState } from '@/core/appContext'
import { deletePatch, deleteUnreadablePatch, renamePatch, savePatch, selectIsPatchEdited } from '@/core/synth/patches'
import type { SynthPatch } from '@/domain/synth/patch'
import { PRESET_GROUPS, PRESETS } from '@/domain/synth/presets/presetGroups'
import { commonText } from '@/lang/common'
import { patchText } from '@/lang/synth'

import { type PatchGroup, PatchSheet } from './PatchSheet'

type Step =
  | { kind: 'list' | 'save' }
  | { kind: 'menu' | 'rename'; patch: SynthPatch }
  | { kind: 'delete'; name: string; confirmDeletion: () => Promise<void> }

function findGroup(patchId: string): PatchGroup {
  return PRESET_GROUPS.find((group) => PRESETS[group].some(({ id }) => id === patchId)) ?? 'mine'
}

interface PatchMenuProps {
  patch: SynthPatch
  onStep: (step: Step) => void
}

function PatchMenu({ patch, onStep }: PatchMenuProps): ReactElement {
  const app = useApp()
  const { id, name } = patch
  const hasChanges = useStoreState('synth', (state) => state.workingPatch.id === id && selectIsPatchEdited(state))
  const actions = [
    { label: patchText.overwrite, icon: Save, disabled: !hasChanges, onPress: () => void savePatch(app, name, id) },
    { label: commonText.rename, icon: Pencil, onPress: () => onStep({ kind: 'rename', patch }) },
    {
      label: commonText.delete,
      icon: Trash,
      isDestructive: true,
      onPress: () => onStep({ kind: 'delete', name, confirmDeletion: () => deletePatch(app, id) }),
    },
  ]
  return <ActionSheet title={name} helpTopicId="synth" actions={actions} onClose={() => onStep({ kind: 'list' })} />
}

/** The list of sounds, and the sheets and dialogs that open from it and return to it. */
export function PatchOverlay({ onClose }: { onClose: () => void }): ReactElement {
  const app = useApp()
  const workingPatch = useStoreState('synth', (state) => state.workingPatch)
  const [step, setStep] = useState<Step>({ kind: 'list' })
  const [group, setGroup] = useState(() => findGroup(workingPatch.id))
  const showList = (): void => setStep({ kind: 'list' })

  function saveAsNew(name: string): void {
    setGroup('mine')
    void savePatch(app, name)
  }

  switch (step.kind) {
    case 'list':
      return (
        <PatchSheet
          group={group}
          onSelectGroup={setGroup}
          onSave={() => setStep({ kind: 'save' })}
          onOpenMenu={(patch) => setStep({ kind: 'menu', patch })}
          onDeleteUnreadable={({ key, name }) =>
            setStep({
              kind: 'delete',
              name: name ?? patchText.unreadableName,
              confirmDeletion: () => deleteUnreadablePatch(app, key),
            })
          }
          onClose={onClose}
        />
      )
    case 'save':
      return (
        <NameSheet
          title={patchText.saveTitle}
          helpTopicId="synth"
          initialName={workingPatch.name}
          onSubmit={saveAsNew}
          onClose={showList}
        />
      )
    case 'menu':
      return <PatchMenu patch={step.patch} onStep={setStep} />
    case 'rename':
      return (
        <NameSheet
          title={patchText.renameTitle}
          helpTopicId="synth"
          initialName={step.patch.name}
          onSubmit={(name) => void renamePatch(app, step.patch, name)}
          onClose={showList}
        />
      )
    case 'delete':
      return (
        <DeleteDialog
          name={step.name}
          message={patchText.deleteMessage}
          onConfirm={() => void step.confirmDeletion()}
          onClose={showList}
        />
      )
  }
}
