export { AlbumPickerScreen as default } from '@/features/albums/album-picker-screen';
