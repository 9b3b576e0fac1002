import Save from 'lucide-react-native/icons/save'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { Chip } from '@/components/Chip'
import { RowGroup } from '@/components/RowGroup'
import { Sheet } from '@/components/Sheet'
import { useApp } from '@/core/appContext'
import { loadPatch } from '@/core/synth/patches'
import { playShortNote } from '@/core/synth/playing'
import type { SynthPatch } from '@/domain/synth/patch'
import { PRESET_GROUPS, type PresetGroup, PRESETS } from '@/domain/synth/presets/presetGroups'
import { patchText, presetGroupNames } from '@/lang/synth'
import type { UnreadableDocument } from '@/services/documents'
import { SCREEN_MARGIN } from '@/theme/metrics'

import { PatchRow, UserPatchList } from './PatchList'

const MIDDLE_C = 60

export type PatchGroup = PresetGroup | 'mine'

interface PatchSheetProps {
  group: PatchGroup
  onSelectGroup: (group: PatchGroup) => void
  onSave: () => void
  onOpenMenu: (patch: SynthPatch) => void
  onDeleteUnreadable: (document: UnreadableDocument) => void
  onClose: () => void
}

export function PatchSheet({ group, onSelectGroup, onSave, onClose, ...listProps }: PatchSheetProps): ReactElement {
  const app = useApp()

  function selectPatch(patch: SynthPatch): void {
    loadPatch(app, patch)
    playShortNote(app, MIDDLE_C)
  }

  return (
    <Sheet
      title={patchText.title}
      subtitle={patchText.subtitle}
      helpTopicId="synth"
      layout="fill"
      footer={<Button label={patchText.saveAsNew} icon={Save} tone="tonal" onPress={onSave} />}
      onClose={onClose}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <View role="radiogroup" aria-label={patchText.groups} style={styles.groups}>
          {[...PRESET_GROUPS, 'mine' as const].map((value) => (
            <Chip
              key={value}
              label={value === 'mine' ? patchText.mine : presetGroupNames[value]}
              isSelected={value === group}
              onPress={() => onSelectGroup(value)}
            />
          ))}
        </View>
        {group === 'mine' ? (
          <UserPatchList {...listProps} onSelect={selectPatch} />
        ) : (
          <RowGroup tone="inset">
            {PRESETS[group].map((patch) => (
              <PatchRow key={patch.id} patch={patch} onSelect={selectPatch} />
            ))}
          </RowGroup>
        )}
      </ScrollView>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
  groups: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
})
