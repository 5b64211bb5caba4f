// Lists the licences of the packages that ship in the app, from the installed tree. It runs after every install.
import { existsSync, readdirSync, readFileSync, realpathSync, writeFileSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { fileURLToPath } from 'node:url'

interface Manifest {
  name: string
  license?: string
  author?: string | { name: string }
  private?: boolean
  dependencies?: Record<string, string>
}

const APP = fileURLToPath(new URL('../mobile', import.meta.url))
// Expo and React Native depend on their build tools, none of which reaches a device.
const BUILD_TOOL =
  /babel(?!\/runtime)|metro(?!-runtime)|jest|testing-library|^@types\/|^(glob|yargs|commander|chalk|debug|hermes-compiler)$|devtools|^@expo\/(cli|config|env|fingerprint|image-utils|plist|prebuild|local-build)|autolinking|^@react-native\/(codegen|community-cli|gradle)/
const COPYRIGHT = /^\s*(copyright\s*(\(c\)|©|\d{4})|\(c\)).*$/gim

const manifestOf = (folder: string): Manifest => JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'))

function locate(name: string, from: string): string {
  const folder = join(from, 'node_modules', name)
  if (existsSync(folder)) return realpathSync(folder)
  if (dirname(from) === from) throw new Error(`${name} is not installed.`)
  return locate(name, dirname(from))
}

const folders = new Set([APP])
for (const folder of folders) {
  for (const name of Object.keys(manifestOf(folder).dependencies ?? {}))
    if (!BUILD_TOOL.test(name)) folders.add(locate(name, folder))
}

const LICENCE_SECTION = /^(?:#+ *)?licen[cs]e\n[^]*?permission is hereby granted[^]*?in the\s+software\./im

/** Its licence files, or failing those the licence at the foot of its README. */
function noticeOf(folder: string): string {
  const read = (name: RegExp): string =>
    readdirSync(folder)
      .filter((file) => name.test(file))
      .map((file) => readFileSync(join(folder, file), 'utf8').replaceAll('\r', ''))
      .join('\n\n')
  return read(/^licen[cs]e/i) || (LICENCE_SECTION.exec(read(/^readme/i))?.[0].replace(/^.*\n-*/, '') ?? '')
}

// Most packages share their wording, so each text is kept once and the copyright lines apart.
const texts: string[] = []
const packages = new Map<string, { name: string; licence: string; copyright: string; text: number }>()
for (const folder of folders) {
  const { name, license = '', author, private: isOurs } = manifestOf(folder)
  if (isOurs) continue
  const whole = noticeOf(folder)
  const paragraphs = whole.replace(COPYRIGHT, '').split(/\n\s*\n/)
  const text = paragraphs
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n')
  if (text && !texts.includes(text)) texts.push(text)
  const holder = (typeof author === 'string' ? author : author?.name)?.replace(/\s*[<(].*/, '')
  const lines = whole.match(COPYRIGHT) ?? (holder && !text ? [`Copyright © ${holder}`] : [])
  const copyright = lines.map((line) => line.trim()).join('\n')
  packages.set(name, { name, licence: license, copyright, text: texts.indexOf(text) })
}

// A package that only names its licence gets the wording that most others under that licence ship.
const worded = [...packages.values()].filter(({ text }) => text >= 0)
const usersOf = (wording: number): number => worded.filter(({ text }) => text === wording).length
for (const entry of packages.values()) {
  if (entry.text >= 0) continue
  const alike = worded.filter(({ licence }) => licence === entry.licence)
  entry.text = alike.sort((a, b) => usersOf(b.text) - usersOf(a.text))[0]?.text ?? -1
}

const sorted = [...packages.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'))
writeFileSync(join(APP, 'constants', 'licences.generated.json'), JSON.stringify({ packages: sorted, texts }))
