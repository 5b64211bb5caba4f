// The names, times and credit of the charts in a drawing.
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/ui/Text'
import { Credit } from '@/components/viewer/Credit'
import { useWords } from '@/lib/i18n/language'
import { chartsOfScene } from '@/lib/reports/scene'
import { sceneWords } from '@/lib/reports/wording'
import type { Scene } from '@/lib/viewer/scene'

export function SceneCaption({ scene }: { scene: Scene }): ReactNode {
  const words = useWords()
  return (
    <View testID="scene-caption">
      {sceneWords(scene, words).map(({ name, time, details }, index) => (
        <Text key={name} size="micro" tone="quiet" maxFontSizeMultiplier={1.3}>
          <Text size="micro" face="strong" maxFontSizeMultiplier={1.3}>
            {index === 0 ? name : words.t('reports.layer', { chart: name })}
          </Text>
          {`  ${[time, ...details].join(' · ')}`}
        </Text>
      ))}
    </View>
  )
}

export function SceneCredit({ scene }: { scene: Scene }): ReactNode {
  const [chart] = chartsOfScene(scene)
  return chart && <Credit chart={chart} edited />
}
