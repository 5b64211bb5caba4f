// What Home can take from the view in hand: a tile for its level, a tile's picture, or the set's place.
import { pinKeyOfPanel, pinnableLevels, type ChartDef } from '@chart-viewer/core'
import { useState, type ComponentProps, type ReactNode } from 'react'

import { Card } from '@/components/ui/Card'
import { Dialog } from '@/components/ui/Dialog'
import { IconButton } from '@/components/ui/IconButton'
import { Row } from '@/components/ui/Row'
import { useWords } from '@/lib/i18n/language'
import { givePlace, toggleLevelPin } from '@/lib/pins/actions'
import { keysIn } from '@/lib/pins/sets'
import { nameOf, useSets, useShownSet } from '@/lib/pins/store'
import type { ChartView } from '@/lib/viewer/useChartView'
import { showOnTile } from '@/lib/viewer/viewActions'

type Choice = ComponentProps<typeof Row> & { onPress: () => void }

function useChoices(chart: ChartDef, view: ChartView): Choice[] {
  const words = useWords()
  const { t, language } = words
  const set = useShownSet()
  const { panel, area } = view
  const key = panel ? pinKeyOfPanel(chart, panel) : chart.id
  const isPinned = keysIn(set).includes(key)
  const allKeys = useSets().flatMap(keysIn)
  const tileKey = [key, chart.id].find((one) => allKeys.includes(one))
  const choices: Choice[] = []
  if (panel && pinnableLevels(chart).length > 0)
    choices.push({
      icon: isPinned ? 'remove-circle' : 'pin',
      title: t(isPinned ? 'viewer.unpinLevel' : 'viewer.pinLevel', { level: panel.tag[language] }),
      subtitle: t('viewer.levelHint'),
      testID: 'view-pin-level',
      onPress: () => toggleLevelPin(key),
    })
  // A map's tile shows its set's place, where the set has one.
  if (tileKey && !(set.place && chart.mainPanel?.frame))
    choices.push({
      icon: 'crop',
      title: t('viewer.useOnTile'),
      testID: 'view-to-tile',
      onPress: () => void showOnTile(tileKey, view),
    })
  if (area && set.pins.length > 0)
    choices.push({
      icon: 'location',
      title: t('viewer.useAsPlace', { set: nameOf(set, words) }),
      subtitle: t('pins.place.about'),
      testID: 'view-to-place',
      onPress: () => givePlace(set.id, area),
    })
  return choices
}

export function ShowOnHome({ chart, view }: { chart: ChartDef; view: ChartView }): ReactNode {
  const { t } = useWords()
  const choices = useChoices(chart, view)
  const [isOpen, setOpen] = useState(false)
  if (!view.stage) return null
  const take = (choice: Choice): void => {
    setOpen(false)
    choice.onPress()
  }
  return (
    <>
      <IconButton
        icon="add-circle-outline"
        label={t('viewer.onHome')}
        caption={t('viewer.onHome')}
        testID="view-on-home"
        repeats={false}
        disabled={choices.length === 0}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Dialog title={t('viewer.onHomeTitle')} onClose={() => setOpen(false)} testID="on-home-dialog">
          <Card flush>
            {choices.map((choice) => (
              <Row key={choice.testID} {...choice} onPress={() => take(choice)} />
            ))}
          </Card>
        </Dialog>
      )}
    </>
  )
}
