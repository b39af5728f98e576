import { SECOND_MS } from '@business-travel/domain/time';
import { withTimeout } from 'es-toolkit';
import ky, { HTTPError, type Options } from 'ky';
import * as v from 'valibot';
import { providerLastSuccess } from '../metrics';

export interface ProviderOptions {
  name: string;
  baseUrl: string;
  /** The operator's address, which providers require in the User-Agent. */
  operatorContact: string;
  headers?: Record<string, string>;
  timeoutMs?: number;
}

/** Its message never contains the request URL, which can hold a key. */
export class ProviderError extends Error {
  constructor(
    message: string,
    readonly status: number | null = null,
  ) {
    super(message);
  }
}

export interface ProviderResponse {
  status: number;
  headers: Headers;
  text: string;
}

/** `path` has no leading slash. Each method rejects with `ProviderError`, and leaves retries to the caller's job. */
export interface ProviderClient {
  fetchText(path: string, options?: Options): Promise<ProviderResponse>;
  /** An empty body, such as that of status 204, is validated as null. */
  fetchJson<TBody>(path: string, schema: v.GenericSchema<unknown, TBody>, options?: Options): Promise<TBody>;
  parseJson<TBody>(text: string, schema: v.GenericSchema<unknown, TBody>): TBody;
}

const DEFAULT_TIMEOUT_MS = 15 * SECOND_MS;

export function createProviderClient({
  name,
  baseUrl,
  operatorContact,
  headers,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: ProviderOptions): ProviderClient {
  const http = ky.create({
    prefixUrl: baseUrl,
    headers: { 'User-Agent': `BusinessTravel/1 (${operatorContact})`, ...headers },
    retry: 0,
    timeout: false,
  });

  async function fetchText(path: string, options?: Options): Promise<ProviderResponse> {
    // Unlike ky's own timeout, this one also covers the body.
    const controller = new AbortController();
    try {
      return await withTimeout(async () => {
        const response = await http(path, { ...options, signal: controller.signal });
        const text = await response.text();
        providerLastSuccess.setToCurrentTime({ provider: name });
        return { status: response.status, headers: response.headers, text };
      }, timeoutMs);
    } catch (error) {
      controller.abort();
      if (error instanceof HTTPError)
        throw new ProviderError(`${name} returned status ${error.response.status}`, error.response.status);
      throw new ProviderError(`${name} was unreachable, or did not respond within timeoutMs (${timeoutMs})`);
    }
  }

  function parseJson<TBody>(text: string, schema: v.GenericSchema<unknown, TBody>): TBody {
    const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text || 'null');
    if (result.success) return result.output;
    throw new ProviderError(
      `${name} returned an unexpected body at ${v.getDotPath(result.issues[0]) ?? 'its root'}`,
    );
  }

  return {
    fetchText,
    parseJson,
    fetchJson: async (path, schema, options) => parseJson((await fetchText(path, options)).text, schema),
  };
}
