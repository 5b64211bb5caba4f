export { ChartScreen as default } from '@/components/viewer/ChartScreen'
