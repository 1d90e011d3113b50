export { LeadRunsScreen as default } from '@/features/leads/LeadRunsScreen';
