// Asks before something is lost. The platform's alert does nothing in a browser.
import { createStore } from 'zustand'

export interface Question {
  title: string
  message: string
  confirmLabel: string
}

export const questionStore = createStore<(Question & { answer: (yes: boolean) => void }) | null>(() => null)

export function confirm(question: Question): Promise<boolean> {
  questionStore.getState()?.answer(false)
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      questionStore.setState(null, true)
      resolve(yes)
    }
    questionStore.setState({ ...question, answer }, true)
  })
}
