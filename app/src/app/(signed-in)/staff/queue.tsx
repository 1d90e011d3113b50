export { QueueScreen as default } from '@/features/loans/staff/QueueScreen';
