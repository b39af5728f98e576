import { ErrorResponseSchema } from '@business-travel/domain/api';
import { toJsonSchema, type JsonSchema } from '@valibot/to-json-schema';
import { groupBy, mapValues } from 'es-toolkit';
import type * as v from 'valibot';
import type { Route } from './route';

function convertSchema(schema: v.GenericSchema): JsonSchema {
  return toJsonSchema(schema, { target: 'draft-2020-12', typeMode: 'input', errorMode: 'ignore' });
}

function describeJsonContent(schema: v.GenericSchema): object {
  return { 'application/json': { schema: convertSchema(schema) } };
}

function describeParameters(location: 'path' | 'query', objectSchema: v.GenericSchema | undefined): object[] {
  const { properties = {}, required = [] } = objectSchema ? convertSchema(objectSchema) : {};
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema,
  }));
}

function describeOperation({ summary, isPublic, params, query, body, response }: Route): object {
  return {
    summary,
    security: isPublic ? [] : [{ bearerToken: [] }],
    parameters: [...describeParameters('path', params), ...describeParameters('query', query)],
    requestBody: body && { required: true, content: describeJsonContent(body) },
    responses: {
      '2XX': { description: 'Success', content: response && describeJsonContent(response) },
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

export function buildOpenApiDocument(routes: Route[]): object {
  const routesByPath = groupBy(routes, (route) => route.path.replace(/:(\w+)(\{.*?\})?/g, '{$1}'));
  return {
    openapi: '3.1.0',
    info: { title: 'Business Travel API', version: '1' },
    paths: mapValues(routesByPath, (pathRoutes) =>
      Object.fromEntries(pathRoutes.map((route) => [route.method.toLowerCase(), describeOperation(route)])),
    ),
    components: {
      securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
      responses: { Error: { description: 'Error', content: describeJsonContent(ErrorResponseSchema) } },
    },
  };
}
