// What the app asks of a way to hand files to the user.
export const MEDIA_TYPES = { pdf: 'application/pdf', png: 'image/png' } as const
export type ExportFormat = keyof typeof MEDIA_TYPES

export interface OutgoingFile {
  stem: string
  format: ExportFormat
  bytes: Uint8Array
}

/** A share sheet closes without saying whether the file was taken, so `offered` is no success. */
export type Delivery = 'offered' | 'saved' | 'downloaded' | 'cancelled'

/** `signal` stops files that go one after another. A phone's sheet and picker have a Cancel of their own. */
export type Share = (outgoing: OutgoingFile[], signal: AbortSignal) => Promise<Delivery>
