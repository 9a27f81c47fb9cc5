export type ArtworkTables = Record<never, never>;
