// Makes a PDF with the system's printer.
import { File } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'

import type { ExportPage } from './page'
import { PAGE_MARGIN, printDocument } from './printHtml'

import { files } from '@/lib/platform/files'

export async function printPdf(pages: ExportPage[]): Promise<Uint8Array> {
  const { html, paper } = printDocument(
    await Promise.all(
      pages.map(async (page) => ({ ...page, base64: await new File(await files.uri(page.picture.localUri)).base64() })),
    ),
  )
  // iOS takes its margins from here, and Android from the document.
  const margins = { left: PAGE_MARGIN, top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN }
  const printed = new File((await printToFileAsync({ html, ...paper, margins })).uri)
  try {
    return await printed.bytes()
  } finally {
    printed.delete()
  }
}
