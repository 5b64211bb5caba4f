// The only hosts that the server fetches from, and how a mirror stands in for them.
export const WWW = 'https://www.jma.go.jp'
export const DATA = 'https://www.data.jma.go.jp'
export const BOSAI = `${WWW}/bosai`
export const AVIATION = `${DATA}/airinfo/data/pict`
export const NOAA = 'https://aviationweather.gov'

export const isListed = (address: string): boolean =>
  [WWW, DATA, NOAA].some((origin) => address.startsWith(`${origin}/`))

export const throughMirror = (address: string, mirror: string | undefined): string =>
  mirror ? `${mirror}/${address.slice('https://'.length)}` : address

/** Where a redirect leads, as a source's own address. A mirror may name either that or its copy of it. */
export function redirectTarget(address: string, location: string, mirror: string | undefined): string {
  const onMirror = URL.parse(location, throughMirror(address, mirror))?.href ?? ''
  const copied = mirror && onMirror.startsWith(`${mirror}/`) ? `https:/${onMirror.slice(mirror.length)}` : ''
  return isListed(copied) ? copied : (URL.parse(location, address)?.href ?? '')
}
