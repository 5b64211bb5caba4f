// The words of a catalogue row. The code leads, since the official names truncate alike.
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/ui/Text'

interface Props {
  code: string | null
  title: string
  subtitle: string
}

export function RowWords({ code, title, subtitle }: Props): ReactNode {
  return (
    <View style={styles.words}>
      <Text>
        {code && <Text face="figures" tone="accent">{`${code} `}</Text>}
        {title}
      </Text>
      {subtitle !== '' && (
        <Text size="caption" tone="quiet" numberOfLines={2}>
          {subtitle}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({ words: { flex: 1, gap: 2 } })
