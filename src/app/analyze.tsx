export { AnalyzeScreen as default } from '@/screens/analyze-screen';
