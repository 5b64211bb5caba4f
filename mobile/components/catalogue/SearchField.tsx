// The search field. It is uncontrolled: writing its text back would break a Japanese keyboard's conversion.
import { QUERY_LIMIT } from '@chart-viewer/core/search'
import type { ReactNode, Ref } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'

import { inputStyle, searchProps } from '@/components/ui/Field'
import { Icon } from '@/components/ui/Icon'
import { IconButton } from '@/components/ui/IconButton'
import { space, TOUCH_TARGET } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'

interface Props {
  ref: Ref<TextInput>
  hasText: boolean
  onChange: (query: string) => void
  onClear: () => void
  onFocus: () => void
}

export function SearchField({ ref, hasText, onChange, onClear, onFocus }: Props): ReactNode {
  const { t } = useWords()
  return (
    <View style={styles.field}>
      <TextInput
        {...searchProps}
        ref={ref}
        aria-label={t('catalogue.search')}
        testID="catalogue-search"
        placeholder={t('catalogue.searchHint')}
        maxLength={QUERY_LIMIT}
        onFocus={onFocus}
        onChangeText={onChange}
        style={[inputStyle, styles.input, hasText && styles.filled]}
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
}

const styles = StyleSheet.create({
  field: { flex: 1, justifyContent: 'center' },
  input: { paddingLeft: 36, paddingRight: space.xs },
  filled: { paddingRight: TOUCH_TARGET },
  glass: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
})
