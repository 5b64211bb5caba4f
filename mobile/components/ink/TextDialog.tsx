// The form for a report's title and note. Text past a limit is kept, and refused beside its field.
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Dialog } from '@/components/ui/Dialog'
import { Field } from '@/components/ui/Field'
import { Text } from '@/components/ui/Text'
import { useWords } from '@/lib/i18n/language'
import { textErrors, type ReportText } from '@/lib/reports/wording'

interface Props {
  heading: string
  text: ReportText
  withNote?: boolean
  onChange: (text: Partial<ReportText>) => void
  /** Resolves to the words of its failure, if it fails. */
  onSave: () => Promise<string | undefined>
  onClose: () => void
}

export function TextDialog({ heading, text, withNote, onChange, onSave, onClose }: Props): ReactNode {
  const words = useWords()
  const { t } = words
  const [wasTried, setWasTried] = useState(false)
  const [isSaving, setIsSaving] = useState(false)
  const [failure, setFailure] = useState<string>()
  const errors = textErrors(text, words)

  async function save(): Promise<void> {
    setWasTried(true)
    if (errors.title || errors.note || isSaving) return
    setIsSaving(true)
    setFailure(await onSave())
    setIsSaving(false)
  }

  return (
    <Dialog
      title={heading}
      onClose={() => isSaving || onClose()}
      footer={
        <Button
          kind="primary"
          label={t(isSaving ? 'ink.saving' : 'ink.save')}
          testID="report-save"
          disabled={isSaving}
          onPress={save}
          style={styles.save}
        />
      }
    >
      {failure && !isSaving && (
        <Text role="alert" size="small" tone="danger" testID="report-save-failure">
          {failure}
        </Text>
      )}
      <Field
        autoFocus
        selectTextOnFocus
        label={t('reports.title')}
        testID="report-title"
        value={text.title}
        readOnly={isSaving}
        error={wasTried || text.title.trim() ? errors.title : undefined}
        onChangeText={(title) => onChange({ title })}
        onSubmitEditing={withNote ? undefined : save}
      />
      {withNote && (
        <Field
          multiline
          label={t('reports.note')}
          testID="report-note"
          value={text.note}
          readOnly={isSaving}
          error={errors.note}
          onChangeText={(note) => onChange({ note })}
          style={styles.note}
        />
      )}
    </Dialog>
  )
}

const styles = StyleSheet.create({ save: { flexGrow: 1 }, note: { maxHeight: 160 } })
