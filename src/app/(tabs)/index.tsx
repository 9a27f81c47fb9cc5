export { NowPlayingScreen as default } from '@/features/now-playing/now-playing-screen';
