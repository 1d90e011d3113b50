export { LenderScreen as default } from '@/features/loans/staff/LenderScreen';
