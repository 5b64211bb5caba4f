// One report in the list. A swipe to the left asks to delete it.
import { formatTimeWithYear } from '@chart-viewer/core'
import { useEffect, useRef, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'

import { DemoPill } from '@/components/ui/DemoPill'
import { Icon } from '@/components/ui/Icon'
import { Pressable } from '@/components/ui/Pressable'
import { Text } from '@/components/ui/Text'
import { StoredImage } from '@/components/viewer/StoredImage'
import { colors, radius, space } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'
import { claimDrags } from '@/lib/platform/drags'
import { askToDelete, openReport } from '@/lib/reports/actions'
import { sceneOf } from '@/lib/reports/scene'
import { sceneSummary } from '@/lib/reports/wording'
import { reachOfDeleting } from '@/lib/sync/actions'
import type { Report } from '@chart-viewer/core/reportRecord'

import { ReportPills } from './ReportPills'

export function ReportRow({ report }: { report: Report }): ReactNode {
  const words = useWords()
  const { t, language } = words
  const swipeable = useRef<SwipeableMethods>(null)
  // A mouse that lets go of a swipe also clicks the row.
  const isSwiped = useRef(false)
  const row = useRef<View>(null)
  useEffect(() => claimDrags(row.current, () => isSwiped.current), [])
  const { name, time } = sceneSummary(sceneOf(report), words)
  const remove = (): Promise<boolean> => askToDelete(report, reachOfDeleting(report))
  return (
    <Swipeable
      ref={swipeable}
      containerStyle={styles.frame}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableWillOpen={() => void remove().then(() => swipeable.current?.close())}
      onSwipeableClose={() => (isSwiped.current = false)}
      renderRightActions={() => (
        <View aria-hidden style={styles.behind}>
          <Icon name="trash" size={22} tone="onAccent" />
        </View>
      )}
    >
      <Pressable
        ref={row}
        role="button"
        testID={`report-row-${report.id}`}
        accessibilityActions={[{ name: 'delete', label: t('reports.delete') }]}
        onAccessibilityAction={() => void remove()}
        onPress={() => isSwiped.current || openReport(report.id)}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <View style={styles.thumb}>
          <StoredImage path={report.thumbUri} contentFit="contain" />
        </View>
        <View style={styles.words}>
          <Text face="strong" numberOfLines={2}>
            {report.title}
          </Text>
          <Text size="caption">{name}</Text>
          <Text size="caption">{time}</Text>
          <Text size="micro" tone="quiet">
            {t('reports.created', { time: formatTimeWithYear(report.createdAt, language) })}
          </Text>
          <ReportPills report={report}>{report.demo && <DemoPill />}</ReportPills>
        </View>
      </Pressable>
    </Swipeable>
  )
}

const styles = StyleSheet.create({
  frame: { marginBottom: space.md, borderRadius: radius.card, borderCurve: 'continuous' },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md, backgroundColor: colors.card },
  pressed: { backgroundColor: colors.pressed },
  behind: { width: 96, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.danger },
  thumb: { width: 88, height: 66, borderRadius: radius.badge, overflow: 'hidden', backgroundColor: colors.paper },
  words: { flex: 1, gap: 2 },
})
