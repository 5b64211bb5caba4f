export { PaywallScreen as default } from '@/components/plan/PaywallScreen'
