export { ModerationScreen as default } from '@/features/community/ModerationScreen';
