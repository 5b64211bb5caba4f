// Lists the licences of the packages that ship in the app, from the installed tree. It runs after every install.
import { existsSync, readdirSync, readFileSync, realpathSync, writeFileSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { fileURLToPath } from 'node:url'

interface Manifest {
  name: string
  license?: string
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

// Most packages share their wording, so each text is kept once and the copyright lines apart.
const texts: string[] = []
const packages = new Map<string, { name: string; licence: string; copyright: string; text: number }>()
for (const folder of folders) {
  const { name, license = '', private: isOurs } = manifestOf(folder)
  if (isOurs) continue
  const whole = readdirSync(folder)
    .filter((file) => /^licen[cs]e/i.test(file))
    .map((file) => readFileSync(join(folder, file), 'utf8').replaceAll('\r', ''))
    .join('\n\n')
  const paragraphs = whole.replace(COPYRIGHT, '').split(/\n\s*\n/)
  const text = paragraphs
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n')
  if (!texts.includes(text)) texts.push(text)
  const copyright = (whole.match(COPYRIGHT) ?? []).map((line) => line.trim()).join('\n')
  packages.set(name, { name, licence: license, copyright, text: texts.indexOf(text) })
}

const sorted = [...packages.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'))
writeFileSync(join(APP, 'constants', 'licences.generated.json'), JSON.stringify({ packages: sorted, texts }))
