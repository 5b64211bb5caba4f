// The Time Picker. Offline it lists the cached times, and says so.
import { formatTime } from '@chart-viewer/core'
import { useRef, type ReactNode } from 'react'
import { StyleSheet, type LayoutChangeEvent, type ScrollView } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Dialog } from '@/components/ui/Dialog'
import { Row } from '@/components/ui/Row'
import { Skeleton } from '@/components/ui/Skeleton'
import { Text } from '@/components/ui/Text'
import { radius, TOUCH_TARGET } from '@/constants/theme'
import type { TimeChoices } from '@/lib/charts/issues'
import { useWords } from '@/lib/i18n/language'
import { lightHaptic } from '@/lib/platform/haptics'
import { hoursApart } from '@/lib/viewer/wording'

interface Props {
  title: string
  choices: TimeChoices
  chosen: string | undefined
  /** Offers only the times before this one. */
  before?: string
  onChoose: (time: string) => void
  onClose: () => void
}

export function TimePicker({ title, choices, chosen, before, onChoose, onClose }: Props): ReactNode {
  const { t, language } = useWords()
  const { isListed, failure, retry } = choices
  const times = choices.times.filter((time) => !before || time < before)
  const scroller = useRef<ScrollView>(null)
  const newest = before ?? times[0]

  function ageOf(time: string): string {
    if (newest && time < newest) return t('viewer.hoursEarlier', { hours: hoursApart(time, newest) })
    return t(isListed ? 'viewer.latest' : 'viewer.newestCached')
  }

  /** Leaves the row before the chosen one in view, to show that the list goes on above. */
  function scrollToChosen({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const rowsAbove = times.indexOf(chosen ?? '') - 1
    if (rowsAbove > 0)
      scroller.current?.scrollTo({ y: layout.y + (layout.height * rowsAbove) / times.length, animated: false })
  }

  return (
    <Dialog title={title} onClose={onClose} scrollRef={scroller} testID="time-picker">
      {failure && (
        <>
          <Text size="small" tone="quiet" testID="times-failure">
            {`${t(`charts.failure.${failure}`)} ${t('viewer.cachedTimesOnly')}`}
          </Text>
          <Button label={t('common.retry')} icon="refresh" onPress={retry} testID="times-retry" />
        </>
      )}
      {times.length > 0 && (
        <Card flush role="radiogroup" aria-label={title} onLayout={scrollToChosen}>
          {times.map((time) => (
            <Row
              key={time}
              testID={`time-${time}`}
              title={formatTime(time, language)}
              subtitle={ageOf(time)}
              chosen={time === chosen}
              onPress={() => {
                lightHaptic()
                onClose()
                onChoose(time)
              }}
            />
          ))}
        </Card>
      )}
      {isListed && times.length === 0 && <Text tone="quiet">{t('viewer.noTimes')}</Text>}
      {!isListed && !failure && <Skeleton style={styles.loading} />}
    </Dialog>
  )
}

const styles = StyleSheet.create({ loading: { height: TOUCH_TARGET, borderRadius: radius.card } })
