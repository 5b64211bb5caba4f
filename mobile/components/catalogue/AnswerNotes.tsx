// What a search says above its rows: what the app lacks, what a mark means, and the words that found nothing.
import type { Absent, Answer } from '@chart-viewer/core/search'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Explanation } from '@/components/guide/Explanation'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Heading } from '@/components/ui/Heading'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { space } from '@/constants/theme'
import { useWords, type Words } from '@/lib/i18n/language'
import { openPage } from '@/lib/platform/host'

/** More would push the rows off a phone's screen. */
const MOST_MARKS = 2

/** Whether the rows stand in for what was asked. */
export const hasOnlyNearest = ({ absent }: Answer): boolean => absent.some(({ isOnePart }) => !isOnePart)

const lackOf = ({ name, isTime }: Absent, { t, language }: Words): string =>
  t(isTime ? 'catalogue.absent.time' : 'catalogue.absent.thing', { name: name[language] })

function AbsentNotice({ absent }: { absent: Absent[] }): ReactNode {
  const words = useWords()
  const { t, language } = words
  const isHazard = absent.some((one) => one.isHazard)
  const page = absent.find((one) => one.page)?.page?.[language]
  return (
    <Card role="status" testID="search-absent" style={styles.notice}>
      <View style={styles.line}>
        <Icon name={isHazard ? 'warning' : 'information-circle'} tone="warning" />
        <View style={styles.words}>
          {absent.map((one) => (
            <Text key={one.name.en} face="strong">
              {lackOf(one, words)}
            </Text>
          ))}
          {page && <Text size="small">{t(isHazard ? 'catalogue.absent.hazard' : 'catalogue.absent.elsewhere')}</Text>}
        </View>
      </View>
      {page && (
        <Button
          kind={isHazard ? 'primary' : 'secondary'}
          icon="open-outline"
          label={t('catalogue.absent.open')}
          testID="search-agency"
          onPress={() => openPage(page)}
        />
      )}
    </Card>
  )
}

function Marks({ marks }: Pick<Answer, 'marks'>): ReactNode {
  const { t } = useWords()
  const [showsAll, setShowsAll] = useState(false)
  const shown = showsAll ? marks : marks.slice(0, MOST_MARKS)
  const total = marks.length - shown.length
  return (
    <Card testID="search-marks" style={styles.notice}>
      {shown.map((entry) => (
        <Explanation key={entry.id} entry={entry} />
      ))}
      {total > 0 && (
        <Button kind="plain" label={t('catalogue.moreMarks', { total })} onPress={() => setShowsAll(true)} />
      )}
    </Card>
  )
}

export function AnswerNotes({ answer, hasRows }: { answer: Answer; hasRows: boolean }): ReactNode {
  const { t } = useWords()
  const { absent, marks, leftOut } = answer
  if (absent.length + marks.length + leftOut.length === 0) return null
  const words = leftOut.map((word) => t('catalogue.quoted', { word })).join(' ')
  const heading = hasOnlyNearest(answer) ? 'nearest' : marks.length > 0 ? 'relatedCharts' : null
  return (
    <View style={styles.notes}>
      {absent.length > 0 && <AbsentNotice absent={absent} />}
      {marks.length > 0 && <Marks key={marks[0]?.id} marks={marks} />}
      {words !== '' && (
        <Text role="status" testID="left-out" size="small" tone="warning">
          {t('catalogue.leftOut', { words })}
        </Text>
      )}
      {hasRows && heading && <Heading>{t(`catalogue.${heading}`)}</Heading>}
    </View>
  )
}

const styles = StyleSheet.create({
  notes: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.sm },
  notice: { gap: space.md },
  line: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1, gap: space.xs },
})
