// The agency's colours for rain, which the server prints under a map and the guide explains.
export interface ScaleStep {
  colour: string
  label: string
}

export const RAIN_COLOURS = ['#F2F2FF', '#A0D2FF', '#218CFF', '#0041FF', '#FFF500', '#FF9900', '#FF2800', '#B40068']

const fromMillimetres = (steps: number[]): ScaleStep[] =>
  RAIN_COLOURS.map((colour, index) => ({ colour, label: `${steps[index]}–${steps[index + 1] ?? ''}` }))

export const HOURLY_RAIN_SCALE = fromMillimetres([0, 1, 5, 10, 20, 30, 50, 80])
export const DAILY_RAIN_SCALE = fromMillimetres([0, 50, 80, 100, 150, 200, 250, 300])
