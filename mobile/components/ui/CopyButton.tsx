// Copies a text, and says on its own face whether that worked.
import { setStringAsync } from 'expo-clipboard'
import { useState, type ComponentProps, type ReactNode } from 'react'

import { Button } from './Button'

type Stage = 'copy' | 'copied' | 'notCopied'

interface Props extends Pick<ComponentProps<typeof Button>, 'kind' | 'style' | 'testID'> {
  text: string
  labelAt: (stage: Stage) => string
}

export function CopyButton({ text, labelAt, ...button }: Props): ReactNode {
  const [stage, setStage] = useState<Stage>('copy')
  async function copy(): Promise<void> {
    setStage((await setStringAsync(text).catch(() => false)) ? 'copied' : 'notCopied')
  }
  return (
    <Button
      {...button}
      icon={stage === 'copied' ? 'checkmark' : 'copy-outline'}
      label={labelAt(stage)}
      onPress={() => void copy()}
    />
  )
}
