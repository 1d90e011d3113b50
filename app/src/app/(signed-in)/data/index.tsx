export { DataScreen as default } from '@/features/imports/DataScreen';
