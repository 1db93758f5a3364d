export { PedalScreen as default } from '@/screens/pedal-screen';
