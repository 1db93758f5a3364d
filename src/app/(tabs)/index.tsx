export { SongsScreen as default } from '@/screens/songs-screen';
