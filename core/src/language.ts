// The languages that the product speaks.
export const LANGUAGES = ['en', 'ja'] as const
export type Language = (typeof LANGUAGES)[number]
export type Bilingual = Record<Language, string>

export const both = (en: string, ja: string): Bilingual => ({ en, ja })
