export { LicencesScreen as default } from '@/components/settings/LicencesScreen'
