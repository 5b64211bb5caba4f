// What the sync routes promise.
import { randomUUID } from 'node:crypto'

import { NO_ENTITLEMENT, POINT_LIMIT } from '@chart-viewer/core'
import { changesReplySchema, ENTITLEMENT_HEADER, SYNC_KEY_HEADER, SYNC_LIMITS } from '@chart-viewer/core/sync'
import type { SyncedReport } from '@chart-viewer/core/sync'
import { describe, expect, test } from 'vitest'

import { edited, joinedInstall, newInstall, type ApiClient, type Transport } from '../support/apiClient'
import { newKey, newRevision, picture, PRO, strokesFile } from '../support/syncDevice'

const list = async (api: ApiClient, since = '') =>
  changesReplySchema.parse((await api.call(`GET /reports?since=${since}`)).json)

const deletion = ({ content, revision }: SyncedReport, next = newRevision()) =>
  `DELETE /reports/${content.id}?revision=${next}&ancestors=${revision}`

export const syncContract = (transport: Transport) =>
  describe('sync', () => {
    async function withReport(changes = {}) {
      const api = await joinedInstall(transport)
      const report = await api.draft(changes)
      expect((await api.store(report)).outcome).toBe('200')
      return { api, report, path: `/reports/${report.content.id}` }
    }

    test('a second install joins with the key and reads the report and its files, text intact', async () => {
      const { api, report, path } = await withReport({ title: "<b>'台風'🌀</b>", note: 'a\0b\ud83d; DROP TABLE' })
      const other = await newInstall(transport, api.key)
      expect((await other.call('GET /reports')).outcome).toBe('404 not_found')
      expect((await other.call('PUT /sync', { create: false })).outcome).toBe('200')
      expect((await list(other)).changes).toEqual([report])
      expect((await other.call(`GET ${path}`)).json).toEqual(report)
      expect((await other.call(`GET ${path}/render`)).bytes).toEqual(picture('render'))
      expect((await other.call(`GET ${path}/strokes?digest=${report.files.strokes}`)).bytes).toEqual(strokesFile(3))
    })

    test('fields that a later release added are kept, and a file of an unknown kind is refused', async () => {
      const { api, report, path } = await withReport({ tags: ['typhoon'] })
      const next = edited(report)
      next.content = { ...next.content, base: { ...next.content.base, projection: 'polar' } }
      expect((await api.store({ ...next, files: { ...next.files, audio: next.files.render } })).outcome).toBe(
        '400 bad_request',
      )
      expect((await api.store(next)).outcome).toBe('200')
      expect((await api.call(`GET ${path}`)).json.content).toMatchObject({
        tags: ['typhoon'],
        base: { projection: 'polar' },
      })
    })

    test("one key's reports are invisible to another, and out of its reach", async () => {
      const { api, report, path } = await withReport()
      const stranger = await joinedInstall(transport)
      for (const line of [`GET ${path}`, `GET ${path}/render?digest=${report.files.render}`, deletion(report)]) {
        expect((await stranger.call(line)).outcome).toBe('404 not_found')
      }
      expect((await stranger.store(edited(report))).outcome).toBe('404 not_found')
      expect((await list(stranger, (await list(api)).cursor)).changes).toEqual([])
      await stranger.call('DELETE /sync')
      expect((await list(api)).changes).toEqual([report])
    })

    test('only joining tells a real key from a guess, and guesses run out', async () => {
      const { api } = await withReport()
      const guesser = await newInstall(transport)
      const attempt = (line: string, key: string, body?: object) => guesser.call(line, body, { [SYNC_KEY_HEADER]: key })
      expect((await attempt('GET /reports', api.key)).json).toEqual((await attempt('GET /reports', newKey())).json)
      const guesses = Array.from({ length: 4 * SYNC_LIMITS.guessesPerInstall }, newKey)
      const answers = await Promise.all(guesses.map((key) => attempt('PUT /sync', key, { create: false })))
      const refused = answers.filter(({ outcome }) => outcome === '429 rate_limited')
      // Each process counts for itself.
      expect(refused.length).toBeGreaterThanOrEqual(2 * SYNC_LIMITS.guessesPerInstall)
      expect((await attempt('PUT /sync', api.key, { create: false })).outcome).toBe('429 rate_limited')
    })

    test('without a plan sync is refused and keeps its data, but the cloud copy can be deleted', async () => {
      const { api, report } = await withReport()
      const lapsed = { ...PRO, source: 'monthly', expiresAt: '2026-01-01T00:00:00Z' }
      for (const claim of [JSON.stringify(lapsed), JSON.stringify(NO_ENTITLEMENT), '', '{']) {
        const { outcome } = await api.call('GET /reports', undefined, { [ENTITLEMENT_HEADER]: claim })
        expect(outcome).toBe('403 plan_required')
      }
      const { changes, cursor } = await list(api)
      expect(changes).toEqual([report])
      expect((await api.call('DELETE /sync', undefined, { [ENTITLEMENT_HEADER]: '' })).outcome).toBe('200')
      expect((await api.call('PUT /sync', { create: false })).outcome).toBe('404 not_found')
      await api.call('PUT /sync', { create: true })
      const next = await api.draft()
      await api.store(next)
      expect(await list(api, cursor)).toMatchObject({ changes: [next], restarted: true })
    })

    test('a repeat changes nothing, and of many edits of one revision exactly one is taken', async () => {
      const { api, report } = await withReport()
      const { cursor } = await list(api)
      expect((await api.store(report)).outcome).toBe('200')
      expect(await list(api, cursor)).toEqual({ changes: [], cursor, hasMore: false, restarted: false })
      const rivals = Array.from({ length: 8 }, () => edited(report))
      const outcomes = (await Promise.all(rivals.map(api.store))).map(({ outcome }) => outcome)
      expect(outcomes.toSorted()).toEqual(['200', ...Array(7).fill('409 conflict')])
      expect((await list(api, cursor)).changes).toEqual([rivals[outcomes.indexOf('200')]])
    })

    test('replaced and deleted files go, and a deletion leaves only a marker', async () => {
      const { api, report, path } = await withReport()
      const { digest } = (await api.call(`PUT ${path}/render`, picture('new'))).json
      const next = { ...edited(report), files: { ...report.files, render: digest } }
      await api.store(next)
      expect((await api.call(`GET ${path}/render?digest=${report.files.render}`)).outcome).toBe('404 not_found')
      expect((await api.call(deletion(report))).outcome).toBe('409 conflict')
      const revision = newRevision()
      expect((await api.call(deletion(next, revision))).outcome).toBe('200')
      const marker = { id: report.content.id, deleted: true, revision, ancestors: [next.revision] }
      expect((await list(api)).changes).toEqual([marker])
      expect((await api.call(`GET ${path}/base?digest=${report.files.base}`)).outcome).toBe('404 not_found')
    })

    test('a reader following the cursor misses nothing while others write, and a long list comes in pages', async () => {
      const api = await joinedInstall(transport)
      const drafts = await Promise.all(Array.from({ length: SYNC_LIMITS.pageSize + 5 }, () => api.draft()))
      let isWriting = true
      const writers = Array.from({ length: 7 }, async (_, writer) => {
        for (const draft of drafts.filter((_draft, index) => index % 7 === writer)) await api.store(draft)
      })
      const written = Promise.all(writers).finally(() => (isWriting = false))
      const seen = []
      for (let cursor = '', isLast = false; !isLast;) {
        isLast = !isWriting
        const page = await list(api, cursor)
        seen.push(...page.changes.map(({ revision }) => revision))
        cursor = page.cursor
        isLast &&= !page.hasMore
        await new Promise((resolve) => setTimeout(resolve))
      }
      await written
      expect(seen.sort()).toEqual(drafts.map(({ revision }) => revision).sort())
      const first = await list(api)
      const second = await list(api, first.cursor)
      expect([first.changes.length, first.hasMore, second.changes.length, second.hasMore]).toEqual([
        100,
        true,
        5,
        false,
      ])
    })

    test('bad input is refused with its cause, and changes nothing', async () => {
      const { api, report, path } = await withReport()
      const refusals: [string, unknown, string][] = [
        [`PUT ${path}`, edited(report, { title: 'x'.repeat(61) }), '400 bad_request'],
        [`PUT ${path}`, Buffer.from('{"revision":'), '400 bad_request'],
        [`PUT ${path}`, { ...edited(report), padding: 'x'.repeat(SYNC_LIMITS.recordBytes) }, '413 too_large'],
        [`PUT /reports/${randomUUID()}`, edited(report), '400 bad_request'],
        [`PUT ${path}`, { ...edited(report), files: { ...report.files, base: '0'.repeat(32) } }, '404 not_found'],
        [`PUT ${path}/render`, Buffer.from('<svg onload="alert(1)"/>'), '415 not_an_image'],
        [`PUT ${path}/render`, picture('half').subarray(0, 60), '415 not_an_image'],
        [`PUT ${path}/render`, new Uint8Array(SYNC_LIMITS.fileBytes + 1), '413 too_large'],
        [`PUT ${path}/strokes`, strokesFile(POINT_LIMIT + 1), '400 bad_request'],
        [`PUT ${path}/script`, picture('x'), '404 not_found'],
        ['PUT /reports/1/render', picture('x'), '400 bad_request'],
        [`DELETE ${path}`, undefined, '400 bad_request'],
        ['GET /reports?since=2026-01-21T00:00:00Z', undefined, '400 bad_request'],
      ]
      for (const [line, body, outcome] of refusals) {
        expect([line, (await api.call(line, body)).outcome]).toEqual([line, outcome])
      }
      expect((await api.call('GET /reports', undefined, { [SYNC_KEY_HEADER]: 'short' })).outcome).toBe(
        '400 bad_request',
      )
      expect((await list(api)).changes).toEqual([report])
    })
  })
