import Library from 'lucide-react-native/icons/library'
import Settings2 from 'lucide-react-native/icons/settings-2'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { HelpButton } from '@/components/HelpButton'
import { IconButton } from '@/components/IconButton'
import { Text } from '@/components/Text'
import { useContentStyle } from '@/components/useContentStyle'
import { useApp } from '@/core/appContext'
import { commonText } from '@/lang/common'
import { songsText } from '@/lang/songs'
import { createThemedStyles } from '@/theme/theme'

export function SongsHeader({ hasSongs }: { hasSongs: boolean }): ReactElement {
  const { navigator } = useApp().services
  const styles = useStyles()
  const { paddingHorizontal } = useContentStyle()
  return (
    <View style={[styles.header, { paddingHorizontal }]}>
      <View style={styles.titles}>
        <View style={styles.wordmark}>
          <View style={styles.rule} />
          <Text variant="overline" color="textSecondary" maxFontScale={1.3}>
            {commonText.appName}
          </Text>
        </View>
        <Text role="heading" variant="screenTitle" maxFontScale={1.15}>
          {songsText.title}
        </Text>
      </View>
      <IconButton label={songsText.library} icon={Library} onPress={() => navigator.pushScreen('library', {})} />
      <HelpButton topicId={hasSongs ? 'songs' : 'first-beat'} />
      <IconButton label={songsText.settings} icon={Settings2} onPress={() => navigator.pushScreen('settings', {})} />
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -4, paddingTop: 12, paddingBottom: 10 },
  titles: { flex: 1, marginLeft: 4 },
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  rule: { width: 16, height: 2, borderRadius: 1, backgroundColor: colors.accent },
}))
