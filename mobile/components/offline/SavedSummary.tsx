// Home's one line about the pins, true on any link or none. A tap saves them now.
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Icon, type IconName } from '@/components/ui/Icon'
import { Pressable } from '@/components/ui/Pressable'
import { ProgressEdge } from '@/components/ui/ProgressEdge'
import { Text } from '@/components/ui/Text'
import { colors, radius, space, TOUCH_TARGET, type Tone } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'
import { savePinsNow } from '@/lib/offline/saving'
import type { Summary } from '@/lib/offline/summary'
import { lightHaptic } from '@/lib/platform/haptics'

const LOOKS: Record<Summary['kind'], { name: IconName; tone: Tone }> = {
  saved: { name: 'checkmark-circle', tone: 'good' },
  checking: { name: 'sync', tone: 'quiet' },
  saving: { name: 'download', tone: 'accent' },
  old: { name: 'time', tone: 'danger' },
  held: { name: 'pause-circle', tone: 'warning' },
  failed: { name: 'warning', tone: 'warning' },
  cutOff: { name: 'cloud-offline', tone: 'warning' },
}

function saveNow(): void {
  lightHaptic()
  void savePinsNow()
}

/** Trouble has a row of its own. Otherwise the line is folded into Home's header. */
export const isTrouble = ({ kind }: Summary): boolean => kind === 'old' || kind === 'failed' || kind === 'cutOff'

/** It draws nothing for a set with no chart that can be saved. */
export function SavedSummary({ summary }: { summary: Summary }): ReactNode {
  const { t } = useWords()
  const { kind, count, detail, progress, total } = summary
  const isFolded = !isTrouble(summary)
  const size = isFolded ? 'micro' : 'caption'
  if (total === 0) return null
  return (
    <Pressable
      role="button"
      accessibilityHint={t('offline.saveNow')}
      testID="save-all"
      onPress={saveNow}
      style={({ pressed }) => [styles.line, isFolded && styles.folded, pressed && styles.pressed]}
    >
      <Icon size={isFolded ? 12 : 16} {...LOOKS[kind]} />
      <Text size={size} tone="quiet" style={styles.words}>
        <Text size={size} face="strong">
          {count}
        </Text>
        {detail && `${isFolded ? '\n' : ' · '}${detail}`}
      </Text>
      {progress !== undefined && <ProgressEdge testID="save-progress" part={progress} />}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  // Two lines of words fit the touch target, so the tiles hold still as the words change.
  line: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  // Its touch target reaches up behind the title.
  folded: {
    alignItems: 'flex-start',
    gap: 2,
    marginTop: -space.lg,
    paddingTop: space.lg,
    paddingBottom: 3,
    borderRadius: 0,
    paddingHorizontal: 0,
    backgroundColor: colors.clear,
  },
  pressed: { backgroundColor: colors.pressed },
  words: { flex: 1 },
})
