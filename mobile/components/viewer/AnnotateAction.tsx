// Opens Annotate on exactly what is on screen.
import type { ReactNode } from 'react'

import { useWords } from '@/lib/i18n/language'
import { startAnnotation } from '@/lib/ink/start'
import type { Scene } from '@/lib/viewer/scene'

import { Action } from './ActionBar'

export function AnnotateAction({ scene }: { scene: Scene | undefined }): ReactNode {
  const { t } = useWords()
  return (
    <Action
      icon="pencil-outline"
      label={t('viewer.annotate')}
      testID="action-annotate"
      disabled={!scene}
      onPress={() => scene && startAnnotation(scene)}
    />
  )
}
