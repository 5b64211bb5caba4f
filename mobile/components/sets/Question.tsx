// A heading over one row of answers.
import type { ReactNode } from 'react'

import { Chip } from '@/components/ui/Chip'
import { Heading } from '@/components/ui/Heading'
import { Strip } from '@/components/ui/Strip'

interface Props {
  label: string
  answers: { id: string; label: string }[]
  chosenId?: string
  onChoose: (id: string) => void
  testID: string
}

export function Question({ label, answers, chosenId = '', onChoose, testID }: Props): ReactNode {
  return (
    <>
      <Heading>{label}</Heading>
      <Strip label={label} items={answers} chosenId={chosenId} testID={testID}>
        {({ id, label: answer }) => (
          <Chip label={answer} chosen={id === chosenId} testID={`${testID}-${id}`} onPress={() => onChoose(id)} />
        )}
      </Strip>
    </>
  )
}
