// Annotate. It draws on the draft's own copy of the chart, so it works whole offline.
import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { BrowseButton } from '@/components/shell/BrowseButton'
import { Button } from '@/components/ui/Button'
import { DemoPill } from '@/components/ui/DemoPill'
import { Notice } from '@/components/ui/Notice'
import { Screen } from '@/components/ui/Screen'
import { Skeleton } from '@/components/ui/Skeleton'
import { ChartLayout } from '@/components/viewer/ChartLayout'
import { space } from '@/constants/theme'
import { confirm } from '@/lib/feedback/confirm'
import { useWords } from '@/lib/i18n/language'
import type { Editor } from '@/lib/ink/editor'
import { useEditor } from '@/lib/ink/useEditor'
import { verdictOn, withAccess } from '@/lib/plan/access'
import { discardDraft, drafts, type Draft } from '@/lib/reports/drafts'
import { sceneOf } from '@/lib/reports/scene'
import { reports } from '@/lib/reports/store'
import { goBack } from '@/lib/shell/navigation'
import { noteFailedWrite } from '@/lib/storage/disk'

import { CaptureStage } from './CaptureStage'
import { InkCanvas } from './InkCanvas'
import { InkActions, PenOptions } from './InkTools'
import { LeaveGuard } from './LeaveGuard'
import { SaveDialog } from './SaveDialog'
import { SceneCaption, SceneCredit } from './SceneCaption'

export function AnnotateScreen(): ReactNode {
  const { draft: id } = useLocalSearchParams<{ draft?: string }>()
  return <Annotate key={id} id={id} />
}

function Annotate({ id }: { id: string | undefined }): ReactNode {
  const { t } = useWords()
  // Read once: from here on the editor follows the record.
  const [draft] = useState(() => Object.values(drafts.getState()).find((one) => one.id === id))
  if (draft) return <OpenDraft draft={draft} />
  return (
    <Screen title={t('ink.annotate')}>
      <Notice icon="brush-outline" title={t('ink.gone')}>
        <BrowseButton />
      </Notice>
    </Screen>
  )
}

function OpenDraft({ draft }: { draft: Draft }): ReactNode {
  const { t } = useWords()
  const editor = useEditor(draft)
  if (typeof editor === 'object') return <Workspace editor={editor} />
  const discard = async (): Promise<void> => {
    const question = { title: t('ink.discardTitle'), message: t('ink.discardMessage'), confirmLabel: t('ink.discard') }
    if (await confirm(question)) await discardDraft(draft.id).then(goBack, noteFailedWrite)
  }
  return (
    <Screen title={t('ink.annotate')}>
      {editor === 'loading' ? (
        <Skeleton style={styles.skeleton} />
      ) : (
        <Notice
          icon="alert-circle-outline"
          title={t('ink.unreadable')}
          message={editor === 'unreadable' ? t('ink.retrying') : undefined}
        >
          <Button kind="danger" label={t('ink.discard')} onPress={discard} />
        </Notice>
      )}
    </Screen>
  )
}

function Workspace({ editor }: { editor: Editor }): ReactNode {
  const { t } = useWords()
  const scene = sceneOf(editor.draft)
  const [isNaming, setIsNaming] = useState(false)

  /** Shows the form if the plan has room, and otherwise the Paywall. A report that exists needs no room. */
  function askToSave(): boolean {
    const exists = editor.draft.basedOn !== null || editor.draft.id in reports.getState()
    const isAllowed = exists || verdictOn({ action: 'saveReport' }).allowed
    setIsNaming(isAllowed)
    if (!isAllowed) withAccess({ action: 'saveReport' }, () => setIsNaming(true))
    return isAllowed
  }

  return (
    <ChartLayout
      isBusy
      title={t('ink.annotate')}
      caption={
        <View style={styles.caption}>
          <SceneCaption scene={scene} />
          {scene.demo && <DemoPill />}
        </View>
      }
      credit={<SceneCredit scene={scene} />}
      controls={<PenOptions />}
      actions={<InkActions editor={editor} onSave={askToSave} />}
    >
      <LeaveGuard editor={editor} />
      <CaptureStage />
      <InkCanvas editor={editor} scene={scene} />
      {isNaming && <SaveDialog editor={editor} checkAccess={askToSave} onClose={() => setIsNaming(false)} />}
    </ChartLayout>
  )
}

const styles = StyleSheet.create({
  skeleton: { flex: 1 },
  caption: { gap: 2, paddingLeft: space.md, paddingVertical: space.xs },
})
