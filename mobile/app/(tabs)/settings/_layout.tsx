export { TabStack as default } from '@/components/shell/stacks'

export const unstable_settings = { anchor: 'index' }
