// The privacy notice and the terms. They ship in the app, so they open offline.
import type { ReactNode } from 'react'

import { Card } from '@/components/ui/Card'
import { Screen } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { useWords } from '@/lib/i18n/language'
import { legal as en } from '@/locales/en/legal'
import { legal as ja } from '@/locales/ja/legal'

// Apart from the other strings, since they are whole pages that no other screen needs.
const PAGES = { en, ja }

function LegalScreen({ page }: { page: keyof typeof en }): ReactNode {
  const { t, language } = useWords()
  return (
    <Screen title={t(`settings.${page}`)} testID={page} scrolls>
      {Object.values(PAGES[language][page]).map(([heading, ...paragraphs]) => (
        <Card key={heading} heading={heading}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} selectable>
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
    </Screen>
  )
}

export const PrivacyScreen = (): ReactNode => <LegalScreen page="privacy" />
export const TermsScreen = (): ReactNode => <LegalScreen page="termsOfUse" />
