export { NotificationsScreen as default } from '@/features/accounts/NotificationsScreen';
