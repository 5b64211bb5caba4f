export { SetLinkScreen as default } from '@/components/sets/SetLinkScreen'
