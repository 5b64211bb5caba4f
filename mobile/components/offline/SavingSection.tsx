// Settings: when the pins are saved without being asked, and what that has used this month.
import { MEGABYTE } from '@chart-viewer/core'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'

import { Card } from '@/components/ui/Card'
import { Row } from '@/components/ui/Row'
import { METERED_LIMIT, SAVING_CHOICES, savingChoice, useBytesThisMonth } from '@/lib/charts/allowance'
import { useWords } from '@/lib/i18n/language'

export function SavingSection(): ReactNode {
  const { t } = useWords()
  const chosen = useStore(savingChoice)
  const size = (Math.ceil((10 * useBytesThisMonth()) / MEGABYTE) / 10).toFixed(1)
  return (
    <Card flush heading={t('offline.heading')}>
      <View role="radiogroup" aria-label={t('offline.heading')}>
        {SAVING_CHOICES.map((choice) => (
          <Row
            key={choice}
            testID={`saving-${choice}`}
            title={t(`offline.choice.${choice}`)}
            subtitle={t(`offline.choiceHint.${choice}`, { limit: METERED_LIMIT / MEGABYTE })}
            chosen={choice === chosen}
            onPress={() => void savingChoice.save(choice)}
          />
        ))}
      </View>
      <Row icon="swap-vertical" testID="saving-usage" title={t('offline.used', { size })} />
    </Card>
  )
}
