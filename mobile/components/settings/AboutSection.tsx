// The legal pages, the log of faults and the version.
import { setStringAsync } from 'expo-clipboard'
import Constants from 'expo-constants'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { Platform } from 'react-native'
import { useStore } from 'zustand'

import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Row } from '@/components/ui/Row'
import { log, logText } from '@/lib/feedback/log'
import { showToast } from '@/lib/feedback/toast'
import { useWords } from '@/lib/i18n/language'

const PAGES = [
  { name: 'privacy', icon: 'hand-left', route: '/privacy' },
  { name: 'termsOfUse', icon: 'reader', route: '/terms' },
  { name: 'licences', icon: 'code-slash', route: '/settings/licences' },
] as const

export function AboutSection(): ReactNode {
  const { t } = useWords()
  const { faults = [] } = useStore(log)
  const version = Constants.expoConfig?.version

  async function copyLog(): Promise<void> {
    const text = `${version} ${Platform.OS} ${Platform.Version}\n${logText(faults)}`
    const isCopied = await setStringAsync(text).catch(() => false)
    showToast(t(isCopied ? 'settings.log.copied' : 'settings.log.notCopied'))
  }

  return (
    <Card flush heading={t('settings.about')}>
      {PAGES.map(({ name, icon, route }) => (
        <Row
          key={name}
          icon={icon}
          title={t(`settings.${name}`)}
          testID={`settings-${name}`}
          onPress={() => router.push(route)}
        />
      ))}
      <Row
        icon="bug"
        testID="log"
        title={t('settings.log.title', { entries: faults.length })}
        subtitle={t('settings.log.hint')}
        trailing={
          <Button
            label={t('settings.log.copy')}
            testID="log-copy"
            disabled={faults.length === 0}
            onPress={() => void copyLog()}
          />
        }
      />
      <Row icon="information-circle" title={t('common.appName')} subtitle={t('settings.version', { version })} />
    </Card>
  )
}
