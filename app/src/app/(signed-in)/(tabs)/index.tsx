export { AnalyzeScreen as default } from '@/features/deals/AnalyzeScreen';
