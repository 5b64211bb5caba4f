// Only a web page has a language of its own to declare.
export function declarePageLanguage(_language: string): void {}
