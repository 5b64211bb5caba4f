// The fake's sync routes: each key's reports, files and history in maps.
import { createHash, randomUUID } from 'node:crypto'

import { entitlementSchema, hasPro, MINUTE, wholePngSize } from '@chart-viewer/core'
import {
  changeSchema,
  ENTITLEMENT_HEADER,
  idOfChange,
  joinRequestSchema,
  mediaTypeOf,
  replaces,
  REPORT_PARTS,
  SYNC_KEY_HEADER,
  SYNC_LIMITS,
  syncedReportSchema,
  type Change,
  type SyncLimits,
} from '@chart-viewer/core/sync'
import { readRecoveryCode } from '@chart-viewer/core/syncKey'
import { holdsStrokes } from '@chart-viewer/core/syncStrokes'
import * as z from 'zod/mini'

import { bytesReply, jsonReply, refuse, type Call, type Reply, type Routes } from './exchange'

interface Space {
  members: string[]
  /** Every change ever made, in order. */
  history: { cursor: string; change: Change }[]
  files: Map<string, Uint8Array>
}

export interface FakeReports {
  routes: Routes
  /** Lower one to meet it cheaply. */
  syncLimits: SyncLimits
  /** Takes a backup of every cloud copy, and returns the way to restore it. */
  backUp: () => () => void
}

const DONE = jsonReply({ ok: true })

function fromJson<T>(text: string | Uint8Array, schema: z.ZodMiniType<T>): T | undefined {
  try {
    return schema.parse(JSON.parse(Buffer.from(text).toString()))
  } catch {
    return undefined
  }
}

const keyOf = ({ headers }: Call): string =>
  readRecoveryCode(headers[SYNC_KEY_HEADER] ?? '') ?? refuse('bad_request', `${SYNC_KEY_HEADER} must be a sync key.`)

const currentOf = ({ history }: Space): Map<string, Change> =>
  new Map(history.map(({ change }) => [idOfChange(change), change]))

const copyOf = (spaces: Map<string, Space>): Map<string, Space> =>
  new Map(
    [...spaces].map(([key, { members, history, files }]) => [
      key,
      { members: [...members], history: [...history], files: new Map(files) },
    ]),
  )

