import { type ReactElement, type ReactNode, useMemo } from 'react'
import { View } from 'react-native'
import Markdown, { type RenderRules } from 'react-native-markdown-display'

import { Card } from '@/components/Card'
import { Text, type TextProps } from '@/components/Text'
import { RADII } from '@/theme/metrics'
import { createThemedStyles } from '@/theme/theme'
import { FONT_FAMILIES } from '@/theme/typography'

const MARKER_SIZE = 22

interface HelpMarkdownProps {
  markdown: string
  onOpenLink: (href: string) => void
}

function ListItem({ number, children }: { number: number | null; children: ReactNode }): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.listItem}>
      <View style={[styles.marker, number !== null && styles.numberMarker]}>
        {number === null ? (
          <View style={styles.bullet} />
        ) : (
          <Text variant="caption" color="accent">
            {number}
          </Text>
        )}
      </View>
      <View style={styles.listItemContent}>{children}</View>
    </View>
  )
}

/** Maps Markdown to the app's own text styles, which follow the theme and the system's text size. */
function createRules(styles: ReturnType<typeof useStyles>, onOpenLink: HelpMarkdownProps['onOpenLink']): RenderRules {
  const headingProps: Record<string, TextProps> = {
    heading1: { role: 'heading', variant: 'headline' },
    heading2: { role: 'heading', variant: 'title', style: styles.heading },
    heading3: { role: 'heading', variant: 'rowTitle' },
  }
  return {
    body: (node, children) => (
      <View key={node.key} style={styles.blocks}>
        {children}
      </View>
    ),
    paragraph: (node, children) => <View key={node.key}>{children}</View>,
    blockquote: (node, children) => <Card key={node.key}>{children}</Card>,
    bullet_list: (node, children) => (
      <View key={node.key} style={styles.blocks}>
        {children}
      </View>
    ),
    ordered_list: (node, children) => (
      <View key={node.key} style={styles.blocks}>
        {children}
      </View>
    ),
    list_item: (node, children, [list]) => (
      <ListItem key={node.key} number={list?.type === 'ordered_list' ? node.index + 1 : null}>
        {children}
      </ListItem>
    ),
    textgroup: (node, children, [parent]) => (
      <Text key={node.key} {...headingProps[parent?.type ?? '']}>
        {children}
      </Text>
    ),
    text: (node) => node.content,
    softbreak: () => ' ',
    strong: (node, children) => (
      <Text key={node.key} style={styles.strong}>
        {children}
      </Text>
    ),
    code_inline: (node) => (
      <Text key={node.key} style={styles.strong}>
        {node.content}
      </Text>
    ),
    link: (node, children) => (
      <Text
        key={node.key}
        role="link"
        color="accent"
        onPress={() => onOpenLink(String(node.attributes.href))}
        style={styles.link}
      >
        {children}
      </Text>
    ),
  }
}

export function HelpMarkdown({ markdown, onOpenLink }: HelpMarkdownProps): ReactElement {
  const styles = useStyles()
  const rules = useMemo(() => createRules(styles, onOpenLink), [styles, onOpenLink])
  return <Markdown rules={rules}>{markdown}</Markdown>
}

const useStyles = createThemedStyles(({ colors, fontScale }) => ({
  blocks: { gap: 10 },
  heading: { marginTop: 14 },
  strong: { fontFamily: FONT_FAMILIES.semiBold },
  link: { fontFamily: FONT_FAMILIES.semiBold, textDecorationLine: 'underline' },
  listItem: { flexDirection: 'row', gap: 10 },
  listItemContent: { flex: 1, gap: 10 },
  marker: {
    width: MARKER_SIZE * fontScale,
    height: MARKER_SIZE * fontScale,
    alignItems: 'center',
    justifyContent: 'center',
  },
  numberMarker: { borderRadius: RADII.capsule, backgroundColor: colors.accentContainer },
  bullet: { width: 6, height: 6, borderRadius: RADII.capsule, backgroundColor: colors.accent },
}))
