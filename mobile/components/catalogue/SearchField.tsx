// The search field. It is uncontrolled: writing its text back would break a Japanese keyboard's conversion.
import { QUERY_LIMIT } from '@chart-viewer/core/search'
import { memo, type ReactNode, type Ref } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'

import { inputStyle } from '@/components/ui/Field'
import { Icon } from '@/components/ui/Icon'
import { IconButton } from '@/components/ui/IconButton'
import { colors, space, TOUCH_TARGET } from '@/constants/theme'
import { prepareSearch } from '@/lib/catalogue/finding'
import { useWords } from '@/lib/i18n/language'

interface Props {
  ref: Ref<TextInput>
  hasText: boolean
  onChange: (query: string) => void
  onClear: () => void
  onTyping: (isTyping: boolean) => void
}

export const SearchField = memo(function SearchField({ ref, hasText, onChange, onClear, onTyping }: Props): ReactNode {
  const { t } = useWords()
  return (
    <View style={styles.field}>
      <TextInput
        ref={ref}
        role="searchbox"
        aria-label={t('catalogue.search')}
        testID="catalogue-search"
        placeholder={t('catalogue.searchHint')}
        placeholderTextColor={colors.quiet}
        autoCapitalize="none"
        autoComplete="off"
        spellCheck={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        maxLength={QUERY_LIMIT}
        onFocus={() => {
          onTyping(true)
          // Builds the index while the keyboard is coming up.
          prepareSearch()
        }}
        onBlur={() => onTyping(false)}
        onChangeText={onChange}
        style={[inputStyle, styles.input]}
      />
      <View style={styles.glass}>
        <Icon name="search" size={18} tone="quiet" />
      </View>
      {hasText && (
        <IconButton
          icon="close-circle"
          tone="quiet"
          label={t('catalogue.clearSearch')}
          onPress={onClear}
          style={styles.clear}
        />
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { paddingLeft: 40, paddingRight: TOUCH_TARGET },
  glass: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
})
