// The language in use: the user's choice, or the device's.
import { LANGUAGES, type Language } from '@chart-viewer/core'
import { getLocales, useLocales } from 'expo-localization'
import { createInstance, type TFunction } from 'i18next'
import { useEffect } from 'react'
import * as z from 'zod/mini'
import { createStore, useStore } from 'zustand'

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

const deviceLanguage = (): Language =>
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
const wordsInUse = createStore(() => WORDS[deviceLanguage()])

/** For code outside components. React Compiler would keep its first answer in one. */
export const words = (): Words => wordsInUse.getState()
export const useWords = (): Words => useStore(wordsInUse)

function applyLanguage(): void {
  const choice = languageChoice.getState()
  const language = choice === 'device' ? deviceLanguage() : choice
  wordsInUse.setState(WORDS[language], true)
  declareLanguage(language)
}
languageChoice.subscribe(applyLanguage)

/** For the root. Android and browsers can change their language while the app runs. */
export function useDeviceLanguage(): void {
  const locales = useLocales()
  useEffect(applyLanguage, [locales])
}
