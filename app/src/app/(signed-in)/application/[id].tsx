export { ApplicationScreen as default } from '@/features/loans/ApplicationScreen';
