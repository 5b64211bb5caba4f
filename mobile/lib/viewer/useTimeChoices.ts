export { useTimeChoices, type TimeChoices } from '@/lib/charts/issues'
