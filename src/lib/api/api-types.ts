import type { components } from './schema';

export type ApiSchemas = components['schemas'];

export type Album = ApiSchemas['Album'];
export type AlbumSummary = ApiSchemas['AlbumSummary'];
export type LinerNotes = ApiSchemas['LinerNotes'];
export type RecognitionMatch = ApiSchemas['RecognitionMatch'];
export type Side = Album['sides'][number];
export type Track = Side['tracks'][number];
