// The picture cache's size, and clearing it.
import { CACHE_LIMITS, MEGABYTE } from '@chart-viewer/core'
import type { ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Row } from '@/components/ui/Row'
import { useCacheBytes } from '@/lib/charts/cacheIndex'
import { clearCache } from '@/lib/charts/imageCache'
import { confirm } from '@/lib/feedback/confirm'
import { showToast } from '@/lib/feedback/toast'
import { useWords } from '@/lib/i18n/language'
import { noteFailedWrite } from '@/lib/storage/disk'

export function CacheSection(): ReactNode {
  const { t } = useWords()
  const bytes = useCacheBytes()
  const size = (Math.ceil((bytes / MEGABYTE) * 10) / 10).toFixed(1)

  async function clear(): Promise<void> {
    if (
      !(await confirm({
        title: t('settings.clearTitle'),
        message: t('settings.clearMessage', { size }),
        confirmLabel: t('settings.clear'),
      }))
    )
      return
    await clearCache().then(() => showToast(t('settings.cleared')), noteFailedWrite)
  }

  return (
    <Card flush heading={t('settings.storage')}>
      <Row
        icon="images"
        testID="cache-size"
        title={t('settings.cache', { size })}
        subtitle={t('settings.cacheLimits', {
          issues: CACHE_LIMITS.issuesPerChart,
          size: CACHE_LIMITS.bytes / MEGABYTE,
        })}
        trailing={
          <Button
            kind="danger"
            label={t('settings.clear')}
            testID="cache-clear"
            disabled={bytes === 0}
            onPress={() => void clear()}
          />
        }
      />
    </Card>
  )
}
