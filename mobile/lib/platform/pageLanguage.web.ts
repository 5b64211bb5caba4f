// Screen readers pick their voice, and browsers their kanji forms, by the page's language.
export function declarePageLanguage(language: string): void {
  document.documentElement.lang = language
}
