export { DealRecordScreen as default } from '@/features/deals/record/DealRecordScreen';
