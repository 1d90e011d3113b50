export { CompareScreen as default } from '@/features/deals/compare/CompareScreen';
