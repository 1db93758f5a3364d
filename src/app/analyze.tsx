export { AnalyzeScreen as default } from '@/features/analysis/analyze-screen';
