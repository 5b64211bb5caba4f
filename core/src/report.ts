// A report's content and limits, declared once for the form, the device's storage and the server.
import * as z from 'zod/mini'

import { isoTime, issueSchema } from './api'

export const TITLE_LIMIT = 60
export const NOTE_LIMIT = 2000
export const POINT_LIMIT = 200_000

export const INK_COLORS = ['red', 'blue', 'black', 'green'] as const
export const INK_WIDTHS = [1, 2, 4] as const

/** Counts code points, so that an emoji or a rare kanji is one character. */
export const characterCount = (text: string): number => [...text].length

const textOf = (least: number, most: number): z.ZodMiniString<string> =>
  z.string().check(
    z.refine((text) => characterCount(text.trim()) >= least && characterCount(text) <= most, {
      error: `must be ${least} to ${most} characters`,
    }),
  )
export const titleSchema = textOf(1, TITLE_LIMIT)
export const noteSchema = textOf(0, NOTE_LIMIT)

/** Keeps the fields that a later release has added, so that this one passes them on. Its type has only the known ones. */
const keepingUnknown = <Shape extends z.core.$ZodLooseShape>(shape: Shape): z.ZodMiniObject<Shape> =>
  z.looseObject(shape) as z.ZodMiniObject<Shape>

const fraction = z.number().check(z.gte(0), z.lte(1))
const strokeSchema = keepingUnknown({
  color: z.enum(INK_COLORS),
  width: z.number().check(z.positive(), z.lte(100)),
  tool: z.enum(['pen', 'eraser']),
  /** Fractions of the base picture's width and height. */
  points: z.array(z.tuple([fraction, fraction])).check(z.minLength(1)),
})
export type Stroke = z.output<typeof strokeSchema>

export const pointCount = (strokes: readonly Stroke[]): number =>
  strokes.reduce((sum, { points }) => sum + points.length, 0)

export const strokesSchema = z.array(strokeSchema).check(
  z.refine((strokes) => pointCount(strokes) <= POINT_LIMIT, {
    error: `must hold at most ${POINT_LIMIT} points`,
  }),
)

const pixels = z.int().check(z.positive())
const picture = { issue: keepingUnknown(issueSchema.shape), width: pixels, height: pixels }
const placementSchema = keepingUnknown({
  crop: z.object({ left: z.number(), top: z.number(), right: z.number(), bottom: z.number() }),
  scale: z.number(),
  radians: z.number(),
  shift: z.object({ x: z.number(), y: z.number() }),
})
const chartId = z.string().check(z.regex(/^[a-z0-9-]{1,40}$/))

/** Everything about a report but its strokes and pictures, which are files. */
export const reportContentSchema = keepingUnknown({
  id: z.uuid(),
  title: titleSchema,
  note: noteSchema,
  chartDefId: chartId,
  issueTimeUtc: isoTime,
  overlayChartDefId: z.nullable(chartId),
  overlayOpacity: z.int().check(z.gte(0), z.lte(100)),
  overlaySwapped: z.boolean(),
  base: keepingUnknown(picture),
  /** The placement is kept, so that a refined map frame never moves a layer under existing ink. */
  layer: z.nullable(keepingUnknown({ ...picture, placement: placementSchema })),
  demo: z.boolean(),
  createdAt: isoTime,
  updatedAt: isoTime,
})
export type ReportContent = z.output<typeof reportContentSchema>
