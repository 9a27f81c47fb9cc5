export * from './catalog-album.ts';
export * from './recording-match.ts';
export * from './repository.ts';
export { createSearchText } from './search-text.ts';
