// A browser swaps the typefaces in as they arrive, so nothing waits for them.
import { fontFiles } from '@/constants/fonts'

for (const [family, address] of Object.entries(fontFiles)) {
  const face = new FontFace(family, `url("${address}")`)
  document.fonts.add(face)
  face.load().catch(() => undefined)
}

export const useTypefaces = (): boolean => true
