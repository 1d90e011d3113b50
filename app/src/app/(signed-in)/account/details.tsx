export { ContactDetailsScreen as default } from '@/features/accounts/ContactDetailsScreen';
