import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Heart from 'lucide-react-native/icons/heart'
import type { ReactElement } from 'react'

import { Icon } from '@/components/Icon'
import { IconTile } from '@/components/IconTile'
import { ListRow } from '@/components/ListRow'
import { RowGroup } from '@/components/RowGroup'
import { useScreenHost } from '@/components/screenHost'
import { SectionLabel } from '@/components/SectionLabel'
import { StepRecord } from '@/components/StepRecord'
import { LOGO_RINGS } from '@/components/stepRecordGeometry'
import { APP_VERSION } from '@/config/version'
import { commonText } from '@/lang/common'
import { settingsText } from '@/lang/settings'

export function AboutSection(): ReactElement {
  const { openHelp } = useScreenHost()
  return (
    <>
      <SectionLabel>{settingsText.about}</SectionLabel>
      <RowGroup>
        <ListRow
          title={commonText.appName}
          subtitle={settingsText.getVersionText(APP_VERSION)}
          leading={<StepRecord rings={LOGO_RINGS} size={36} />}
        />
        <ListRow
          title={settingsText.credits}
          subtitle={settingsText.creditsDetail}
          leading={<IconTile icon={Heart} />}
          accessory={<Icon source={ChevronRight} color="textSecondary" size={18} />}
          onPress={() => openHelp('credits')}
        />
      </RowGroup>
    </>
  )
}
