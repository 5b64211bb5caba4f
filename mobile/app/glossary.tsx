export { GlossaryScreen as default } from '@/components/guide/GlossaryScreen'
