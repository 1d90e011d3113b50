export { MailScreen as default } from '@/features/staff/MailScreen';
