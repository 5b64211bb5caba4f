// The language in use: the user's choice, or the device's.
import { LANGUAGES, type Language } from '@chart-viewer/core'
import { getLocales } from 'expo-localization'
import { createInstance, type TFunction } from 'i18next'
import * as z from 'zod/mini'
import { useStore } from 'zustand'

import { declareLanguage } from '@/lib/platform/host'
import { storedValue } from '@/lib/storage/storedValue'
import * as en from '@/locales/en'
import * as ja from '@/locales/ja'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

export const LANGUAGE_CHOICES = ['device', ...LANGUAGES] as const
export const languageChoice = storedValue('language', 'device', { version: 1, schema: z.enum(LANGUAGE_CHOICES) })

const deviceLanguage: Language =
  getLocales().flatMap(({ languageCode }) => LANGUAGES.filter((language) => language === languageCode))[0] ?? 'en'

const i18n = createInstance()
void i18n.init({
  resources: { en: { translation: en }, ja: { translation: ja } },
  lng: 'en',
  initAsync: false,
  showSupportNotice: false,
  // React draws text as text; escaping here would show entities.
  interpolation: { escapeValue: false },
})

export interface Words {
  t: TFunction
  language: Language
}
const WORDS: Record<Language, Words> = {
  en: { t: i18n.getFixedT('en'), language: 'en' },
  ja: { t: i18n.getFixedT('ja'), language: 'ja' },
}
const wordsFor = (choice: Language | 'device'): Words => WORDS[choice === 'device' ? deviceLanguage : choice]

/** For code outside components. */
export const words = (): Words => wordsFor(languageChoice.getState())
export const useWords = (): Words => useStore(languageChoice, wordsFor)

declareLanguage(deviceLanguage)
languageChoice.subscribe(() => declareLanguage(words().language))
