export { SetsScreen as default } from '@/screens/sets-screen';
