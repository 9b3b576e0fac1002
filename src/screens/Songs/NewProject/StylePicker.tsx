import CircleCheck from 'lucide-react-native/icons/circle-check'
import Play from 'lucide-react-native/icons/play'
import Plus from 'lucide-react-native/icons/plus'
import Square from 'lucide-react-native/icons/square'
import { type ReactElement, useState } from 'react'
import { Keyboard, View } from 'react-native'

import { Icon } from '@/components/Icon'
import { useScreenHost } from '@/components/screenHost'
import { SectionLabel } from '@/components/SectionLabel'
import { SongCover } from '@/components/SongCover'
import { Text } from '@/components/Text'
import { DEFAULT_BPM } from '@/config/limits'
import { useStoreState } from '@/core/appContext'
import { createCover } from '@/domain/cover'
import { STYLE_IDS, type StyleId } from '@/domain/project'
import { STYLES } from '@/domain/styles/styles'
import { styleNames, stylesText } from '@/lang/styles'
import { RADII } from '@/theme/metrics'
import { createThemedStyles } from '@/theme/theme'

import { StyleTile } from './StyleTile'
import type { StyleChoice } from './useStyleChoice'

const STYLE_HUES: Record<StyleId, number> = { darkTrap: 272, drill: 212, melodic: 25, rage: 342, phonk: 168 }
const TILE_GAP = 10
/** From this width, all six tiles fit in one row. */
const SINGLE_ROW_MIN_WIDTH = 440
/** The grid's width on the narrowest phone, used until it is measured. */
const INITIAL_GRID_WIDTH = 270

function getTileSize(gridWidth: number): number {
  const columnCount = gridWidth >= SINGLE_ROW_MIN_WIDTH ? 6 : 3
  return Math.floor((gridWidth - (columnCount - 1) * TILE_GAP) / columnCount)
}

export function StylePicker({ choice }: { choice: StyleChoice }): ReactElement {
  const { drafts, selectedStyleId, isPlaying } = choice
  const styles = useStyles()
  const { playHaptic } = useScreenHost()
  const libraryStatus = useStoreState('library', (state) => state.status)
  const samples = useStoreState('library', (state) => state.samples)
  const [gridWidth, setGridWidth] = useState(INITIAL_GRID_WIDTH)
  const size = getTileSize(gridWidth)
  const isBlank = selectedStyleId === null

  function selectStyle(styleId: StyleId | null): void {
    Keyboard.dismiss()
    playHaptic('selection')
    choice.selectStyle(styleId)
  }

  function renderStyle(styleId: StyleId): ReactElement {
    const draft = drafts[styleId]
    const isSelected = styleId === selectedStyleId
    return (
      <StyleTile
        key={styleId}
        name={styleNames[styleId]}
        bpm={STYLES[styleId].bpm}
        size={size}
        isSelected={isSelected}
        disabled={draft === undefined}
        onPress={() => selectStyle(styleId)}
      >
        <SongCover
          cover={{ hue: STYLE_HUES[styleId], rings: draft ? createCover(draft, samples).rings : [] }}
          size={size}
        />
        {isSelected && (
          <View style={styles.badge}>
            <Icon source={isPlaying ? Square : Play} color="onAccent" size={12} isFilled />
          </View>
        )}
      </StyleTile>
    )
  }

  return (
    <>
      <SectionLabel>{stylesText.startFrom}</SectionLabel>
      <View
        role="radiogroup"
        aria-label={stylesText.startFrom}
        onLayout={(event) => setGridWidth(event.nativeEvent.layout.width)}
        style={styles.grid}
      >
        <StyleTile
          name={stylesText.blank}
          bpm={DEFAULT_BPM}
          size={size}
          isSelected={isBlank}
          onPress={() => selectStyle(null)}
        >
          <Icon source={isBlank ? CircleCheck : Plus} color={isBlank ? 'accent' : 'textSecondary'} size={28} />
        </StyleTile>
        {STYLE_IDS.map(renderStyle)}
      </View>
      {libraryStatus !== 'ready' && (
        <Text variant="secondary" color="textSecondary">
          {libraryStatus === 'failed' ? stylesText.stylesUnavailable : stylesText.loadingStyles}
        </Text>
      )}
    </>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 14,
    columnGap: TILE_GAP - 1,
  },
  badge: {
    position: 'absolute',
    left: 5,
    bottom: 5,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADII.capsule,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
}))
