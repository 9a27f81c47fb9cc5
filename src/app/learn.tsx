export { LearnScreen as default } from '@/features/enrollment/learn-screen';
