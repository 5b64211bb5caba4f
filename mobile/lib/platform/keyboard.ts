// Keys for a view that is not a native button. A phone's screen reader uses accessibility actions instead.
export type KeyHandlers = Partial<Record<string, () => void>>

export const keyboardProps = (_handlers: KeyHandlers): object => ({})
