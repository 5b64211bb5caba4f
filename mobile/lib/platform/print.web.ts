// Prints a PDF through the browser's own dialog.
import { share } from './share'
import { MEDIA_TYPES, type Print } from './shareTypes'

const FRAME_ID = 'print-frame'

export const print: Print = async (pdf, signal) => {
  // Chrome on Android, for one, shows no PDF in a page.
  if (!navigator.pdfViewerEnabled) return share([pdf], signal).then(() => 'downloadedToPrint')
  // The last frame stays until the next, since a page cannot tell when the dialog is done with it.
  const last = document.querySelector<HTMLIFrameElement>(`#${FRAME_ID}`)
  if (last) URL.revokeObjectURL(last.src)
  last?.remove()
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, tabIndex: -1, ariaHidden: 'true' })
  // A frame that is not displayed loads no PDF.
  frame.style.cssText = 'position:fixed;left:-1px;top:-1px;width:1px;height:1px;border:0;opacity:0'
  frame.src = URL.createObjectURL(new Blob([pdf.bytes as Uint8Array<ArrayBuffer>], { type: MEDIA_TYPES.pdf }))
  await new Promise((resolve) => document.body.append(Object.assign(frame, { onload: resolve })))
  if (signal.aborted) return 'cancelled'
  frame.contentWindow!.print()
  return 'printing'
}
