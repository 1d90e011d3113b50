export { ThreadScreen as default } from '@/features/community/ThreadScreen';
