// Decides which issues of a chart to offer, from what its source lists and which pictures are in hand.
import { timeFields, usualTimes, type ChartDef, type Issue } from '@chart-viewer/core'

import { newestFirst, type Listed } from '../sources/source'
import { issuesKept } from './shelf'

/** A listed issue as it is known while its small index picture stands in for the large one. */
export const asFallback = (issue: Issue): Issue => ({ ...issue, revision: `${issue.revision}-small` })
export const asListed = (issue: Issue): Issue => ({ ...issue, revision: issue.revision.replace(/-small$/, '') })

const byTimeDescending = (a: Issue, b: Issue): number => b.issueTimeUtc.localeCompare(a.issueTimeUtc)

export class Ledger {
  private listed: Listed[] = []
  /** Newest first. */
  private held: Issue[] = []
  private readonly descriptions = new WeakMap<Issue, Issue>()

  constructor(private readonly chart: ChartDef) {}

  setListed(listed: Listed[]): void {
    this.listed = newestFirst(listed).slice(0, this.chart.supportsPast ? issuesKept(this.chart) : 1)
  }

  /** The address behind a listed issue turned out to hold another. */
  relabel(entry: Listed, issue: Issue): void {
    this.setListed(this.listed.map((listed) => (listed === entry ? { ...entry, issue } : listed)))
  }

  hold(issue: Issue): void {
    const others = this.held.filter(({ issueTimeUtc }) => issueTimeUtc !== issue.issueTimeUtc)
    this.held = [issue, ...others].sort(byTimeDescending).slice(0, issuesKept(this.chart))
  }

  get newestListed(): Listed | undefined {
    return this.listed[0]
  }

  listedAt(time: string): Listed | undefined {
    return this.listed.find(({ issue }) => issue.issueTimeUtc === time)
  }

  heldAt(time: string): Issue | undefined {
    return this.held.find(({ issueTimeUtc }) => issueTimeUtc === time)
  }

  /** Whether the picture in hand is this very issue, its small fallback, or neither. */
  holding({ issue }: Listed): 'whole' | 'fallback' | 'nothing' {
    const revision = this.heldAt(issue.issueTimeUtc)?.revision
    return revision === issue.revision ? 'whole' : revision === asFallback(issue).revision ? 'fallback' : 'nothing'
  }

  /** Newest first. An issue that cannot be had, or has dropped off the list, never displaces the last good one. */
  offered(now: number, isFailing: (entry: Listed) => boolean): Issue[] {
    const held = this.held.filter(({ issueTimeUtc }) => Date.parse(issueTimeUtc) <= now)
    const [lastGood] = held
    const listed = this.listed.flatMap((entry) => {
      const inHand = this.heldAt(entry.issue.issueTimeUtc)
      if (inHand && (this.holding(entry) !== 'nothing' || isFailing(entry))) return [inHand]
      return lastGood && entry.issue.issueTimeUtc > lastGood.issueTimeUtc && isFailing(entry) ? [] : [entry.issue]
    })
    const newer = held.filter(({ issueTimeUtc }) => issueTimeUtc > (listed[0]?.issueTimeUtc ?? ''))
    return [...newer, ...listed].slice(0, this.chart.supportsPast ? undefined : 1).map((issue) => this.described(issue))
  }

  described(issue: Issue): Issue {
    const described = this.descriptions.get(issue) ?? {
      ...issue,
      ...timeFields(usualTimes(this.chart, issue.issueTimeUtc)),
    }
    this.descriptions.set(issue, described)
    return described
  }
}
