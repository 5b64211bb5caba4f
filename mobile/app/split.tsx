export { SplitScreen as default } from '@/components/split/SplitScreen'
