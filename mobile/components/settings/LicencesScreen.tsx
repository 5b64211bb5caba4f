// The third-party licences, generated from the installed packages. They ship in the app, so they open offline.
import { useState, type ReactNode } from 'react'
import { FlatList } from 'react-native'

import { Dialog } from '@/components/ui/Dialog'
import { Row } from '@/components/ui/Row'
import { Screen } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import licences from '@/constants/licences.generated.json'
import { useWords } from '@/lib/i18n/language'

export function LicencesScreen(): ReactNode {
  const { t } = useWords()
  const [opened, setOpened] = useState<(typeof licences.packages)[number] | null>(null)
  return (
    <Screen title={t('settings.licences')}>
      <FlatList
        data={licences.packages}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => <Row title={item.name} subtitle={item.licence} onPress={() => setOpened(item)} />}
      />
      {opened && (
        <Dialog title={opened.name} onClose={() => setOpened(null)}>
          <Text size="small">
            {[opened.licence, opened.copyright, licences.texts[opened.text]].filter(Boolean).join('\n\n')}
          </Text>
        </Dialog>
      )}
    </Screen>
  )
}
