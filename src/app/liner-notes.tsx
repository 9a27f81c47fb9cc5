export { LinerNotesScreen as default } from '@/features/liner-notes/liner-notes-screen';
