export { AssumptionsScreen as default } from '@/features/deals/assumptions/AssumptionsScreen';
