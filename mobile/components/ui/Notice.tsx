// An empty or failed state: what happened, and what to do next.
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { space } from '@/constants/theme'

import { Icon, type IconName } from './Icon'
import { Text } from './Text'

interface Props {
  icon: IconName
  title: string
  message?: string
  /** Its buttons. */
  children?: ReactNode
  testID?: string
}

export function Notice({ icon, title, message, children, testID }: Props): ReactNode {
  return (
    <View testID={testID} style={styles.notice}>
      <Icon name={icon} size={36} tone="quiet" />
      <Text face="strong" style={styles.centred}>
        {title}
      </Text>
      {message && (
        <Text size="small" tone="quiet" style={styles.centred}>
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xl },
  centred: { textAlign: 'center', maxWidth: 420 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
})
