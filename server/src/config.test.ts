import { expect, it } from 'vitest';
import { loadConfig } from './config.ts';

const DATABASE_URL = 'postgres://localhost/gatefold';

it('names DATABASE_URL when it is missing', () => {
  expect(() => loadConfig({})).toThrow('DATABASE_URL');
});

it.each([
  ['DATABASE_URL', 'mysql://localhost/gatefold'],
  ['PORT', 'eighty'],
  ['TRUST_PROXY', 'true'],
  ['CORS_ORIGINS', 'example.com'],
  ['DISCOGS_TOKEN', 'first\nsecond'],
  ['DISCOGS_BASE_URL', 'ftp://example.com'],
])('names %s when it is %j', (name, value) => {
  expect(() => loadConfig({ DATABASE_URL, [name]: value })).toThrow(name);
});

it('treats an empty variable as unset', () => {
  expect(loadConfig({ DATABASE_URL, PORT: '', DISCOGS_TOKEN: '' })).toMatchObject({
    port: 4000,
    discogsToken: null,
  });
});
