// Settings. Everything but sync works offline.
import type { ReactNode } from 'react'
import { useStore } from 'zustand'

import { SavingSection } from '@/components/offline/SavingSection'
import { DisclaimerCard } from '@/components/shell/Disclaimer'
import { SyncSettings } from '@/components/sync/SyncSettings'
import { Card } from '@/components/ui/Card'
import { Row } from '@/components/ui/Row'
import { Screen } from '@/components/ui/Screen'
import { LANGUAGE_CHOICES, languageChoice, useWords } from '@/lib/i18n/language'

import { AboutSection } from './AboutSection'
import { CacheSection } from './CacheSection'
import { CreditsSection } from './CreditsSection'
import { LandSection } from './LandSection'
import { PlanSection } from './PlanSection'
import { ZoneSection } from './ZoneSection'

export function SettingsScreen(): ReactNode {
  const { t } = useWords()
  const chosen = useStore(languageChoice)
  return (
    <Screen title={t('settings.title')} scrolls>
      <PlanSection />
      <SyncSettings />
      <SavingSection />
      <CacheSection />
      <Card flush heading={t('settings.language')} role="radiogroup" aria-label={t('settings.language')}>
        {LANGUAGE_CHOICES.map((choice) => (
          <Row
            key={choice}
            title={t(`settings.languages.${choice}`)}
            chosen={choice === chosen}
            testID={`language-${choice}`}
            onPress={() => void languageChoice.save(choice)}
          />
        ))}
      </Card>
      <ZoneSection />
      <LandSection />
      <DisclaimerCard />
      <CreditsSection />
      <AboutSection />
    </Screen>
  )
}
