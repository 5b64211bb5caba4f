// Finds charts by code, name, reading, level, lead time or what they show. Every word must match.
import { FAMILY_NAMES } from '../catalogue'
import type { ChartDef } from '../catalogue/chart'
import { TOPIC_WORDS } from '../catalogue/topics'
import { inKana } from './readings'
import { fold, isJapanese, termsOf } from './terms'

export const QUERY_LIMIT = 100

/** Each field is its terms with a space before each, so that ` term` finds the start of a word. */
interface Entry {
  chart: ChartDef
  codes: string[]
  names: string
  keywords: string
  purpose: string
}

const SCORE = { exactCode: 1000, codeStart: 100, code: 20, name: 10, keyword: 6, purpose: 2 }

const field = (texts: string[]): string => ` ${texts.flatMap(termsOf).join(' ')} `
const compact = (text: string): string => fold(text).replace(/[^a-z\d]/g, '')

function toEntry(chart: ChartDef): Entry {
  const names = [chart.names, chart.shortNames, FAMILY_NAMES[chart.family]].flatMap(({ en, ja }) => [
    en,
    ja,
    inKana(ja),
  ])
  const otherCodes = chart.aliases.filter((alias) => /^[A-Z]+\d+$/.test(alias))
  return {
    chart,
    codes: (chart.code ? [chart.code, chart.id, ...otherCodes] : []).map(compact),
    names: field(names),
    keywords: field([
      ...chart.aliases,
      ...chart.topics.map((topic) => TOPIC_WORDS[topic]),
      ...chart.levels.map((level) => (level === 'surface' ? 'surface 地上 ちじょう' : `${level}hPa`)),
      ...chart.leadHours.map((lead) => `${lead}h forecast 予想 よそう`),
      chart.id,
    ]),
    purpose: field([chart.purpose.en, chart.purpose.ja]),
  }
}

/** The start of a word counts in full. Japanese has no spaces, so it also matches inside one, for half. */
const strength = (text: string, term: string): number =>
  text.includes(` ${term}`) ? 1 : isJapanese(term) && text.includes(term) ? 0.5 : 0

function scoreOf(entry: Entry, terms: string[], readPurpose: boolean): number {
  let total = 0
  for (const term of terms) {
    // Letters inside a code mean nothing (`as` in FEAS), but its digits do (`5782`).
    const inCode = entry.codes.some((code) => (/\d/.test(term) ? code.includes(term) : code.startsWith(term)))
    const score = Math.max(
      inCode ? SCORE.code : 0,
      SCORE.name * strength(entry.names, term),
      SCORE.keyword * strength(entry.keywords, term),
      readPurpose ? SCORE.purpose * strength(entry.purpose, term) : 0,
    )
    if (score === 0) return 0
    total += score
  }
  return total
}

export function createSearch(charts: readonly ChartDef[]): (query: string) => ChartDef[] {
  const entries = charts.map(toEntry)
  const vocabulary = [...new Set(entries.flatMap(({ names, keywords }) => (names + keywords).split(' ')))].join(' ')

  /** Splits a compound that no chart carries whole, such as 羽田空港 or 渦度の予想, into the longest known words. */
  function splitCompound(term: string): string[] {
    if (!isJapanese(term) || vocabulary.includes(term)) return [term]
    for (let end = term.length - 1; end >= 2; end--) {
      if (!vocabulary.includes(term.slice(0, end))) continue
      const head = term.slice(0, end).replace(/(?<=..)の$/, '')
      const rest = term.slice(end).replace(/^の/, '')
      return rest ? [head, ...splitCompound(rest)] : [head]
    }
    return [term]
  }

  function rank(typedCode: string, terms: string[], readPurpose: boolean): ChartDef[] {
    const codeScore = ({ codes }: Entry): number =>
      codes.includes(typedCode)
        ? SCORE.exactCode
        : typedCode && codes.some((code) => code.startsWith(typedCode))
          ? SCORE.codeStart
          : 0
    return (
      entries
        .map((entry) => ({ chart: entry.chart, score: codeScore(entry) + scoreOf(entry, terms, readPurpose) }))
        .filter(({ score }) => score > 0)
        // On a tie a long series goes last, so that it does not bury the single charts.
        .sort((a, b) => b.score - a.score || Number(!!a.chart.member) - Number(!!b.chart.member))
        .map(({ chart }) => chart)
    )
  }

  return (query) => {
    if (query.length > QUERY_LIMIT) return []
    // A keyboard in mid-composition leaves a consonant after the kana: うずd.
    const typed = termsOf(fold(query).replace(/(?<=[ぁ-ゖ])[bcdfghjkmnprstwyz]{1,2}$/, ''))
    if (typed.length === 0) return query.trim() === '' ? [...charts] : []
    const typedCode = typed.some(isJapanese) ? '' : compact(query)
    const found = rank(typedCode, typed.flatMap(splitCompound), false)
    // The purposes are prose, so they are read only when nothing else matches.
    return found.length > 0 ? found : rank(typedCode, typed, true)
  }
}
