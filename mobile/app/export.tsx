export { ExportScreen as default } from '@/components/export/ExportScreen'
