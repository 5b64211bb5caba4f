// A link to some sets: as a QR code, as text, and the ways to hand it on. It needs no network.
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { CopyButton } from '@/components/ui/CopyButton'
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
  const [hasFailed, setFailed] = useState(false)
  return (
    <>
      <CopyButton
        kind={shareText ? 'secondary' : 'primary'}
        text={link}
        labelAt={(stage) => t(`sets.share.${stage}`)}
        testID="set-link-copy"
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
