// A panel over the screen: from the bottom on a phone, centred on a tablet. Mount it to open it.
// It shows only while its screen is in front.
import { useIsFocused } from 'expo-router'
import type { ReactNode, Ref } from 'react'
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { colors, space } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'
import { useIsTablet } from '@/lib/platform/window'

import { IconButton } from './IconButton'
import { Pressable } from './Pressable'
import { Text } from './Text'

interface Props {
  title: string
  onClose: () => void
  children: ReactNode
  /** Stays in view under the scrolling content. */
  footer?: ReactNode
  /** For content that scrolls itself into view. */
  scrollRef?: Ref<ScrollView>
  testID?: string
}

export function Dialog({ title, onClose, children, footer, scrollRef, testID }: Props): ReactNode {
  const { t } = useWords()
  const insets = useSafeAreaInsets()
  const isTablet = useIsTablet()
  // iOS cannot present a dialog from a screen under a sheet, and the attempt blocks every touch.
  const isFocused = useIsFocused()
  if (!isFocused) return null
  return (
    <Modal
      transparent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'landscape']}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, isTablet && styles.centring]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View testID={testID} style={[styles.panel, isTablet ? styles.centred : { paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <Text role="heading" size="title" face="strong" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} repeats={false} onPress={onClose} testID="sheet-close" />
          </View>
          {/* Keyed, so that another page of the dialog starts at its top. */}
          <ScrollView
            key={title}
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  )
}

const CORNER = 20
const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centring: { justifyContent: 'center', alignItems: 'center' },
  panel: { maxHeight: '90%', borderTopLeftRadius: CORNER, borderTopRightRadius: CORNER, backgroundColor: colors.bar },
  centred: { width: 560, borderRadius: CORNER },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.lg },
  title: { flex: 1 },
  content: { padding: space.lg, paddingTop: 0, gap: space.md },
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, padding: space.lg, paddingTop: space.sm },
})
