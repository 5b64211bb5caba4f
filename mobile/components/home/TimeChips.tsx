// The times at which the shown set can be read, each with the number of its pins that have a panel for it.
import { formatInZone, toDigits, type TimeChoice } from '@chart-viewer/core'
import type { ReactNode } from 'react'

import { Chip } from '@/components/ui/Chip'
import { Strip } from '@/components/ui/Strip'
import { useChipTime } from '@/lib/charts/chipTime'
import { useZone } from '@/lib/charts/zone'
import { chooseTime, useChosenTime } from '@/lib/home/chosenTime'
import { useWords } from '@/lib/i18n/language'

const LATEST = 'latest'
const idOf = (time: number | undefined): string => (time === undefined ? LATEST : toDigits(time).slice(0, 10))

interface Props {
  choices: TimeChoice[]
  /** From the oldest analysis to the newest. */
  gapHours: number
}

export function TimeChips({ choices, gapHours }: Props): ReactNode {
  const { t, language } = useWords()
  const zone = useZone()
  const chipTime = useChipTime()
  const chosen = useChosenTime()
  if (choices.length === 0) return null
  const items = [{ time: undefined, count: undefined }, ...choices].map((item) => ({ ...item, id: idOf(item.time) }))
  const latest = gapHours > 0 ? t('pins.time.mixed', { hours: gapHours }) : t('viewer.latest')
  return (
    <Strip label={t('pins.time.label')} items={items} chosenId={idOf(chosen)} gap={6} testID="home-times">
      {({ id, time, count }) => (
        <Chip
          isSlim
          icon={time === undefined && gapHours > 0 ? 'alert-circle' : undefined}
          label={time === undefined ? latest : chipTime({ from: time, to: time })}
          hint={
            time === undefined
              ? undefined
              : t('pins.time.hint', { time: formatInZone(time, zone, language), total: count })
          }
          count={count}
          chosen={time === chosen}
          testID={`home-time-${id}`}
          onPress={() => chooseTime(time)}
        />
      )}
    </Strip>
  )
}
