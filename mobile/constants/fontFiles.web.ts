// Their Latin letters only, which are a sixth of the bytes.
/* eslint-disable @typescript-eslint/no-require-imports -- an asset has no types to import */
export const GeistMono_600SemiBold: string = require('@fontsource/geist-mono/files/geist-mono-latin-600-normal.woff2')
export const Inter_400Regular: string = require('@fontsource/inter/files/inter-latin-400-normal.woff2')
export const Inter_600SemiBold: string = require('@fontsource/inter/files/inter-latin-600-normal.woff2')
