export type NotesTables = Record<never, never>;
