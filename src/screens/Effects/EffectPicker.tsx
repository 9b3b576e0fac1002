import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'

import { Icon } from '@/components/Icon'
import { IconTile } from '@/components/IconTile'
import { ListRow } from '@/components/ListRow'
import { RowGroup } from '@/components/RowGroup'
import { EFFECT_TYPES, type EffectType } from '@/domain/effects/effectSlot'
import { effectDescriptions, effectNames } from '@/lang/effects'

import { EFFECT_ICONS } from './effectIcons'

export function EffectPicker({ onPick }: { onPick: (type: EffectType) => void }): ReactElement {
  return (
    <RowGroup tone="inset">
      {EFFECT_TYPES.map((type) => (
        <ListRow
          key={type}
          title={effectNames[type]}
          subtitle={effectDescriptions[type]}
          leading={<IconTile icon={EFFECT_ICONS[type]} />}
          accessory={<Icon source={Plus} color="textSecondary" size={18} />}
          onPress={() => onPick(type)}
        />
      ))}
    </RowGroup>
  )
}
