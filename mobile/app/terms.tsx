export { TermsScreen as default } from '@/components/settings/LegalScreens'
