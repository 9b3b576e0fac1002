import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { type ReactElement, useMemo } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Icon } from '@/components/Icon'
import { IconTile } from '@/components/IconTile'
import { Switch } from '@/components/Switch'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { useApp } from '@/core/appContext'
import { editProject } from '@/core/editor/editor'
import { setEffectBypass } from '@/domain/effects/chainEdits'
import type { EffectSlot } from '@/domain/effects/effectSlot'
import { effectNames } from '@/lang/effects'

import { EFFECT_ICONS } from './effectIcons'
import { getEffectSummary } from './effectSummary'

/** In a narrower window the icon would truncate the effect's name. */
const MIN_WINDOW_WIDTH_FOR_ICON = 360

interface EffectHeaderProps {
  trackId: string
  slot: EffectSlot
  isExpanded: boolean
  onToggle: () => void
}

export function EffectHeader({ trackId, slot, isExpanded, onToggle }: EffectHeaderProps): ReactElement {
  const app = useApp()
  const hasIcon = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_ICON
  const summary = useMemo(() => getEffectSummary(slot), [slot])

  function setEnabled(isEnabled: boolean): void {
    editProject(app, (project) => setEffectBypass(project, { trackId, effectId: slot.id }, !isEnabled))
  }

  return (
    <View style={styles.row}>
      <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.title}>
        {hasIcon && (
          <IconTile icon={EFFECT_ICONS[slot.type]} color={slot.bypass ? 'textSecondary' : 'accent'} size={32} />
        )}
        <View style={styles.texts}>
          <Text variant="rowTitle" numberOfLines={1} maxFontScale={1.2}>
            {effectNames[slot.type]}
          </Text>
          <Text variant="secondary" color="textSecondary" numberOfLines={1} maxFontScale={1.2}>
            {summary}
          </Text>
        </View>
      </Touchable>
      <Switch label={effectNames[slot.type]} isOn={!slot.bypass} onChange={setEnabled} />
      <Touchable aria-hidden focusable={false} onPress={onToggle} style={styles.chevron}>
        <Icon source={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" size={18} />
      </Touchable>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, flexDirection: 'row', alignSelf: 'stretch', alignItems: 'center', gap: 10, paddingRight: 4 },
  texts: { flex: 1 },
  chevron: { width: 44, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
})
