export { AnalyzerScreen as default } from '@/features/deals/analyzer/AnalyzerScreen';
