// A picture's own time, and every reason not to take it for the latest.
import { timeOfPanel, type ChartDef, type Panel } from '@chart-viewer/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon, type IconName } from '@/components/ui/Icon'
import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import { space, typeScale, type Tone } from '@/constants/theme'
import type { ChartImage } from '@/lib/charts/cacheIndex'
import type { PictureStatus } from '@/lib/charts/pictureState'
import type { ChartImageState } from '@/lib/charts/useChartImage'
import { ageWords, cachedWords, issueWords, useDatedWords, validWords } from '@/lib/charts/wording'
import { useWords } from '@/lib/i18n/language'
import { openPage } from '@/lib/platform/host'
import { periodWords } from '@/lib/viewer/wording'

import { mayBeOnOfficialPage } from './ChartFailure'

interface Props {
  chart: ChartDef
  state: ChartImageState
  /** Tells it from another chart on the same screen. */
  name?: string
  /** The one panel in view, whose valid time is then the only one given. */
  panel?: Panel
  /** How it falls short of its set's time or place. */
  remark?: string
  /** For a screen short of room, which gives every chart's times first and each `ChartTrouble` after them. */
  isBrief?: boolean
  testID?: string
}

export function ChartCaption(props: Props): ReactNode {
  const { state, name, testID } = props
  const shown = state.image ?? state.preview
  return (
    <View testID={testID} style={styles.caption}>
      {shown ? <Times {...props} shown={shown} /> : <Name name={name} />}
    </View>
  )
}

const Name = ({ name }: Pick<Props, 'name'>): ReactNode =>
  name && (
    <Text size="caption" tone="quiet" style={styles.time}>
      {name}
    </Text>
  )

function Times({ chart, shown, state, name, panel, remark, isBrief }: Props & { shown: ChartImage }): ReactNode {
  const words = useDatedWords()
  const period = panel?.periodHours && timeOfPanel(chart, shown.issue, panel)
  const valid = period
    ? periodWords(period, words)
    : validWords(chart, shown.issue, words, panel?.leadHours ?? undefined)
  const issued = issueWords(chart, shown.issue, words)
  const isDemoBelow = isBrief || valid !== null
  const demo = shown.demo && <Mark icon="flask" tone="accent" label={words.t('charts.demo')} />
  return (
    <>
      <View style={styles.line}>
        <Name name={name} />
        <Text testID={valid ? 'chart-valid' : 'chart-time'} size="small" face="strong" style={styles.time}>
          {valid ?? issued}
        </Text>
        {!isDemoBelow && demo}
      </View>
      <View style={[styles.line, !isCached(state) && styles.second]}>
        {valid && (
          <Text testID="chart-time" size="micro" tone="quiet" style={styles.time}>
            {issued}
          </Text>
        )}
        {state.age && <Mark icon="time" tone="danger" label={ageWords(state.age, words)} testID="chart-age" />}
        <Status state={state} />
        {remark && <Mark icon="alert-circle" tone="warning" label={remark} testID="chart-remark" />}
        {isDemoBelow && demo}
      </View>
      {!isBrief && <Trouble chart={chart} state={state} />}
    </>
  )
}

const isCached = ({ image, isUnconfirmed }: ChartImageState): boolean => image !== undefined && isUnconfirmed

type TroubleProps = Pick<Props, 'chart' | 'state'>

/** What a brief caption leaves out. */
export const ChartTrouble = (props: TroubleProps): ReactNode => (
  <View style={styles.indented}>
    <Trouble {...props} />
  </View>
)

function Trouble({ chart, state }: TroubleProps): ReactNode {
  const words = useWords()
  return (
    <>
      {state.image && isCached(state) && <Unconfirmed chart={chart} state={state} shown={state.image} />}
      {state.notice && (
        <View style={styles.trouble}>
          <Text testID="chart-notice" size="caption" tone="warning" style={styles.reason}>
            {words.t(`charts.notice.${state.notice}`)}
          </Text>
          <OfficialPage chart={chart} />
        </View>
      )}
    </>
  )
}

interface Look {
  icon: IconName
  tone: Tone
}

// The rest need no mark here: a badge, a notice or the picture itself says them.
const LOOKS: Partial<Record<PictureStatus, Look>> = {
  checking: { icon: 'sync', tone: 'quiet' },
  updating: { icon: 'sync', tone: 'warning' },
  due: { icon: 'time', tone: 'warning' },
  late: { icon: 'warning', tone: 'danger' },
}

function Status({ state: { hasNewer, status } }: Pick<Props, 'state'>): ReactNode {
  const { t } = useWords()
  if (hasNewer) return <Mark icon="time" tone="warning" label={t('charts.notLatest')} testID="not-latest" />
  const look = LOOKS[status]
  return look && <Mark {...look} label={t(`charts.state.${status}`)} testID="chart-status" />
}

/** No higher than the line that it stands on, so that the chart holds still as it comes and goes. */
const Mark = ({ icon, tone, label, testID }: Look & { label: string; testID?: string }): ReactNode => (
  <View testID={testID} style={styles.mark}>
    <Icon name={icon} size={12} tone={tone} />
    <Text size="micro" tone={tone} style={styles.time}>
      {label}
    </Text>
  </View>
)

function Unconfirmed({ chart, shown, state: { failure, retry } }: Props & { shown: ChartImage }): ReactNode {
  const words = useDatedWords()
  const { t } = words
  return (
    <View style={styles.trouble}>
      <View style={styles.reason}>
        <Mark label={cachedWords(shown.issue, words)} icon="cloud-offline" tone="warning" testID="chart-cached" />
        {failure && (
          <Text size="caption" tone="quiet">
            {t(`charts.failure.${failure}`)}
          </Text>
        )}
      </View>
      {failure && mayBeOnOfficialPage(failure) && <OfficialPage chart={chart} />}
      {failure && <IconButton icon="refresh" label={t('common.retry')} onPress={retry} testID="chart-retry" />}
    </View>
  )
}

function OfficialPage({ chart }: Pick<Props, 'chart'>): ReactNode {
  const { t, language } = useWords()
  return (
    <IconButton
      icon="open-outline"
      label={t('charts.officialPage')}
      repeats={false}
      onPress={() => openPage(chart.pages[language])}
    />
  )
}

const styles = StyleSheet.create({
  caption: { paddingLeft: space.md, paddingVertical: 2 },
  indented: { paddingLeft: space.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, rowGap: 2 },
  second: { minHeight: typeScale.micro.lineHeight },
  time: { flexShrink: 1 },
  mark: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  trouble: { flexDirection: 'row', alignItems: 'center' },
  reason: { flex: 1, gap: 2 },
})
