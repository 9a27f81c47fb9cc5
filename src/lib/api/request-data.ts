import { z } from 'zod';

const errorBodySchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

export class ApiError extends Error {
  /** The HTTP status, or null when no response arrived. */
  readonly status: number | null;
  readonly code: string | null;

  constructor(message: string, status: number | null, code: string | null = null) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
  }
}

interface ApiResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

/** Returns the body of a successful response, and throws an `ApiError` otherwise. */
export async function requestData<Data>(request: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error, response } = await request.catch((cause: unknown) => {
    throw new ApiError(`Request received no response: ${String(cause)}`, null);
  });
  if (response.ok) return data as Data;
  // A proxy in front of the server answers with its own error body.
  const body = errorBodySchema.safeParse(error).data?.error;
  throw new ApiError(body?.message ?? `HTTP ${response.status}`, response.status, body?.code);
}

/** Like `requestData`, and aborts after `timeoutMs`. On phones `fetch` has no timeout. */
export async function requestWithTimeout<Data>(
  timeoutMs: number,
  sendRequest: (signal: AbortSignal) => Promise<ApiResult<Data>>,
): Promise<Data> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await requestData(sendRequest(controller.signal));
  } finally {
    clearTimeout(timer);
  }
}

export function isOfflineError(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}
