// The row over the tiles that says where and when a set is read. It is absent when there is nothing to choose.
import { analysisGapHours, timeChoices } from '@chart-viewer/core'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Chip } from '@/components/ui/Chip'
import { useChosenTime } from '@/lib/home/chosenTime'
import { usePinIssues } from '@/lib/home/pinIssues'
import { useWords } from '@/lib/i18n/language'
import { placeName } from '@/lib/pins/place'
import type { PinSet } from '@/lib/pins/sets'

import { PlaceDialog } from './PlaceDialog'
import { TimeChips } from './TimeChips'

export function PlaceAndTime({ set }: { set: PinSet }): ReactNode {
  const words = useWords()
  const { t } = words
  const pins = usePinIssues(set)
  const choices = timeChoices(pins, useChosenTime())
  const [isChoosing, setChoosing] = useState(false)
  const maps = pins.filter(({ chart }) => chart.mainPanel?.frame).length
  return (
    <View style={styles.row}>
      {maps > (set.place ? 0 : 1) && (
        <Chip
          isSlim
          icon="location"
          label={set.place ? placeName(set.place, words) : t('pins.place.choose')}
          hint={t('pins.place.title')}
          testID="set-place"
          onPress={() => setChoosing(true)}
        />
      )}
      <TimeChips choices={choices} gapHours={analysisGapHours(pins)} />
      {isChoosing && <PlaceDialog set={set} onClose={() => setChoosing(false)} />}
    </View>
  )
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 6 } })
