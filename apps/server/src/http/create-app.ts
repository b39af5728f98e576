import { BACKEND_HEADER_NAME, type ErrorResponse } from '@business-travel/domain/api';
import { SECOND_MS } from '@business-travel/domain/time';
import { once } from 'es-toolkit';
import { Hono, type Context, type MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { compress } from 'hono/compress';
import { cors } from 'hono/cors';
import { routePath } from 'hono/route';
import { secureHeaders } from 'hono/secure-headers';
import type { Logger } from 'pino';
import type { ServerContext } from '../context';
import { isTransientError } from '../database';
import { requestDuration } from '../metrics';
import { ApiError } from './api-error';
import { buildOpenApiDocument } from './openapi';
import type { Route } from './route';

const DEFAULT_MAX_BODY_BYTES = 64 * 1024;

/** Logs the route pattern instead of the URL, which can hold search text or a token. */
function logRequests(logger: Logger): MiddlewareHandler {
  return async (http, next) => {
    const startedAt = performance.now();
    await next();
    const durationMs = performance.now() - startedAt;
    const labels = { method: http.req.method, route: routePath(http), status: http.res.status };
    requestDuration.observe(labels, durationMs / SECOND_MS);
    logger.info({ ...labels, durationMs: Math.round(durationMs) }, 'Request');
  };
}

const addBackendHeader: MiddlewareHandler = async (http, next) => {
  await next();
  http.header(BACKEND_HEADER_NAME, '1');
};

function limitBodySize(maxSize: number): MiddlewareHandler {
  return bodyLimit({
    maxSize,
    onError() {
      throw new ApiError(413, 'body_too_large', `The body exceeds ${maxSize} bytes`);
    },
  });
}

function toApiError(error: Error, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;
  logger.error({ error }, 'Request failed');
  if (isTransientError(error))
    return new ApiError(503, 'unavailable', 'A backing service is unreachable or busy');
  return new ApiError(500, 'internal_error', 'The request failed on the server');
}

function createErrorResponse(http: Context, { status, code, message, headers }: ApiError): Response {
  return http.json<ErrorResponse>({ error: { code, message } }, status, headers);
}

export function createApp(context: ServerContext, routes: Route[]): Hono {
  const app = new Hono();
  const getOpenApiDocument = once(() => buildOpenApiDocument(routes));
  app.use(
    logRequests(context.logger),
    addBackendHeader,
    secureHeaders({ crossOriginResourcePolicy: false }),
    compress(),
  );
  // Any origin is safe, because requests authenticate with a bearer token and never with a cookie.
  app.use(cors({ exposeHeaders: ['*'], maxAge: 3600 }));
  app.get('/openapi.json', (http) => http.json(getOpenApiDocument()));
  for (const route of routes) {
    app.on(route.method, route.path, limitBodySize(route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES), (http) =>
      route.createResponse(context, http),
    );
  }
  app.notFound((http) =>
    createErrorResponse(http, new ApiError(404, 'not_found', 'No route matches the request')),
  );
  app.onError((error, http) => createErrorResponse(http, toApiError(error, context.logger)));
  return app;
}
