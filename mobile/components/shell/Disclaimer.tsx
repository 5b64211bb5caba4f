// The disclaimer: in full, and as the first launch’s screen, which must be acknowledged.
import type { ReactNode } from 'react'
import { Image, ScrollView, StyleSheet } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { space } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'
import { disclaimerAccepted } from '@/lib/shell/disclaimer'

export function DisclaimerCard(): ReactNode {
  const { t } = useWords()
  return (
    <Card heading={t('common.disclaimer.title')}>
      <Text>{t('common.disclaimer.unofficial')}</Text>
      <Text face="strong">{t('common.disclaimer.check')}</Text>
      <Text>{t('common.disclaimer.limits')}</Text>
    </Card>
  )
}

export function Welcome(): ReactNode {
  const { t } = useWords()
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Image source={require('@/assets/mark.png')} aria-hidden style={styles.mark} />
        <Text role="heading" size="display" face="strong" style={styles.centred}>
          {t('common.appName')}
        </Text>
        <Text tone="quiet" style={styles.centred}>
          {t('common.tagline')}
        </Text>
        <DisclaimerCard />
      </ScrollView>
      <Button
        kind="primary"
        label={t('common.disclaimer.accept')}
        testID="disclaimer-accept"
        onPress={() => void disclaimerAccepted.save(true)}
        style={styles.accept}
      />
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, width: '100%', maxWidth: 520, alignSelf: 'center' },
  content: { flexGrow: 1, justifyContent: 'center', padding: space.lg, gap: space.md },
  mark: { width: 160, height: 160, alignSelf: 'center' },
  centred: { textAlign: 'center' },
  accept: { margin: space.lg },
})
