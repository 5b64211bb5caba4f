export { TabBar as default } from '@/components/shell/TabBar'
