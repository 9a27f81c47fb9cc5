export { TvScreen as default } from '@/features/tv-display/tv-screen';
