// Takes a pasted link, and says what is wrong with one that cannot be read.
import { readSetLink, writeSetFragment, type LinkFault } from '@chart-viewer/core/setLink'
import { useState, type ReactNode } from 'react'

import { Field } from '@/components/ui/Field'
import { useWords } from '@/lib/i18n/language'

/** `onRead` gets the link's fragment, clean of whatever was around it. */
export function LinkField({ onRead }: { onRead: (fragment: string) => void }): ReactNode {
  const { t } = useWords()
  const [fault, setFault] = useState<LinkFault>()
  function read(text: string): void {
    const sets = text.trim() ? readSetLink(text) : undefined
    if (Array.isArray(sets)) onRead(writeSetFragment(sets))
    else setFault(sets)
  }
  return (
    <Field
      label={t('sets.link.paste')}
      placeholder="https://…/set#…"
      autoCapitalize="none"
      autoCorrect={false}
      inputMode="url"
      testID="set-link-input"
      onChangeText={read}
      error={fault && t(`sets.link.fault.${fault}`)}
    />
  )
}
