// A line of small print among a chart's captions.
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon, type IconName } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { space, type Tone } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'
import { useIsPro } from '@/lib/plan/entitlement'

interface Props {
  text: string
  icon?: IconName
  tone?: Tone
  testID: string
  /** A button that answers it. */
  children?: ReactNode
}

export function Remark({ text, icon = 'alert-circle', tone = 'warning', testID, children }: Props): ReactNode {
  return (
    <View testID={testID} style={styles.remark}>
      <Icon name={icon} size={14} tone={tone} />
      <Text role={tone === 'warning' ? 'alert' : undefined} size="micro" style={styles.text}>
        {text}
      </Text>
      {children}
    </View>
  )
}

/** For a screen that a free user can be on only by its trial. */
export function TrialRemark(): ReactNode {
  const { t } = useWords()
  return !useIsPro() && <Remark icon="ticket" tone="accent" text={t('overlay.trial')} testID="trial-remark" />
}

const styles = StyleSheet.create({
  remark: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingLeft: space.md, paddingVertical: 1 },
  text: { flexGrow: 1, flexShrink: 1, paddingRight: space.sm },
})
