// The model-labelled questions: each line is a question, a tab, and its right charts as ids or `~` and a pattern of the Japanese name.
import { readFileSync } from 'node:fs'

const fits = (label, { id, names }) =>
  label.startsWith('~')
    ? new RegExp(label.slice(1)).test(names.ja)
    : new RegExp(`^${label.replaceAll('?', '.').replaceAll('*', '.*')}$`).test(id)

/** The questions of a set that have no right chart in the first three rows. */
export function missesOf(set, search) {
  const lines = readFileSync(new URL(`${set}.tsv`, import.meta.url), 'utf8')
    .trim()
    .split('\n')
  return lines.flatMap((line) => {
    const [question, labels] = line.split('\t')
    const first = search(question).matches.slice(0, 3)
    const isRight = first.some(({ chart }) => labels.split(' ').some((label) => fits(label, chart)))
    return isRight ? [] : `${question}: ${first.map(({ chart }) => chart.id).join(' ')}`
  })
}
