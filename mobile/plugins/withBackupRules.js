// What a phone's backup holds: the user's pins and reports, and not the charts that can be fetched again.
const { mkdirSync, writeFileSync } = require('node:fs')
const { dirname, join } = require('node:path')

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins')

const { withLaunchCode } = require('./appDelegate')

// Both are in the documents folder, which the system never purges.
const CACHE_FOLDERS = ['charts', 'tiles']
const REPORT_FOLDERS = ['reports', 'drafts']

const withIosRecords = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.RCTAsyncStorageExcludeFromBackup = false
    return mod
  })

// expo-file-system cannot set this mark. On a folder it covers whatever is put there later.
const EXCLUDE_CACHE = `    for name in [${CACHE_FOLDERS.map((name) => `"${name}"`).join(', ')}] {
      let documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      var folder = documents.appendingPathComponent(name, isDirectory: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      try? folder.setResourceValues(values)
    }

`

const withoutIosCache = (config) => withLaunchCode(config, EXCLUDE_CACHE)

// Android keeps only what is included, so the cache and the keystore's secrets stay out. Past 25 MB its cloud backup
// keeps nothing at all, which a dozen reports' pictures would reach: they go only from phone to phone.
const RECORDS = '<include domain="database" path="."/>'
const reportFiles = (flags = '') =>
  REPORT_FOLDERS.map((name) => `<include domain="file" path="${name}"${flags}/>`).join('')
const ANDROID_RULES = {
  'xml/backup_rules.xml': `<full-backup-content>${RECORDS}</full-backup-content>`,
  'xml-v28/backup_rules.xml': `<full-backup-content>${RECORDS}${reportFiles(' requireFlags="deviceToDeviceTransfer"')}</full-backup-content>`,
  'xml/data_extraction_rules.xml': `<data-extraction-rules><cloud-backup>${RECORDS}</cloud-backup><device-transfer>${RECORDS}${reportFiles()}</device-transfer></data-extraction-rules>`,
}

const withAndroidRuleFiles = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      for (const [name, rules] of Object.entries(ANDROID_RULES)) {
        const file = join(mod.modRequest.platformProjectRoot, 'app/src/main/res', name)
        mkdirSync(dirname(file), { recursive: true })
        writeFileSync(file, `<?xml version="1.0" encoding="utf-8"?>\n${rules}\n`)
      }
      return mod
    },
  ])

const withAndroidRules = (config) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    })
    return mod
  })

module.exports = (config) =>
  withPlugins(config, [withIosRecords, withoutIosCache, withAndroidRuleFiles, withAndroidRules])
