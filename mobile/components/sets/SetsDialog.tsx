// Arranging Home: the sets, sharing and receiving them, the size of the tiles, and the starter sets.
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useStore } from 'zustand'

import { NewSetRow } from '@/components/pins/SetNameForm'
import { UndoLine } from '@/components/pins/UndoLine'
import { Card } from '@/components/ui/Card'
import { Chip, ChipGroup } from '@/components/ui/Chip'
import { Dialog } from '@/components/ui/Dialog'
import { Row } from '@/components/ui/Row'
import { useWords } from '@/lib/i18n/language'
import { createSet } from '@/lib/pins/actions'
import type { PinSet } from '@/lib/pins/sets'
import { linkTo } from '@/lib/pins/sharing'
import { STARTERS, type Starter } from '@/lib/pins/starterSets'
import { homeView, nameOf, setCompact, useSets } from '@/lib/pins/store'
import { tileViews } from '@/lib/pins/views'

import { LinkField } from './LinkField'
import { SetRow } from './SetRow'
import { LinkButtons, LinkShown } from './ShareLink'
import { StarterList } from './StarterList'
import { useStarterPage } from './useStarterPage'

/** A starter and a link to share are pages of this dialog, since iOS cannot open one dialog while another is closing. */
export function SetsDialog({ opensOn, onClose }: { opensOn: Starter | undefined; onClose: () => void }): ReactNode {
  const words = useWords()
  const { t } = words
  const sets = useSets()
  const views = useStore(tileViews)
  const isCompact = useStore(homeView, (view) => view.isCompact)
  const [starter, setStarter] = useState(opensOn)
  const [shared, setShared] = useState<PinSet[]>()
  const starterPage = useStarterPage(starter, onClose)
  if (starterPage) return <Dialog {...starterPage} onClose={opensOn ? onClose : () => setStarter(undefined)} />
  if (shared) {
    const link = linkTo(shared, views)
    const title = shared.length > 1 ? t('sets.share.all') : shared.map((set) => nameOf(set, words)).join()
    return (
      <Dialog
        title={title}
        footer={<LinkButtons link={link} />}
        onClose={() => setShared(undefined)}
        testID="share-dialog"
      >
        <LinkShown link={link} />
      </Dialog>
    )
  }

  function openLink(fragment: string): void {
    onClose()
    router.push(`/set#${fragment}`)
  }
  return (
    <Dialog
      title={t('pins.sets.arrange')}
      onClose={onClose}
      footer={<UndoLine testID="sets-undo" />}
      testID="sets-dialog"
    >
      <ChipGroup label={t('pins.size.label')}>
        {(['regular', 'compact'] as const).map((size) => (
          <Chip
            key={size}
            icon={size === 'compact' ? 'apps' : 'grid'}
            label={t(`pins.size.${size}`)}
            chosen={isCompact === (size === 'compact')}
            testID={`tiles-${size}`}
            onPress={() => setCompact(size === 'compact')}
          />
        ))}
      </ChipGroup>
      <Card flush heading={t('pins.sets.title')}>
        {sets.map((set, index) => (
          <SetRow key={set.id} set={set} index={index} total={sets.length} onShare={() => setShared([set])} />
        ))}
        <NewSetRow onSave={createSet} />
        {sets.length > 1 && (
          <Row
            icon="share-outline"
            title={t('sets.share.all')}
            subtitle={t('sets.share.allHint')}
            testID="set-share-all"
            onPress={() => setShared(sets)}
          />
        )}
      </Card>
      <LinkField onRead={openLink} />
      <StarterList heading={t('pins.starter.add')} starters={STARTERS} onOpen={setStarter} />
    </Dialog>
  )
}
