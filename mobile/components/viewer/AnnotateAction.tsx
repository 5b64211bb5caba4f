// Opens Annotate on exactly what is on screen.
import type { ReactNode } from 'react'

import { useWords } from '@/lib/i18n/language'
import { startAnnotation } from '@/lib/ink/start'
import type { Scene } from '@/lib/viewer/scene'
import { handViewOn, type Zoom } from '@/lib/viewer/useZoom'

import { Action } from './ActionBar'

export function AnnotateAction({ scene, zoom }: { scene: Scene | undefined; zoom?: Zoom }): ReactNode {
  const { t } = useWords()
  return (
    <Action
      icon="pencil-outline"
      label={t('viewer.annotate')}
      testID="action-annotate"
      disabled={!scene}
      onPress={() => {
        if (!scene) return
        if (zoom) handViewOn(zoom, scene.base)
        startAnnotation(scene)
      }}
    />
  )
}
