// A received link. It shows what the link holds before anything changes, and works whole with no network.
import { readSetLink, type SharedSet } from '@chart-viewer/core/setLink'
import { router, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { Screen } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { readingColumn, space } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'
import { received } from '@/lib/pins/sharing'

import { LinkField } from './LinkField'
import { useOfferPage } from './useOfferPage'

const TEST_IDS = { all: 'set-import', free: 'set-import', withPro: 'set-import-pro' }
const MOST_NAMED = 10

const goHome = (): void => router.dismissTo('/')

export function SetLinkScreen(): ReactNode {
  const { t } = useWords()
  const fragment = useLocalSearchParams<{ '#'?: string }>()['#']
  const sets = fragment ? readSetLink(fragment) : 'cut'
  if (Array.isArray(sets)) return <Offered key={fragment} sets={sets} />
  return (
    <Screen scrolls title={t('sets.link.title')}>
      <LinkField onRead={(read) => router.setParams({ '#': read })} />
      <Notice icon="unlink" title={t(`sets.link.fault.${sets}`)} testID="set-link-fault">
        <Button label={t('pins.home')} onPress={goHome} />
      </Notice>
    </Screen>
  )
}

function Offered({ sets }: { sets: SharedSet[] }): ReactNode {
  const { t } = useWords()
  const { offers, unknownIds } = received(sets)
  const { children, footer } = useOfferPage(offers, { testIDs: TEST_IDS, onDone: goHome })
  const named = unknownIds
    .slice(0, MOST_NAMED)
    .map((id) => id.toUpperCase())
    .join(', ')
  return (
    <Screen scrolls title={t('sets.link.title')} footer={<View style={styles.footer}>{footer}</View>}>
      {unknownIds.length > 0 && (
        <Text size="small" tone="warning" testID="set-link-unknown">
          {t('sets.link.unknown', { total: unknownIds.length, charts: named })}
        </Text>
      )}
      {children}
      <Button kind="plain" label={t('sets.link.leave')} testID="set-link-leave" onPress={goHome} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  footer: {
    ...readingColumn,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    padding: space.lg,
    paddingTop: space.sm,
  },
})
