import { ScreenFault } from '@/components/shell/Fault'

export { AppRoot as default } from '@/components/shell/AppRoot'
export { AppFault as ErrorBoundary } from '@/components/shell/Fault'

// A screen opened by a link gets the tabs behind it, so that Back leads somewhere. Each has an error boundary of its own.
export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: ScreenFault }
