const SECURE_URL_PATTERN = /^(https:\/\/[^/]+|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?)(\/.*)?$/;

/** Returns the server's address without a trailing slash. Only loopback may use plain HTTP. */
export function parseApiUrl(value: string | undefined): string {
  if (value === undefined || !SECURE_URL_PATTERN.test(value)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the server's https:// address, received "${value}"`,
    );
  }
  return value.replace(/\/+$/, '');
}
