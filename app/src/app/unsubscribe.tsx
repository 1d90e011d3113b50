export { UnsubscribeScreen as default } from '@/features/leads/UnsubscribeScreen';
