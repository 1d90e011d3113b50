export { AnalyzeScreen as default } from '@/features/deals/home/AnalyzeScreen';
