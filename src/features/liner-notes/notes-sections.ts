import type { LinerNotes } from '@/lib/api/api-types';

export type NotesSection = 'Credits' | 'Story' | 'Songs' | 'Pressing';

/** A target that the notes can scroll to: a section, or a track by its position. */
export type NotesAnchor = NotesSection | number;

/** The sections that have content, in reading order. */
export function getNotesSections(notes: LinerNotes): NotesSection[] {
  const hasContent: Record<NotesSection, boolean> = {
    Credits: notes.credits.length > 0,
    Story: notes.albumStory !== null,
    Songs: notes.tracks.length > 0,
    Pressing: notes.pressing !== null,
  };
  return (Object.keys(hasContent) as NotesSection[]).filter((section) => hasContent[section]);
}
