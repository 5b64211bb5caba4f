// The switch for the land tint.
import type { ReactNode } from 'react'
import { useStore } from 'zustand'

import { Card } from '@/components/ui/Card'
import { SwitchRow } from '@/components/ui/SwitchRow'
import { landTintIsOn } from '@/lib/charts/landTint'
import { useWords } from '@/lib/i18n/language'

export function LandSection(): ReactNode {
  const { t } = useWords()
  const isOn = useStore(landTintIsOn)
  return (
    <Card flush heading={t('settings.maps')}>
      <SwitchRow
        icon="earth"
        title={t('settings.land.title')}
        subtitle={t('settings.land.hint')}
        isOn={isOn}
        testID="land-toggle"
        onPress={() => void landTintIsOn.save(!isOn)}
      />
    </Card>
  )
}
