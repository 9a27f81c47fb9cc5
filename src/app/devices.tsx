export { DevicesScreen as default } from '@/features/sync/devices/devices-screen';
