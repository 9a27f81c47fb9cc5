import { z } from 'zod';

const BYTES_PER_MB = 1_000_000;
const MS_PER_HOUR = 3_600_000;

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
  SYNC_GROUP_LIMIT_MB: positiveInteger.default(100),
  SYNC_DAILY_LIMIT_MB_PER_IP: positiveInteger.default(250),
  SYNC_TOTAL_LIMIT_MB: positiveInteger.default(20_000),
  ENROLLMENT_LIMIT_HOURS: positiveInteger.default(3000),
  ENROLLMENT_DAILY_LIMIT_HOURS_PER_IP: positiveInteger.default(240),
  ENROLLMENT_TOTAL_LIMIT_HOURS: positiveInteger.default(50_000),
  // fetch quotes an invalid header value in its error, which would put the token in the log.
  DISCOGS_TOKEN: z
    .string()
    .trim()
    .regex(/^[!-~]+$/, 'must hold only printable ASCII characters, without spaces')
    .optional(),
  DISCOGS_BASE_URL: httpUrl.default('https://api.discogs.com'),
  OPERATOR_CONTACT: z.string().optional(),
  WIKIPEDIA_BASE_URL: httpUrl.default('https://en.wikipedia.org'),
  UPSTREAM_TIMEOUT_MS: positiveInteger.max(8000).default(4000),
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
  syncGroupLimitBytes: number;
  syncDailyLimitBytesPerIp: number;
  /** The size on disk of the sync records of all groups. */
  syncTotalLimitBytes: number;
  /** Playing time of the learned tracks of one sync group. */
  enrollmentLimitMs: number;
  enrollmentDailyLimitMsPerIp: number;
  enrollmentTotalLimitMs: number;
  discogsToken: string | null;
  discogsBaseUrl: string;
  operatorContact: string | null;
  wikipediaBaseUrl: string;
  /** For one request to Discogs or Wikipedia, including its body. */
  upstreamTimeoutMs: number;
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
    syncGroupLimitBytes: values.SYNC_GROUP_LIMIT_MB * BYTES_PER_MB,
    syncDailyLimitBytesPerIp: values.SYNC_DAILY_LIMIT_MB_PER_IP * BYTES_PER_MB,
    syncTotalLimitBytes: values.SYNC_TOTAL_LIMIT_MB * BYTES_PER_MB,
    enrollmentLimitMs: values.ENROLLMENT_LIMIT_HOURS * MS_PER_HOUR,
    enrollmentDailyLimitMsPerIp: values.ENROLLMENT_DAILY_LIMIT_HOURS_PER_IP * MS_PER_HOUR,
    enrollmentTotalLimitMs: values.ENROLLMENT_TOTAL_LIMIT_HOURS * MS_PER_HOUR,
    discogsToken: values.DISCOGS_TOKEN ?? null,
    discogsBaseUrl: values.DISCOGS_BASE_URL,
    operatorContact: values.OPERATOR_CONTACT ?? null,
    wikipediaBaseUrl: values.WIKIPEDIA_BASE_URL,
    upstreamTimeoutMs: values.UPSTREAM_TIMEOUT_MS,
  };
}
