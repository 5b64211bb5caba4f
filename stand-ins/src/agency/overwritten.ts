// Addresses that each new edition overwrites: a slot for each hour of a run, or one fixed address.
import { DAY, toDigits } from '@chart-viewer/core'

import { A4, layoutOf, plainLayout, type Layout } from '../sheets/layouts'
import { at, daily, DATA, every, idsFrom, latestEdition, sheetFile, WWW, type Section, type Timetable } from './site'

const MODEL = `${WWW}/bosai/numericmap/data/nwpmap`
const LONG_RANGE = `${DATA}/cpd/data/longfcst/fax`
const AVIATION = `${DATA}/airinfo/data/pict`
const NOAA = 'https://aviationweather.gov/data/products/fax'

const addresses = new Map<string, { id: string; timetable: Timetable; layout: Layout; note?: string }>()

function fixed(id: string, url: string, timetable: Timetable, unmeasured?: Layout): void {
  addresses.set(url, { id, timetable, layout: layoutOf(id, unmeasured) })
}

function slots(ids: string, address: string, { runs, ...timetable }: Timetable, unmeasured?: Layout): void {
  for (const id of ids.split(' ')) {
    for (const run of runs) {
      const url = address.replace('{slot}', `${id}_${toDigits(run.offset).slice(8, 10)}`)
      fixed(id, url, { ...timetable, runs: [run] }, unmeasured)
    }
  }
}

const model = (ids: string, hours = [0, 12], delay = at(3, 36)): void =>
  slots(ids, `${MODEL}/{slot}.pdf`, { ...daily(hours, delay), upload: at(0, 5) })

model('axjp140', [0, 12], at(1, 52))
model('aupa20 aupa25 aupn30 aupq35 aupq78 axfe578 fupa252 fupa302 fupa402 fupa502')
model('fxfe502 fxfe504 fxfe507 fxfe5782 fxfe5784 fxfe577 fxjp854')
model('auxn50 feas50', [12])
model('feas502 feas504 feas507 feas509 feas512 feas514 feas516 feas519 feas521 feas524 feas526', [12], at(10))

const OUTLOOK = plainLayout(2048, 2600, 2, 3)
fixed('fefe19', `${MODEL}/fefe19.png`, every(DAY, at(23, 20)), OUTLOOK)
for (const id of ['fzcx50', 'fxxn519']) fixed(id, `${MODEL}/${id}.png`, every(DAY, at(22, 20)), OUTLOOK)
for (const id of ['fcvx21', 'fcvx22', 'fcvx23', 'fcvx24']) {
  fixed(id, `${LONG_RANGE}/${id}_12.png`, every(DAY, at(22, 20)), OUTLOOK)
}
for (const id of ['fcvx11', 'fcvx12', 'fcvx13', 'fcvx14', 'fcvx15']) {
  fixed(id, `${LONG_RANGE}/${id}_12.png`, every(7 * DAY, 6 * DAY + at(22, 20)), OUTLOOK)
}

const SIGWX = plainLayout(1525, 1130)
const AERODROME = plainLayout(1200, 780)
const THREE_HOURLY = { ...daily([0, 3, 6, 9, 12, 15, 18, 21], at(2, 15)), upload: at(0, 16) }
fixed('fbjp', `${AVIATION}/fbjp/fbjp.png`, every(at(6), at(0, 20)))
slots('fbjp112', `${AVIATION}/nwp/{slot}.png`, THREE_HOURLY, SIGWX)
slots('fxjp106', `${AVIATION}/nwp/{slot}.png`, THREE_HOURLY)
for (const region of ['fbsp', 'fbsn', 'fbtk', 'fbos', 'fbkg', 'fbok']) {
  for (const id of ['03', '06', '09', '39'].map((step) => region + step)) {
    fixed(id, `${AVIATION}/low-level_sigwx/${id}.png`, { ...every(at(3), 0, at(1, 20)), upload: at(0, 12) })
  }
}
fixed('qyya82', `${AVIATION}/ajpn_cmnt/qyya82.png`, every(at(12), at(7, 10)), SIGWX)
fixed('qyya86', `${AVIATION}/ajpn_cmnt/qyya86-0.png`, every(at(12), at(7)), SIGWX)
fixed('qyya83', `${AVIATION}/ajpn_cmnt/qyya83.png`, every(at(12), at(7, 10)), SIGWX)
for (const id of idsFrom('qg')) {
  fixed(id, `${AVIATION}/sigmet/${id.toUpperCase()}.png`, every(at(3, 7)), plainLayout(1200, 800))
}
// A special issue, ADJH02, is absent, as it nearly always is.
for (const id of idsFrom('adjh01-')) {
  fixed(id, `${AVIATION}/comment/ADJH01_${id.slice(-4).toUpperCase()}.png`, daily([7, 20], 0), plainLayout(1684, 1191))
}
for (const id of idsFrom('lsigp-')) {
  fixed(
    id,
    `${AVIATION}/low-level_sigwx_p/Lsigp_Fig${id.slice(-3)}.png`,
    { ...every(at(3), 0, at(1, 37)), upload: 0 },
    plainLayout(1000, 734),
  )
}
for (const id of idsFrom('qmcd98-')) {
  for (const [index, code] of ['QMCD98', 'QMCJ98'].entries()) {
    const part = { id, timetable: every(at(6), at(5, 5)), layout: AERODROME, note: `PART ${index + 1}` }
    addresses.set(`${AVIATION}/taf/${code}_${id.slice(-4).toUpperCase()}.png`, part)
  }
}
fixed('sigwx-high-asia', `${NOAA}/F24_sigwx_hi_e.gif`, every(at(6), at(1)), SIGWX)
fixed('wind-fl340-asia', `${NOAA}/F24_wind_340_e.gif`, every(at(6), at(4, 10)), SIGWX)

fixed('commentary-short', `${DATA}/yoho/data/jishin/kaisetsu_tanki_latest.pdf`, every(at(12), at(6, 40)), A4)

export const overwritten: Section = (url, now) => {
  const chart = addresses.get(url)
  return chart && sheetFile(url, chart.id, latestEdition(chart.timetable, now), chart.layout, chart.note)
}
