// A line of standing advice on Home.
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Card } from '@/components/ui/Card'
import { Icon, type IconName } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { space } from '@/constants/theme'

export function Banner({ icon, message, testID }: { icon: IconName; message: string; testID: string }): ReactNode {
  return (
    <Card testID={testID} style={styles.banner}>
      <Icon name={icon} size={18} tone="warning" />
      <Text size="caption" tone="quiet" style={styles.message}>
        {message}
      </Text>
    </Card>
  )
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
  message: { flex: 1 },
})
