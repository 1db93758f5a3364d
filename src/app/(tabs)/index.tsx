export { SongsScreen as default } from '@/features/history/songs-screen';
