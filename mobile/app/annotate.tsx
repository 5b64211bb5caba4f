export { AnnotateScreen as default } from '@/components/ink/AnnotateScreen'
