export { AppRoot as default } from '@/components/shell/AppRoot'

// A screen opened by a link gets the tabs behind it, so that Back leads somewhere.
export const unstable_settings = { anchor: '(tabs)' }
