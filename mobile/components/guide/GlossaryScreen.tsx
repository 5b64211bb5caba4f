// The glossary. It ships in the app, so it is whole offline and for locked charts.
import { briefLabel, distinct, type ChartDef, type Language } from '@chart-viewer/core'
import {
  chartsWith,
  GLOSSARY_SECTIONS,
  glossaryFilter,
  referencesOf,
  type GlossaryEntry,
  type GlossarySection,
} from '@chart-viewer/core/glossary'
import { Stack } from 'expo-router'
import { useDeferredValue, useState, type ReactNode } from 'react'
import { FlatList, StyleSheet, TextInput, View } from 'react-native'

import { Card } from '@/components/ui/Card'
import { Chip } from '@/components/ui/Chip'
import { inputStyle, searchProps } from '@/components/ui/Field'
import { Notice } from '@/components/ui/Notice'
import { Screen } from '@/components/ui/Screen'
import { Strip } from '@/components/ui/Strip'
import { Text } from '@/components/ui/Text'
import { readingColumn, space } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'

import { Explanation } from './Explanation'
import { sheetHeader } from './sheetHeader'

const HEADER = sheetHeader('glossary-close')
const LONGEST_QUERY = 60
const CHARTS_NAMED = 4

type Subject = GlossarySection | 'all'

export function GlossaryScreen(): ReactNode {
  const { t } = useWords()
  const [filter] = useState(glossaryFilter)
  const [typed, setTyped] = useState('')
  const query = useDeferredValue(typed)
  const [subject, setSubject] = useState<Subject>('all')
  const found = filter(query)
  const foundIn = (id: Subject): GlossaryEntry[] => found.filter(({ section }) => id === 'all' || section === id)
  const subjects = (['all', ...GLOSSARY_SECTIONS] as const)
    .map((id) => ({ id, count: foundIn(id).length }))
    .filter(({ id, count }) => id === 'all' || count > 0)

  return (
    <Screen title={t('guide.glossary.title')} testID="glossary">
      <Stack.Screen options={HEADER} />
      <View style={styles.controls}>
        {/* Uncontrolled: writing the text back would break a Japanese keyboard's conversion. */}
        <TextInput
          {...searchProps}
          aria-label={t('guide.glossary.search')}
          testID="glossary-search"
          placeholder={t('guide.glossary.searchHint')}
          clearButtonMode="while-editing"
          maxLength={LONGEST_QUERY}
          onChangeText={(text) => {
            setTyped(text)
            // A subject left chosen would hide matches.
            setSubject('all')
          }}
          style={inputStyle}
        />
        <Strip label={t('guide.glossary.sectionsLabel')} items={subjects} chosenId={subject} testID="glossary-subjects">
          {({ id, count }) => (
            <Chip
              label={t(id === 'all' ? 'guide.glossary.all' : `guide.glossary.sections.${id}`)}
              count={count}
              chosen={id === subject}
              testID={`glossary-${id}`}
              onPress={() => setSubject(id)}
            />
          )}
        </Strip>
      </View>
      <FlatList
        // Keyed, so that a new list starts at its top.
        key={`${subject} ${query}`}
        testID="glossary-list"
        tabIndex={0}
        data={foundIn(subject)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <GlossaryCard entry={item} />}
        initialNumToRender={8}
        windowSize={5}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <Notice icon="search" title={t('guide.glossary.none', { query })} message={t('guide.glossary.noneHint')} />
        }
      />
    </Screen>
  )
}

/** A series is named once, for all its charts. */
const briefName = (chart: ChartDef, language: Language): string =>
  chart.member ? (chart.member.series.code ?? chart.member.series.names[language]) : briefLabel(chart, language)

function GlossaryCard({ entry }: { entry: GlossaryEntry }): ReactNode {
  const { t, language } = useWords()
  const separator = language === 'ja' ? '、' : '; '
  const names = distinct(chartsWith(entry).map((chart) => briefName(chart, language)))
  const charts = names.slice(0, CHARTS_NAMED).join(separator)
  const count = names.length - CHARTS_NAMED
  const sources = referencesOf(entry).map(({ name }) => name[language])
  return (
    <Card>
      <Explanation entry={entry}>
        <Text size="caption" tone="accent" style={styles.charts}>
          {count > 0 ? t('guide.glossary.onMore', { charts, count }) : t('guide.glossary.on', { charts })}
        </Text>
        <Text size="micro" tone="quiet">
          {t('guide.glossary.sources', { list: sources.join(separator) })}
        </Text>
      </Explanation>
    </Card>
  )
}

const styles = StyleSheet.create({
  controls: { ...readingColumn, padding: space.md, paddingBottom: space.sm, gap: space.sm },
  list: { ...readingColumn, flexGrow: 1, padding: space.md, paddingTop: space.xs, gap: space.sm },
  charts: { marginTop: space.xs },
})