export function createFakeReports(now: () => number): FakeReports {
  const limits = { ...SYNC_LIMITS }
  let spaces = new Map<string, Space>()
  const guesses = new Map<string, number[]>()

  function paidKeyOf(call: Call): string {
    const claim = fromJson(call.headers[ENTITLEMENT_HEADER] ?? '', entitlementSchema)
    return claim && hasPro(claim, now()) ? keyOf(call) : refuse('plan_required', 'Sync needs the paid plan.')
  }

  function spaceOf(call: Call): Space {
    const space = spaces.get(paidKeyOf(call))
    const isMember = space?.members.includes(call.headers.authorization ?? '')
    return space && isMember ? space : refuse('not_found', 'This install has not joined that key.')
  }

  function join(call: Call): Reply {
    const [key, install] = [paidKeyOf(call), call.headers.authorization ?? '']
    const { create } = fromJson(call.body, joinRequestSchema) ?? refuse('bad_request', 'create must be a boolean.')
    const misses = guesses.get(install)?.filter((time) => time > now() - MINUTE) ?? []
    if (misses.length >= limits.guessesPerInstall) refuse('rate_limited', 'Too many unknown keys were tried.')
    if (!spaces.has(key)) {
      guesses.set(install, [...misses, now()])
      if (!create) refuse('not_found', 'No cloud copy has that key.')
      spaces.set(key, { members: [], history: [], files: new Map() })
    }
    spaces.get(key)?.members.push(install)
    return DONE
  }

  function list(call: Call): Reply {
    const space = spaceOf(call)
    const since = call.query.since || '0'
    if (!/^(0|\d+-\w+)$/.test(since)) refuse('bad_request', 'since must be a cursor from an earlier reply.')
    const start = space.history.findIndex(({ cursor }) => cursor === since) + 1
    const current = new Set(currentOf(space).values())
    const later = space.history.slice(start).filter(({ change }) => current.has(change))
    const page = later.slice(0, limits.pageSize)
    return jsonReply({
      changes: page.map(({ change }) => change),
      cursor: page.at(-1)?.cursor ?? (start > 0 ? since : '0'),
      hasMore: later.length > page.length,
      restarted: start === 0 && since !== '0',
    })
  }

  function store(space: Space, id: string, change: Change | undefined): Reply {
    if (!change || idOfChange(change) !== id) refuse('bad_request', 'That is not a change of this report.')
    const current = currentOf(space)
    const stored = current.get(id)
    if (stored?.revision === change.revision) return DONE
    if (stored && !replaces(change, stored)) refuse('conflict', 'The report has changed since that revision.')
    if ('content' in change) {
      const others = [...current.values()].filter((other) => 'content' in other && other !== stored)
      if (others.length >= limits.reportsPerKey) refuse('quota_exceeded', 'This key holds too many reports.')
      const missing = Object.entries(change.files).find(([part, digest]) => !space.files.has(`${id} ${part} ${digest}`))
      if (missing) refuse('not_found', `Upload the ${missing[0]} first.`)
    } else if (!stored) refuse('not_found', 'There is no such report.')
    const kept: Record<string, string | undefined> = 'content' in change ? change.files : {}
    for (const [part, digest] of Object.entries(stored && 'content' in stored ? stored.files : {})) {
      if (kept[part] !== digest) space.files.delete(`${id} ${part} ${digest}`)
    }
    space.history.push({ cursor: `${space.history.length + 1}-${randomUUID().slice(0, 8)}`, change })
    return DONE
  }

  const partOf = (name: string): (typeof REPORT_PARTS)[number] =>
    REPORT_PARTS.find((part) => part === name) ?? refuse('not_found', `A report has no ${name}.`)

  const routes: Routes = {
    'PUT /sync': join,
    'DELETE /sync': (call) => {
      spaces.delete(keyOf(call))
      return DONE
    },
    'GET /reports': list,
    'GET /reports/*': (call, id) =>
      jsonReply(currentOf(spaceOf(call)).get(id) ?? refuse('not_found', 'There is no such report.')),
    'PUT /reports/*': (call, id) => {
      const space = spaceOf(call)
      if (call.body.length > limits.recordBytes) refuse('too_large', 'The record is too large.')
      return store(space, id, fromJson(call.body, syncedReportSchema))
    },
    'DELETE /reports/*': (call, id) => {
      const { revision, ancestors } = call.query
      const deletion = { id, deleted: true, revision, ancestors: ancestors?.split(',') }
      return store(spaceOf(call), id, changeSchema.safeParse(deletion).data)
    },
    'PUT /reports/*/*': (call, id, name) => {
      const [{ files }, part, { body }] = [spaceOf(call), partOf(name), call]
      if (!z.validate(z.uuid(), id)) refuse('bad_request', "A report's id must be a UUID.")
      if (body.length > limits.fileBytes) refuse('too_large', 'The file is too large.')
      if (part === 'strokes' && !holdsStrokes(body)) refuse('bad_request', 'That is not a list of strokes.')
      if (part !== 'strokes' && !wholePngSize(body)) refuse('not_an_image', 'That is not a whole PNG.')
      const used = [...files.values()].reduce((sum, file) => sum + file.length, body.length)
      if (used > limits.bytesPerKey) refuse('quota_exceeded', 'This key holds too many bytes.')
      const digest = createHash('sha256').update(body).digest('hex').slice(0, 32)
      files.set(`${id} ${part} ${digest}`, body)
      return jsonReply({ digest })
    },
    'GET /reports/*/*': (call, id, name) => {
      const space = spaceOf(call)
      const current = currentOf(space).get(id)
      const digest = call.query.digest ?? (current && 'files' in current && current.files[partOf(name)])
      const file = space.files.get(`${id} ${name} ${digest}`)
      return bytesReply(file ?? refuse('not_found', 'There is no such file.'), mediaTypeOf(partOf(name)))
    },
  }

  return {
    routes,
    syncLimits: limits,
    backUp() {
      const backup = copyOf(spaces)
      return () => void (spaces = copyOf(backup))
    },
  }
}
