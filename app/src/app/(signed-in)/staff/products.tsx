export { ProductsScreen as default } from '@/features/loans/staff/ProductsScreen';
