// The sync key, which people see and type as a recovery code: 120 random bits in Crockford's base 32.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ'
export const SYNC_KEY_LENGTH = 24

/** From one random byte for each character. */
export const syncKeyFrom = (randomBytes: Uint8Array): string =>
  Array.from(randomBytes, (byte) => ALPHABET[byte % ALPHABET.length]).join('')

export const toRecoveryCode = (key: string): string => key.replace(/(.{4})(?=.)/g, '$1-')

// Spaces, invisible joiners, and every dash, among them the long-vowel mark that a Japanese keyboard types for one.
const SEPARATORS = /[\s\u200b-\u200d\u2060\u2010-\u2015\u2212ー-]/g

/** The key, however the code was typed, or null where it is not one. */
export function readRecoveryCode(typed: string): string | null {
  const key = typed.normalize('NFKC').toUpperCase().replace(SEPARATORS, '').replace(/O/g, '0').replace(/[IL]/g, '1')
  return key.length === SYNC_KEY_LENGTH && [...key].every((character) => ALPHABET.includes(character)) ? key : null
}
