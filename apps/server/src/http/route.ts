import type { Context } from 'hono';
import * as v from 'valibot';
import type { ServerContext } from '../context';
import { getClientAddress, parseInput, readJsonBody } from './request-input';
import { authenticateRequest, type SessionUser } from './sessions';

type Schema<TValue> = v.GenericSchema<unknown, TValue>;

/** The source of both request validation and the OpenAPI document. */
export interface RouteDescription<TParams = unknown, TQuery = unknown, TBody = unknown, TResponse = unknown> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  params?: Schema<TParams>;
  query?: Schema<TQuery>;
  /** The JSON body. A handler reads any other body from `request`. */
  body?: Schema<TBody>;
  /** Defaults to 64 KiB. */
  maxBodyBytes?: number;
  response?: Schema<TResponse>;
}

interface RouteInput<TParams, TQuery, TBody> {
  context: ServerContext;
  params: TParams;
  query: TQuery;
  body: TBody;
  request: Request;
  clientAddress: string;
}

/** A handler returns the JSON body, a `Response` for other content, or nothing for status 204. */
type Handler<TInput, TResponse> = (
  input: TInput,
) => Promise<NoInfer<TResponse> | Response> | NoInfer<TResponse> | Response;

export interface Route extends RouteDescription {
  isPublic: boolean;
  createResponse(context: ServerContext, http: Context): Promise<Response>;
}

const NO_INPUT_SCHEMA = v.any();

async function readRouteInput<TParams, TQuery, TBody>(
  { params, query, body }: RouteDescription<TParams, TQuery, TBody>,
  context: ServerContext,
  http: Context,
): Promise<RouteInput<TParams, TQuery, TBody>> {
  return {
    context,
    params: parseInput<TParams>(params ?? NO_INPUT_SCHEMA, http.req.param()),
    query: parseInput<TQuery>(query ?? NO_INPUT_SCHEMA, http.req.query()),
    body: parseInput<TBody>(body ?? NO_INPUT_SCHEMA, body && (await readJsonBody(http))),
    request: http.req.raw,
    clientAddress: getClientAddress(http, context.config.TRUSTED_PROXY_COUNT),
  };
}

function toResponse(result: unknown, http: Context): Response {
  if (result instanceof Response) return result;
  return result === undefined
    ? http.body(null, 204)
    : http.json(result, 200, { 'Cache-Control': 'no-store' });
}

/** A route that requires a session. */
export function defineRoute<TParams, TQuery, TBody, TResponse = void>(
  description: RouteDescription<TParams, TQuery, TBody, TResponse>,
  handleRequest: Handler<RouteInput<TParams, TQuery, TBody> & { user: SessionUser }, TResponse>,
): Route {
  return {
    ...description,
    isPublic: false,
    async createResponse(context, http) {
      const user = await authenticateRequest(context, http.req.header('Authorization'));
      return toResponse(
        await handleRequest({ ...(await readRouteInput(description, context, http)), user }),
        http,
      );
    },
  };
}

export function definePublicRoute<TParams, TQuery, TBody, TResponse = void>(
  description: RouteDescription<TParams, TQuery, TBody, TResponse>,
  handleRequest: Handler<RouteInput<TParams, TQuery, TBody>, TResponse>,
): Route {
  return {
    ...description,
    isPublic: true,
    async createResponse(context, http) {
      return toResponse(await handleRequest(await readRouteInput(description, context, http)), http);
    },
  };
}
