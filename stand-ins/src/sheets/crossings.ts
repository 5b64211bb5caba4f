// Two graticule crossings that every sample map marks with a dot, each in a colour used nowhere else.
export const CROSSINGS = {
  '30N140E': { latitude: 30, longitude: 140, colour: '#e600e6' },
  '40N120E': { latitude: 40, longitude: 120, colour: '#00c800' },
} as const
export type Crossing = keyof typeof CROSSINGS
