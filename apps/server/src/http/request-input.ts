import { getConnInfo } from '@hono/node-server/conninfo';
import { isPlainObject, mapValues } from 'es-toolkit';
import type { Context } from 'hono';
import * as v from 'valibot';
import { sanitizeText } from '../database/sanitize-text';
import { ApiError } from './api-error';

const MAX_JSON_DEPTH = 16;

function sanitizeJson(value: unknown, depth: number): unknown {
  if (typeof value === 'string') return sanitizeText(value);
  if (depth > MAX_JSON_DEPTH) {
    throw new ApiError(400, 'invalid_request', `The body is nested deeper than ${MAX_JSON_DEPTH} levels`);
  }
  if (Array.isArray(value)) return value.map((element) => sanitizeJson(element, depth + 1));
  return isPlainObject(value) ? mapValues(value, (property) => sanitizeJson(property, depth + 1)) : value;
}

export function describeIssue(issue: v.GenericIssue): string {
  return `${v.getDotPath(issue) ?? 'input'}: ${issue.message}`.slice(0, 300);
}

export function parseInput<TInput>(schema: v.GenericSchema<unknown, TInput>, input: unknown): TInput {
  const result = v.safeParse(schema, sanitizeJson(input, 0), { abortEarly: true });
  if (!result.success) throw new ApiError(400, 'invalid_request', describeIssue(result.issues[0]));
  return result.output;
}

export async function readJsonBody(http: Context): Promise<unknown> {
  try {
    return await http.req.json();
  } catch (error) {
    if (error instanceof SyntaxError)
      throw new ApiError(400, 'invalid_request', 'The body is not valid JSON');
    throw error;
  }
}

/** Each trusted proxy appends its peer to X-Forwarded-For. Earlier entries come from the client. */
export function getClientAddress(http: Context, trustedProxyCount: number): string {
  const forwardedAddresses = http.req.header('X-Forwarded-For')?.split(',') ?? [];
  const peerAddress = getConnInfo(http).remote.address ?? '';
  return [...forwardedAddresses, peerAddress].at(-1 - trustedProxyCount)?.trim() ?? peerAddress;
}
