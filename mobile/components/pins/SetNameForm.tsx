// Asks for a set's name, in place, and says why one is refused.
import { SET_LIMIT, SET_NAME_LIMIT } from '@chart-viewer/core'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Field } from '@/components/ui/Field'
import { Row } from '@/components/ui/Row'
import { space } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'
import { nameFault, type PinSet } from '@/lib/pins/sets'
import { nameOf, useSets } from '@/lib/pins/store'

interface Props {
  /** Left out for a new set. */
  set?: PinSet
  onSave: (name: string) => void
  onCancel: () => void
}

export function SetNameForm({ set, onSave, onCancel }: Props): ReactNode {
  const words = useWords()
  const { t } = words
  const others = useSets().flatMap((other) => (other.id === set?.id ? [] : nameOf(other, words)))
  const [initial] = useState(set ? nameOf(set, words) : '')
  const [typed, setTyped] = useState(initial)
  const [isTried, setTried] = useState(false)
  const fault = nameFault(typed, others)
  const save = (): void => (fault ? setTried(true) : onSave(typed))
  return (
    <View style={styles.form}>
      <Field
        autoFocus
        selectTextOnFocus
        label={t('pins.sets.name')}
        placeholder={t('pins.sets.nameExample')}
        // Never written back, which would break a word that is being converted.
        defaultValue={initial}
        error={isTried && fault ? t(`pins.sets.nameFault.${fault}`, { limit: SET_NAME_LIMIT }) : undefined}
        returnKeyType="done"
        submitBehavior="submit"
        testID="set-name"
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
      <View style={styles.buttons}>
        <Button kind="plain" label={t('common.cancel')} testID="set-name-cancel" onPress={onCancel} />
        <Button kind="primary" label={t('pins.sets.save')} testID="set-name-save" onPress={save} />
      </View>
    </View>
  )
}

/** A row that opens into the form, for as long as there is room for another set. */
export function NewSetRow({ onSave }: Pick<Props, 'onSave'>): ReactNode {
  const { t } = useWords()
  const [isOpen, setOpen] = useState(false)
  const isFull = useSets().length >= SET_LIMIT
  if (isFull) return <Row icon="add" tone="quiet" title={t('pins.sets.full', { limit: SET_LIMIT })} />
  if (!isOpen) return <Row icon="add" title={t('pins.sets.new')} testID="set-new" onPress={() => setOpen(true)} />
  return (
    <SetNameForm
      onCancel={() => setOpen(false)}
      onSave={(name) => {
        setOpen(false)
        onSave(name)
      }}
    />
  )
}

const styles = StyleSheet.create({
  form: { padding: space.md, gap: space.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
})
