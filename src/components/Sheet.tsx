import X from 'lucide-react-native/icons/x'
import type { ReactElement, ReactNode } from 'react'
import { Keyboard, KeyboardAvoidingView, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { HelpTopicId } from '@/domain/helpTopic'
import { commonText } from '@/lang/common'
import { getGlassStyle } from '@/theme/glass'
import { MAX_OVERLAY_WIDTH, RADII, SCREEN_MARGIN } from '@/theme/metrics'
import { createThemedStyles } from '@/theme/theme'

import { useOverlayTapGuard } from './DoubleTapGuard'
import { HelpButton } from './HelpButton'
import { IconButton } from './IconButton'
import { TitleBlock } from './TitleBlock'
import { useBackHandler } from './useBackHandler'
import { useSheetMotion } from './useSheetMotion'

const EDGE_GAP = 8
/** Above the available height of a phone, so that it limits only tablets. */
const MAX_PANEL_HEIGHT = 880

interface SheetProps {
  title: string
  subtitle?: ReactNode
  helpTopicId: HelpTopicId
  headerActions?: ReactNode
  /** Must unmount the sheet. */
  onClose: () => void
  children: ReactNode
  /** Stays visible below the scrolling content. */
  footer?: ReactNode
  /** `fit` is as tall as its content and scrolls. `fill` takes the full height, for content with its own list. */
  layout?: 'fit' | 'fill'
  /** Takes the full width of a tablet or a landscape window. */
  isWide?: boolean
  /** Leaves closing to the close and back buttons, so that a stray touch does not discard the input. */
  hasUnsavedInput?: boolean
  /** Slides the sheet out of view while it stays mounted, so that a drag that began in it continues. */
  isRetracted?: boolean
  /** Hides the sheet from screen readers while another overlay is above it. Native views ignore `aria-modal`. */
  isCovered?: boolean
}

/** An inset bottom sheet. Mount it in the `overlay` of a `Screen`. */
export function Sheet({
  title,
  subtitle,
  helpTopicId,
  headerActions,
  onClose,
  children,
  footer,
  layout = 'fit',
  isWide = false,
  hasUnsavedInput = false,
  isRetracted = false,
  isCovered = false,
}: SheetProps): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { panelStyle, scrimStyle, dragGesture, dismissSheet } = useSheetMotion({
    isRetracted,
    isDraggable: !hasUnsavedInput,
    onClose,
  })
  useBackHandler(dismissSheet)
  useOverlayTapGuard()
  const framePadding = {
    paddingTop: insets.top + EDGE_GAP,
    paddingBottom: Math.max(EDGE_GAP, insets.bottom - EDGE_GAP),
    paddingLeft: insets.left + EDGE_GAP,
    paddingRight: insets.right + EDGE_GAP,
  }

  return (
    // On Android, react-native-navigation resizes the screen for the keyboard.
    <KeyboardAvoidingView
      enabled={Platform.OS === 'ios'}
      behavior="padding"
      collapsable={false}
      aria-hidden={isCovered}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View style={[styles.scrim, scrimStyle]}>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={hasUnsavedInput ? () => Keyboard.dismiss() : dismissSheet}
          style={styles.fill}
        />
      </Animated.View>
      <View style={[styles.frame, framePadding]}>
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={dismissSheet}
          style={[styles.panel, layout === 'fill' && styles.fill, isWide && styles.widePanel, panelStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.grabber} />
              <View style={styles.header}>
                <TitleBlock title={title} subtitle={subtitle} />
                {headerActions}
                <HelpButton topicId={helpTopicId} />
                <IconButton label={commonText.close} icon={X} onPress={dismissSheet} />
              </View>
            </View>
          </GestureDetector>
          {layout === 'fill' ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, footer !== undefined && styles.contentAboveFooter]}
              style={styles.scrollView}
            >
              {children}
            </ScrollView>
          )}
          {footer !== undefined && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    ...getGlassStyle(colors, 'high'),
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_OVERLAY_WIDTH,
    maxHeight: MAX_PANEL_HEIGHT,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  widePanel: { maxWidth: '100%' },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 8,
    borderRadius: 2,
    backgroundColor: colors.overlayBorder,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 12,
    paddingVertical: 6,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: SCREEN_MARGIN },
  contentAboveFooter: { paddingBottom: 8 },
  footer: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, paddingBottom: SCREEN_MARGIN },
}))
