// A starter's page: its questions, what it cannot give, and what it will pin.
import { DAY, formatInZone, HOUR, lastValidTime, surfaceChartsFor } from '@chart-viewer/core'
import { flightCharts, type Location } from '@chart-viewer/core/places'
import type { SharedSet } from '@chart-viewer/core/setLink'
import { useState, type ReactNode } from 'react'

import { LocationSearch } from '@/components/pins/LocationSearch'
import { Card } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { Row } from '@/components/ui/Row'
import { Text } from '@/components/ui/Text'
import { useByServerTime } from '@/lib/charts/serverState'
import { useZone } from '@/lib/charts/zone'
import { useWords } from '@/lib/i18n/language'
import { fixedStarter, flightStarter, VOYAGE_DAYS, voyageStarter, type Starter } from '@/lib/pins/starterSets'

import { Question } from './Question'
import { useOfferPage, type Page } from './useOfferPage'

const TEST_IDS = { all: 'starter-pin-all', withPro: 'starter-pin-all', free: 'starter-pin-free' }

const Limits = ({ lines }: { lines: (string | false)[] }): ReactNode =>
  lines.some(Boolean) && (
    <Text size="small" tone="warning" testID="starter-limits">
      {lines.filter(Boolean).join('\n')}
    </Text>
  )

function VoyageLimits({ days }: { days: number }): ReactNode {
  const { t, language } = useWords()
  const zone = useZone()
  const now = useByServerTime((time) => time - (time % HOUR))
  const last = surfaceChartsFor(days).at(-1)
  const end = last && lastValidTime(last, now)
  if (!end) return null
  const lastChart = t('sets.voyage.ends', { chart: last.code, time: formatInZone(end, zone, language) })
  return <Limits lines={[lastChart, end < now + days * DAY && t('sets.voyage.short'), t('sets.voyage.waves')]} />
}

function FlightLimits({ from, to }: { from: Location; to: Location }): ReactNode {
  const { t, language } = useWords()
  const { withoutForecast, sections } = flightCharts(from, to)
  const lacking = withoutForecast.map(({ names }) => t('sets.flight.noForecast', { airport: names[language] }))
  return <Limits lines={[...lacking, from !== to && sections.length === 0 && t('sets.flight.noSection')]} />
}

interface AirportProps {
  end: 'from' | 'to'
  airport: Location | undefined
  onChange: (airport: Location | undefined) => void
}

function AirportChoice({ end, airport, onChange }: AirportProps): ReactNode {
  const { t, language } = useWords()
  const label = t(`sets.flight.${end}`)
  if (!airport) return <LocationSearch label={label} kind="airport" testID={`flight-${end}`} onChoose={onChange} />
  return (
    <Card flush>
      <Row
        icon="airplane"
        title={airport.names[language]}
        subtitle={label}
        trailing={<Icon name="pencil" size={16} />}
        testID={`flight-${end}-change`}
        onPress={() => onChange(undefined)}
      />
    </Card>
  )
}

export function useStarterPage(starter: Starter | undefined, onPress: () => void): Page | undefined {
  const words = useWords()
  const { t } = words
  const [days, setDays] = useState(2)
  const [from, setFrom] = useState<Location>()
  const [to, setTo] = useState<Location>()
  function offersOf(): SharedSet[] {
    if (starter === 'sea') return [voyageStarter(days, words)]
    if (starter === 'air') return from && to ? [flightStarter(from, to)] : []
    return starter ? [fixedStarter(starter, words)] : []
  }
  const offers = offersOf()
  const offer = useOfferPage(offers, { testIDs: TEST_IDS, onPress })
  if (!starter) return
  const children = (
    <>
      {starter === 'sea' && (
        <>
          <Question
            label={t('sets.voyage.days')}
            answers={VOYAGE_DAYS.map((each) => ({ id: `${each}`, label: `${each}` }))}
            chosenId={`${days}`}
            testID="voyage-days"
            onChoose={(id) => setDays(Number(id))}
          />
          <VoyageLimits days={days} />
        </>
      )}
      {starter === 'air' && (
        <>
          <AirportChoice end="from" airport={from} onChange={setFrom} />
          <AirportChoice end="to" airport={to} onChange={setTo} />
          {from && to && <FlightLimits from={from} to={to} />}
        </>
      )}
      {offer.children}
    </>
  )
  return { title: t(`pins.starter.${starter}`), children, footer: offers.length > 0 && offer.footer }
}
