// Bodies and settings as people and their tools write them.
import { expect, test } from 'vitest'
import * as z from 'zod/mini'

import { readSettings } from '@/launcher/settings'
import { readJson } from '@/lib/http/body'

const read = (body: BodyInit) =>
  readJson(new Request('http://localhost', { method: 'PUT', body }), 100, z.object({ note: z.string() }))

test('a body is read as UTF-8, and another encoding is refused rather than garbled', async () => {
  expect(await read('\uFEFF{"note": "台風"}')).toEqual({ note: '台風' })
  await expect(read(Buffer.from('{"note": "Café"}', 'latin1'))).rejects.toThrow('UTF-8')
})

test('a refusal says what the field should have held', async () => {
  await expect(read('{"note": 3}')).rejects.toThrow(/^note .* expected string/)
})

test('a number among the settings may be padded or full-width', () => {
  expect(readSettings({ PORT: ' ８０８０\r', TRUSTED_PROXIES: '１' })).toMatchObject({ port: 8080, trustedProxies: 1 })
})
