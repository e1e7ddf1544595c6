import createClient, { type Client } from 'openapi-fetch';

import type { paths } from './schema';

const REQUEST_TIMEOUT_MS = 10_000;

export type ApiClient = Client<paths>;

class ApiError extends Error {
  constructor(
    message: string,
    /** Null when no usable response arrived. */
    readonly status: number | null,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 404;
}

export function createApiClient(
  baseUrl: string,
  fetch?: (request: Request) => Promise<Response>,
): ApiClient {
  return createClient<paths>({ baseUrl, fetch });
}

/** Applies the timeout to a request, body included, and turns every failure into an `ApiError`. */
export async function sendRequest<Data>(
  request: (signal: AbortSignal) => Promise<{ data?: Data; response: Response }>,
): Promise<Data> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const { data, response } = await request(controller.signal)
    .catch((cause: unknown) => {
      const message = controller.signal.aborted
        ? `request timed out: timeoutMs=${REQUEST_TIMEOUT_MS}`
        : 'request failed, or the response is not JSON';
      throw new ApiError(message, null, { cause });
    })
    .finally(() => clearTimeout(timer));
  if (data === undefined) {
    throw new ApiError(`unexpected response: status=${response.status}`, response.status);
  }
  return data;
}
