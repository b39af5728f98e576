import { BACKEND_HEADER_NAME, ErrorResponseSchema, INVALID_SESSION_CODE } from '@business-travel/domain/api';
import { SECOND_MS } from '@business-travel/domain/time';
import { withTimeout } from 'es-toolkit';
import ky, { HTTPError, type Options } from 'ky';
import * as v from 'valibot';
import type { Network } from '../ports/network';
import { ApiError, getErrorCode, UnreachableError } from './errors';

/** `path` has no leading slash. Each method rejects with `ApiError` or `UnreachableError`. */
export interface ApiClient {
  sendRequest(path: string, options?: Options): Promise<Response>;
  requestJson<TBody>(
    path: string,
    schema: v.GenericSchema<unknown, TBody>,
    options?: Options,
  ): Promise<TBody>;
}

interface Authorization {
  token: string;
  onTokenRefused?: () => void;
}

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
/** ky's timeout ends when the headers arrive. */
const BODY_TIMEOUT_MS = 60 * SECOND_MS;

function throwUnreachable(cause: unknown): never {
  throw new UnreachableError('The backend did not respond', { cause });
}

function readJson(response: Response): Promise<unknown> {
  return withTimeout((): Promise<unknown> => response.json(), BODY_TIMEOUT_MS).catch(throwUnreachable);
}

/** Rejects with `UnreachableError` if another server sent `response`, and with `ApiError` if the backend refused. */
export async function assertBackendSuccess(response: Response): Promise<void> {
  if (!response.headers.has(BACKEND_HEADER_NAME)) throwUnreachable(`status ${response.status}`);
  if (response.ok) return;
  const { error } = v.parse(ErrorResponseSchema, await readJson(response));
  throw new ApiError(response.status, error.code, error.message);
}

/** Retries with exponential backoff. A POST is retried only if its `options.retry.methods` says so. */
export function createApiClient(network: Network, authorization?: Authorization): ApiClient {
  const http = ky.create({
    prefixUrl: network.apiBaseUrl,
    fetch: network.fetch,
    headers: authorization && { Authorization: `Bearer ${authorization.token}` },
    timeout: REQUEST_TIMEOUT_MS,
    retry: {
      limit: 2,
      retryOnTimeout: true,
      statusCodes: [408, 500, 502, 503, 504],
      maxRetryAfter: REQUEST_TIMEOUT_MS,
    },
  });

  async function sendRequest(path: string, options?: Options): Promise<Response> {
    const response = await http(path, options).catch((error: unknown) =>
      error instanceof HTTPError ? error.response : throwUnreachable(error),
    );
    try {
      await assertBackendSuccess(response);
    } catch (error) {
      if (getErrorCode(error) === INVALID_SESSION_CODE) authorization?.onTokenRefused?.();
      throw error;
    }
    return response;
  }

  return {
    sendRequest,
    requestJson: async (path, schema, options) =>
      v.parse(schema, await readJson(await sendRequest(path, options))),
  };
}
