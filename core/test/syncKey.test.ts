import * as fc from 'fast-check'
import { expect, test } from 'vitest'

import { readRecoveryCode, SYNC_KEY_LENGTH, syncKeyFrom, toRecoveryCode } from '../src/syncKey'

const keys = fc.uint8Array({ minLength: SYNC_KEY_LENGTH, maxLength: SYNC_KEY_LENGTH }).map(syncKeyFrom)
const fullWidth = (character: string) => String.fromCharCode(character.charCodeAt(0) + 0xfee0)
const manners = [
  (character: string) => character,
  (character: string) => character.toLowerCase(),
  (character: string) => fullWidth(character.toLowerCase()),
  (character: string) => ({ 0: 'o', 1: 'l' })[character] ?? character,
  ...[' ', '　', '-', 'ー', 'ｰ', '−', '–', '－', '\n'].map((separator) => (character: string) => character + separator),
]

test('a recovery code is read however it is typed', () => {
  const typing = fc.array(fc.constantFrom(...manners), { minLength: SYNC_KEY_LENGTH, maxLength: SYNC_KEY_LENGTH })
  fc.assert(
    fc.property(keys, typing, (key, ways) => {
      expect(readRecoveryCode(toRecoveryCode(key))).toBe(key)
      expect(readRecoveryCode([...key].map((character, index) => ways[index](character)).join(''))).toBe(key)
    }),
    { seed: 1 },
  )
})

test.each(['', 'ABCD-EFGH', 'A'.repeat(25), `${'A'.repeat(23)}U`, `${'A'.repeat(23)}あ`])(
  '"%s" is no code',
  (typed) => {
    expect(readRecoveryCode(typed)).toBeNull()
  },
)
