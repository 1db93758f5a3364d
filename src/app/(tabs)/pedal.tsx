export { PedalScreen as default } from '@/features/pedal/pedal-screen';
