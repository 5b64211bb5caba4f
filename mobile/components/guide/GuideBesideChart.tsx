// The guide that shares the viewer's screen with its chart. It opens on the key of the panel in view, and follows it.
import type { ChartDef, Panel } from '@chart-viewer/core'
import { guideTo } from '@chart-viewer/core/guide'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { Chip } from '@/components/ui/Chip'
import { IconButton } from '@/components/ui/IconButton'
import { Strip } from '@/components/ui/Strip'
import { Text } from '@/components/ui/Text'
import { colors, space } from '@/constants/theme'
import { unbroken } from '@/lib/catalogue/unbroken'
import { useWords } from '@/lib/i18n/language'
import { useBackButton } from '@/lib/platform/backButton'
import { openGuide } from '@/lib/shell/navigation'

import { Companions } from './Companions'
import { Key } from './Key'
import { Sources } from './Sources'
import { Timetable } from './Timetable'
import { Tips } from './Tips'

interface Props<P extends Panel> {
  chart: ChartDef
  /** Those that the viewer can show on the picture that it has. */
  panels: P[]
  /** Null while the whole sheet, or more than one panel, is in view. */
  panel: P | null
  onPanel: (panel: P | null) => void
  onClose: () => void
}

const WHOLE = 'whole'

function openCompanion({ id }: ChartDef): void {
  // The viewer moves only when the panel asked for changes, and that guide can lead back here and ask for the same one.
  router.setParams({ panel: undefined })
  openGuide(id)
}

export function GuideBesideChart<P extends Panel>({ chart, panels, panel, onPanel, onClose }: Props<P>): ReactNode {
  const { t, language } = useWords()
  useBackButton(onClose)
  const guide = guideTo(chart, panel)
  const chosenId = panel?.id ?? WHOLE
  const choices = [
    { id: WHOLE, label: t('viewer.whole'), target: null },
    ...panels.map((each) => ({ id: each.id, label: each.label[language], target: each })),
  ]
  const heading = (
    <Text role="heading" aria-level={2} face="strong" style={styles.heading}>
      {panel ? unbroken(t('guide.keyOf', { panel: panel.title[language] })) : t('guide.key')}
    </Text>
  )
  const hasSeveral = panels.length > 1
  return (
    <View role="region" aria-label={t('guide.title')} testID="viewer-guide" style={styles.pane}>
      <View style={styles.bar}>
        {hasSeveral ? (
          <Strip label={t('guide.panels')} items={choices} chosenId={chosenId} testID="viewer-guide-panels">
            {({ id, label, target }) => (
              <Chip
                label={label}
                chosen={id === chosenId}
                testID={`viewer-guide-${id}`}
                onPress={() => onPanel(target)}
              />
            )}
          </Strip>
        ) : (
          heading
        )}
        <IconButton
          icon="close"
          label={t('common.close')}
          repeats={false}
          testID="viewer-guide-close"
          onPress={onClose}
        />
      </View>
      {/* Keyed, so that another kind of panel starts at the top of its key, and another lead time keeps the place. */}
      <ScrollView key={panel?.title.en} tabIndex={0} contentContainerStyle={styles.column}>
        {hasSeveral && heading}
        <Key guide={guide} />
        <Tips tips={guide.tips} />
        <Timetable chart={chart} />
        <Companions charts={guide.companions} onChoose={openCompanion} />
        <Sources chart={chart} references={guide.references} />
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  pane: { flex: 1, backgroundColor: colors.screen },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
    padding: space.xs,
    paddingLeft: space.sm,
    backgroundColor: colors.bar,
  },
  heading: { marginLeft: space.xs },
  column: { padding: space.sm, gap: space.sm },
})
