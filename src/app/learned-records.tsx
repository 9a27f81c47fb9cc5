export { LearnedRecordsScreen as default } from '@/features/enrollment/learned-records-screen';
