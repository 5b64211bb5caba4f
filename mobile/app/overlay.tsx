export { OverlayScreen as default } from '@/components/overlay/OverlayScreen'
