export { ProfileScreen as default } from '@/features/accounts/ProfileScreen';
