export { RootLayout as default } from '@/features/navigation/root-layout';
export { RecoveryScreen as ErrorBoundary } from '@/features/navigation/recovery-screen';
