export * from './catalog-album.ts';
export * from './recording-match.ts';
export * from './repository.ts';
