import Download from 'lucide-react-native/icons/download'
import type { ReactElement } from 'react'

import { IconTile } from '@/components/IconTile'
import { RowGroup } from '@/components/RowGroup'
import { SectionLabel } from '@/components/SectionLabel'
import { SegmentedControl } from '@/components/SegmentedControl'
import { SwitchRow } from '@/components/SwitchRow'
import { useApp, useStoreState } from '@/core/appContext'
import { updateSettings } from '@/core/settings/settings'
import { APPEARANCES } from '@/domain/settings'
import { settingsText } from '@/lang/settings'

const APPEARANCE_OPTIONS = APPEARANCES.map((value) => ({ value, label: settingsText.appearanceNames[value] }))

export function PreferencesSection(): ReactElement {
  const app = useApp()
  const settings = useStoreState('settings', (state) => state)
  return (
    <>
      <SectionLabel>{settingsText.downloads}</SectionLabel>
      <RowGroup>
        <SwitchRow
          label={settingsText.prefersWav}
          subtitle={settings.prefersWav ? settingsText.wavDetail : settingsText.m4aDetail}
          leading={<IconTile icon={Download} />}
          isOn={settings.prefersWav}
          onChange={(prefersWav) => void updateSettings(app, { prefersWav })}
        />
      </RowGroup>
      <SectionLabel>{settingsText.appearance}</SectionLabel>
      <SegmentedControl
        label={settingsText.appearance}
        options={APPEARANCE_OPTIONS}
        value={settings.appearance}
        onChange={(appearance) => void updateSettings(app, { appearance })}
      />
    </>
  )
}
