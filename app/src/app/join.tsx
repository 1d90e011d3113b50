export { JoinScreen as default } from '@/features/staff/JoinScreen';
