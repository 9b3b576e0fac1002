import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import type { ColorRole } from '@/theme/palette'
import { useTheme } from '@/theme/theme'

import { BUTTON_TONES } from './buttonTones'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

const TONES = {
  ...BUTTON_TONES,
  off: { fill: 'controlFill', content: 'textSecondary' },
  inverted: { fill: 'textPrimary', content: 'background' },
} satisfies Record<string, { fill: ColorRole; content: ColorRole }>

interface StripButtonProps extends Omit<TouchableProps, 'children'> {
  /** The accessible name. */
  label: string
  text: string
  tone: keyof typeof TONES
}

/** A compact button of a track's controls. */
export function StripButton({ label, text, tone, style, ...props }: StripButtonProps): ReactElement {
  const { fill, content } = TONES[tone]
  return (
    <Touchable {...props} aria-label={label} style={[styles.target, style]}>
      <View style={[styles.face, { backgroundColor: useTheme().colors[fill] }]}>
        <Text variant="label" color={content} numberOfLines={1} maxFontScale={1}>
          {text}
        </Text>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', width: 44, height: 44, paddingHorizontal: 2.5 },
  face: { alignItems: 'center', justifyContent: 'center', height: 29, borderRadius: 10 },
})
