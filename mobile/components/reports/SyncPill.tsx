// Where a report stands with the cloud.
import type { ReactNode } from 'react'

import type { IconName } from '@/components/ui/Icon'
import { Pill } from '@/components/ui/Pill'
import type { Tone } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'
import type { Report } from '@/lib/reports/record'

const LOOKS: Record<Report['syncState'], { icon: IconName; tone: Tone }> = {
  local: { icon: 'phone-portrait-outline', tone: 'quiet' },
  pending: { icon: 'cloud-upload-outline', tone: 'warning' },
  synced: { icon: 'cloud-done-outline', tone: 'good' },
  conflict: { icon: 'git-branch-outline', tone: 'warning' },
}

export function SyncPill({ state }: { state: Report['syncState'] }): ReactNode {
  const { t } = useWords()
  return <Pill testID="report-sync" label={t(`reports.syncState.${state}`)} {...LOOKS[state]} />
}
