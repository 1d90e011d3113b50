export { HealthScreen as default } from '@/features/operations/HealthScreen';
