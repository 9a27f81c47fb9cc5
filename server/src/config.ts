import { z } from 'zod';

const httpUrl = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' });
const positiveInteger = z.coerce.number().int().positive();

const environmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be set to a URL such as postgres://user:password@localhost:5432/gatefold',
  }),
  DATABASE_POOL_SIZE: positiveInteger.default(10),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  LOG_LEVEL: z.enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace']).default('info'),
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  CORS_ORIGINS: z
    .string()
    .transform((list) => list.split(',').map((origin) => origin.trim()))
    .pipe(z.array(z.union([z.literal('*'), httpUrl.transform((url) => new URL(url).origin)])))
    .default(['*']),
  RATE_LIMIT_PER_MINUTE: positiveInteger.default(1200),
  RECOGNIZE_RATE_LIMIT_PER_MINUTE: positiveInteger.default(60),
  DISCOGS_TOKEN: z.string().optional(),
  DISCOGS_BASE_URL: httpUrl.default('https://api.discogs.com'),
  OPERATOR_CONTACT: z.string().optional(),
  WIKIPEDIA_BASE_URL: httpUrl.default('https://en.wikipedia.org'),
});

export interface Config {
  databaseUrl: string;
  databasePoolSize: number;
  port: number;
  logLevel: string;
  /** Number of reverse proxies between the client and this server. */
  trustedProxyCount: number;
  corsOrigins: string[];
  /** Requests of any kind per IP address. */
  rateLimitPerMinute: number;
  /** `POST /recognize` requests per install. */
  recognizeRateLimitPerMinute: number;
  discogsToken: string | null;
  discogsBaseUrl: string;
  operatorContact: string | null;
  wikipediaBaseUrl: string;
}

export class ConfigError extends Error {}

/** Reads the configuration. A variable that is set to an empty string counts as unset. */
export function loadConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = environmentSchema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    const lines = result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
    throw new ConfigError(`Invalid configuration.\n${lines.join('\n')}`);
  }

  const values = result.data;
  return {
    databaseUrl: values.DATABASE_URL,
    databasePoolSize: values.DATABASE_POOL_SIZE,
    port: values.PORT,
    logLevel: values.LOG_LEVEL,
    trustedProxyCount: values.TRUST_PROXY,
    corsOrigins: values.CORS_ORIGINS,
    rateLimitPerMinute: values.RATE_LIMIT_PER_MINUTE,
    recognizeRateLimitPerMinute: values.RECOGNIZE_RATE_LIMIT_PER_MINUTE,
    discogsToken: values.DISCOGS_TOKEN ?? null,
    discogsBaseUrl: values.DISCOGS_BASE_URL,
    operatorContact: values.OPERATOR_CONTACT ?? null,
    wikipediaBaseUrl: values.WIKIPEDIA_BASE_URL,
  };
}
