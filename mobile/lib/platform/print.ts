// Hands a PDF to the system's print dialog.
import { printAsync } from 'expo-print'

import { writeOutgoing } from './outgoingFile'
import type { Print } from './shareTypes'

export const print: Print = (pdf) =>
  printAsync({ uri: writeOutgoing(pdf) }).then(
    () => 'printing',
    // iOS rejects when the dialog is closed. Android resolves as soon as it opens.
    (error: { code?: string }) => (error.code === 'ERR_PRINT_INCOMPLETE' ? 'cancelled' : Promise.reject(error)),
  )
