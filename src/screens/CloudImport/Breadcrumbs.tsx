import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { Fragment, type ReactElement, useRef } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { Chip } from '@/components/Chip'
import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { useContentStyle } from '@/components/useContentStyle'
import { TOUCH_TARGET_SIZE } from '@/theme/metrics'

import type { FolderBrowser } from './useFolderBrowser'

export function Breadcrumbs({ browser }: { browser: FolderBrowser }): ReactElement {
  const { paddingHorizontal } = useContentStyle()
  const scrollViewRef = useRef<ScrollView>(null)
  return (
    <View>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.content, { paddingHorizontal }]}
        onContentSizeChange={() => scrollViewRef.current?.scrollToEnd()}
      >
        {browser.parents.map((parent, index) => (
          <Fragment key={index}>
            <Chip label={parent.name} onPress={() => browser.openParent(index)} style={styles.name} />
            <Icon source={ChevronRight} color="textSecondary" size={16} />
          </Fragment>
        ))}
        <Text role="heading" variant="rowTitle" numberOfLines={1} style={styles.name}>
          {browser.folder.name}
        </Text>
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: 6, minHeight: TOUCH_TARGET_SIZE },
  name: { maxWidth: 220 },
})
