export { BuyBoxScreen as default } from '@/features/leads/buy-box/BuyBoxScreen';
