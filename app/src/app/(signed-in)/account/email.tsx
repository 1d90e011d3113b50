export { EmailScreen as default } from '@/features/accounts/EmailScreen';
