export { redirectSystemPath } from '@/lib/shell/systemLinks'
