// What the app asks of a way to hand files to the user.
export const MEDIA_TYPES = { pdf: 'application/pdf', png: 'image/png' } as const
export type ExportFormat = keyof typeof MEDIA_TYPES

export interface OutgoingFile {
  stem: string
  format: ExportFormat
  bytes: Uint8Array
}

/** A share sheet or a print dialog may close without saying what became of the file, so `offered` and `printing` claim no success. */
export type Delivery = 'offered' | 'saved' | 'downloaded' | 'printing' | 'downloadedToPrint' | 'cancelled'

/** `signal` stops files that go one after another. A phone's sheet and picker have a Cancel of their own. */
export type Share = (outgoing: OutgoingFile[], signal: AbortSignal) => Promise<Delivery>

export type Print = (pdf: OutgoingFile, signal: AbortSignal) => Promise<Delivery>
