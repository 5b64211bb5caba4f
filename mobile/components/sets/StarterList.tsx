// The starter sets, a row each.
import type { ReactNode } from 'react'

import { Card } from '@/components/ui/Card'
import type { IconName } from '@/components/ui/Icon'
import { Row } from '@/components/ui/Row'
import { useWords } from '@/lib/i18n/language'
import type { Starter } from '@/lib/pins/starterSets'

const ICONS: Record<Starter, IconName> = {
  today: 'today',
  exam: 'school',
  sea: 'boat',
  air: 'airplane',
  week: 'calendar',
}

interface Props {
  heading: string
  starters: readonly Starter[]
  onOpen: (starter: Starter) => void
}

export function StarterList({ heading, starters, onOpen }: Props): ReactNode {
  const { t } = useWords()
  return (
    <Card flush heading={heading}>
      {starters.map((starter) => (
        <Row
          key={starter}
          icon={ICONS[starter]}
          title={t(`pins.starter.${starter}`)}
          subtitle={t(`pins.starter.about.${starter}`)}
          testID={`starter-${starter}`}
          onPress={() => onOpen(starter)}
        />
      ))}
    </Card>
  )
}
