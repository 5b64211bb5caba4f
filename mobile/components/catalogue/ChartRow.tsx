// A chart in the catalogue: opens it, explains it, pins it.
import { chartLabel, formatDay, formatWeekday, type ChartDef } from '@chart-viewer/core'
import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { PinToggle } from '@/components/pins/PinToggle'
import { IconButton } from '@/components/ui/IconButton'
import { Pressable } from '@/components/ui/Pressable'
import { IconSquare } from '@/components/ui/Row'
import { useWords } from '@/lib/i18n/language'
import { useIsLocked } from '@/lib/plan/access'
import { openChart } from '@/lib/shell/navigation'

import { FAMILY_ICONS } from './familyIcons'
import { rowStyles } from './rowStyles'
import { RowWords } from './RowWords'

interface Props {
  chart: ChartDef
  /** Under its series' row, a member needs only what sets it apart. */
  inSeries: boolean
  validAt?: string
  onInfo: (chart: ChartDef) => void
}

export const ChartRow = memo(function ChartRow({ chart, inSeries, validAt, onInfo }: Props): ReactNode {
  const { t, language } = useWords()
  const isLocked = useIsLocked(chart.id)
  const label = chartLabel(chart, language)
  const member = inSeries ? chart.member : null
  const validDay = validAt
    ? t('catalogue.validDay', {
        weekday: formatWeekday(validAt, 'JST', language),
        day: formatDay(validAt, 'JST', language),
      })
    : ''
  // A chart without a code has room for its full name, and its purpose goes under that.
  const [title, subtitle] = member
    ? [member.label[language], validDay]
    : chart.code
      ? [chart.shortNames[language], chart.names[language]]
      : [chart.names[language], chart.purpose[language]]
  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        aria-label={[label, subtitle, isLocked && t('charts.state.locked')].filter(Boolean).join(', ')}
        testID={`chart-row-${chart.id}`}
        onPress={() => openChart(chart.id)}
        style={({ pressed }) => [rowStyles.target, pressed && rowStyles.pressed]}
      >
        <IconSquare name={isLocked ? 'lock-closed' : FAMILY_ICONS[chart.family]} tone={isLocked ? 'quiet' : 'accent'} />
        <RowWords code={member && chart.code?.includes(' ') ? null : chart.code} title={title} subtitle={subtitle} />
      </Pressable>
      <IconButton
        icon="information-circle-outline"
        tone="quiet"
        label={t('catalogue.about', { chart: label })}
        testID={`chart-info-${chart.id}`}
        onPress={() => onInfo(chart)}
      />
      <PinToggle chartId={chart.id} testID={`pin-toggle-${chart.id}`} />
    </View>
  )
})

const styles = StyleSheet.create({ row: { flex: 1, flexDirection: 'row', alignItems: 'center' } })
