// One figure with its unit, under a coloured edge.
import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'

import { Card } from '@/components/ui/Card'
import { Icon, type IconName } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { colors, space, type Tone } from '@/constants/theme'

interface Props {
  icon: IconName
  tone: Tone
  label: string
  value: string
  unit: string
  detail?: string
}

const LEAST_WIDTH = 108

export function FigureTile({ icon, tone, label, value, unit, detail }: Props): ReactNode {
  const { fontScale } = useWindowDimensions()
  return (
    <Card accessible style={[styles.tile, { borderTopColor: colors[tone], flexBasis: LEAST_WIDTH * fontScale }]}>
      <Icon name={icon} tone={tone} />
      <Text size="display" face="strong">
        {value}
        <Text size="small" tone="quiet">{` ${unit}`}</Text>
      </Text>
      <Text size="micro" face="strong" tone="quiet" style={styles.label}>
        {label}
      </Text>
      {detail && (
        <Text size="micro" style={styles.centred}>
          {detail}
        </Text>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', gap: space.xs, paddingHorizontal: space.xs, borderTopWidth: 2 },
  label: { textAlign: 'center', textTransform: 'uppercase' },
  centred: { textAlign: 'center' },
})
