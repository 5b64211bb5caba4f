// What to look for on a chart.
import type { Bilingual } from '@chart-viewer/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { space } from '@/constants/theme'
import { unbroken } from '@/lib/catalogue/unbroken'
import { useWords } from '@/lib/i18n/language'

export function Tips({ tips }: { tips: Bilingual[] }): ReactNode {
  const { t, language } = useWords()
  if (tips.length === 0) return null
  return (
    <Card heading={t('guide.tips')} testID="guide-tips">
      {tips.map((tip) => (
        <View key={tip.en} style={styles.tip}>
          <Icon name="eye-outline" size={18} />
          <Text style={styles.words}>{unbroken(tip[language])}</Text>
        </View>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  tip: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  words: { flex: 1 },
})
