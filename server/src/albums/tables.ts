export type AlbumsTables = Record<never, never>;
