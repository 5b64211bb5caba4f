// The header of a screen that slides over another: a close button, and no way back.
import type { NativeStackNavigationOptions } from 'expo-router'
import type { ReactNode } from 'react'

import { IconButton } from '@/components/ui/IconButton'
import { useWords } from '@/lib/i18n/language'
import { goBack } from '@/lib/shell/navigation'

function CloseButton({ testID }: { testID: string }): ReactNode {
  const { t } = useWords()
  return <IconButton icon="close" label={t('common.close')} repeats={false} testID={testID} onPress={goBack} />
}

export const sheetHeader = (closeTestID: string): NativeStackNavigationOptions => ({
  headerBackVisible: false,
  headerLeft: () => null,
  headerRight: () => <CloseButton testID={closeTestID} />,
})
