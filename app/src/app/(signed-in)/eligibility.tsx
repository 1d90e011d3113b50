export { EligibilityScreen as default } from '@/features/loans/eligibility/EligibilityScreen';
