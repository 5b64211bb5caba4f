// The model-labelled questions. A line is a question, a tab, and what a right answer has:
//   an id, or `~` and a pattern of the Japanese name   one of these charts is in the first three rows
//   !id   this chart is not in the first three rows     +id   this one is in the first five
//   @time   the first row opens on a panel that is valid then, or on that day in Japan
//   absent   it says that the app lacks this            hazard   it says so, and shows no chart
import { readFileSync } from 'node:fs'

import { HOUR, toIso } from '../../src'
import { scheduledRun } from '../../src/runs'

/** A Wednesday, 18:00 in Japan. */
export const NOW = Date.parse('2026-01-21T09:00Z')

const fits = (label, { id, names }) =>
  label.startsWith('~')
    ? new RegExp(label.slice(1)).test(names.ja)
    : new RegExp(`^${label.replaceAll('?', '.').replaceAll('*', '.*')}$`).test(id)

function opensAt(time, { chart, panel }) {
  const leads = panel === undefined ? chart.panels.map(({ leadHours }) => leadHours) : [chart.panels[panel].leadHours]
  const run = scheduledRun(chart, NOW)
  if (run === null || leads.length === 0) return false
  const isRight = (valid) =>
    time.includes('T') ? valid === Date.parse(time) : toIso(valid + 9 * HOUR).startsWith(time)
  return leads.every((lead) => isRight(run + lead * HOUR))
}

function isRight(labels, { matches, absent }) {
  const among = (count, label) => matches.slice(0, count).some(({ chart }) => fits(label, chart))
  const rules = {
    '!': (label) => !among(3, label.slice(1)),
    '+': (label) => among(5, label.slice(1)),
    '@': (label) => matches.length > 0 && opensAt(label.slice(1), matches[0]),
    absent: () => absent.length > 0,
    hazard: () => absent.some(({ isHazard }) => isHazard) && matches.length === 0,
  }
  const ruleFor = (label) => rules[label] ?? rules[label[0]]
  const charts = labels.filter((label) => !ruleFor(label))
  return (
    labels.every((label) => ruleFor(label)?.(label) ?? true) &&
    (charts.length === 0 || charts.some((label) => among(3, label)))
  )
}

export const questionsOf = (set) =>
  readFileSync(new URL(`${set}.tsv`, import.meta.url), 'utf8')
    .trim()
    .split('\n')
    .map((line) => line.split('\t'))

export const missesOf = (set, search) =>
  questionsOf(set).flatMap(([question, labels]) => {
    const answer = search(question, NOW)
    const first = answer.matches.slice(0, 3).map(({ chart }) => chart.id)
    return isRight(labels.split(' '), answer) ? [] : `${question}: ${first.join(' ')}`
  })
