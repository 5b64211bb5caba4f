// Settings. Everything but sync works offline.
import { PAGES } from '@chart-viewer/core'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'

import { SavingSection } from '@/components/offline/SavingSection'
import { DisclaimerCard } from '@/components/shell/Disclaimer'
import { SyncSettings } from '@/components/sync/SyncSettings'
import { Card } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { Row } from '@/components/ui/Row'
import { Screen } from '@/components/ui/Screen'
import { LANGUAGE_CHOICES, languageChoice, useWords } from '@/lib/i18n/language'
import { openPage } from '@/lib/platform/host'

import { AboutSection } from './AboutSection'
import { CacheSection } from './CacheSection'
import { LandSection } from './LandSection'
import { PlanSection } from './PlanSection'
import { ZoneSection } from './ZoneSection'

export function SettingsScreen(): ReactNode {
  const { t, language } = useWords()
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
      <Card flush heading={t('settings.credits')}>
        {(['agency', 'noaa'] as const).map((source) => (
          <Row
            key={source}
            title={t(`settings.sources.${source}`)}
            subtitle={t(`settings.terms.${source}`)}
            trailing={<Icon name="open-outline" />}
            onPress={() => openPage(PAGES[source][language])}
          />
        ))}
      </Card>
      <AboutSection />
    </Screen>
  )
}
