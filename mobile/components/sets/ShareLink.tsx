// A link to some sets: as a QR code, as text, and the ways to hand it on. It needs no network.
import { setStringAsync } from 'expo-clipboard'
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { useWords } from '@/lib/i18n/language'
import { shareText } from '@/lib/platform/shareText'

import { QR_LIMIT, QrCode } from './QrCode'

export function LinkShown({ link }: { link: string }): ReactNode {
  const { t } = useWords()
  const fitsCode = link.length <= QR_LIMIT
  return (
    <>
      {fitsCode && <QrCode text={link} label={t('sets.share.code')} />}
      <Text size="small" tone="quiet">
        {fitsCode ? t('sets.share.about') : `${t('sets.share.tooLongForCode')} ${t('sets.share.about')}`}
      </Text>
      <Card>
        <Text selectable size="micro" face="figures" testID="set-link">
          {link}
        </Text>
      </Card>
    </>
  )
}

export function LinkButtons({ link }: { link: string }): ReactNode {
  const { t } = useWords()
  const [copying, setCopying] = useState<'copy' | 'copied' | 'notCopied'>('copy')
  const [hasFailed, setFailed] = useState(false)
  async function copy(): Promise<void> {
    setCopying((await setStringAsync(link).catch(() => false)) ? 'copied' : 'notCopied')
  }
  return (
    <>
      <Button
        kind={shareText ? 'secondary' : 'primary'}
        icon={copying === 'copied' ? 'checkmark' : 'copy-outline'}
        label={t(`sets.share.${copying}`)}
        testID="set-link-copy"
        onPress={() => void copy()}
        style={styles.half}
      />
      {shareText && (
        <Button
          kind="primary"
          icon="share-outline"
          label={t(hasFailed ? 'sets.share.notShared' : 'sets.share.send')}
          testID="set-link-share"
          onPress={() =>
            void shareText?.(link).then(
              () => setFailed(false),
              () => setFailed(true),
            )
          }
          style={styles.half}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } })
