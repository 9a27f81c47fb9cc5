import { parseApiUrl } from './parse-api-url';

describe('parseApiUrl', () => {
  it('removes a trailing slash', () => {
    expect(parseApiUrl('https://example.com/api/')).toBe('https://example.com/api');
  });

  it('accepts plain HTTP on loopback', () => {
    expect(parseApiUrl('http://localhost:4000')).toBe('http://localhost:4000');
  });

  it.each([undefined, '', 'example.com', 'http://example.com', 'http://localhost.example.com'])(
    'rejects %p',
    (value) => {
      expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL');
    },
  );
});
