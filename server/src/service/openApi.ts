import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { eventSchemas, problemSchema, type Route, routes } from '@dalmasil/contract';
import { z } from 'zod';

const eventSchema = z
  .union(Object.entries(eventSchemas).map(([event, data]) => z.object({ event: z.literal(event), data })))
  .meta({ id: 'Event' });

const SECURITY: Record<Route['access'], RouteConfig['security']> = {
  public: [],
  optional: [{}, { bearer: [] }],
  user: [{ bearer: [] }],
  member: [{ bearer: [] }],
};

function bodyOf({ body, upload }: Route): NonNullable<RouteConfig['request']>['body'] {
  if (!body || !upload) return body && { content: { 'application/json': { schema: body } } };
  const file = z.object({ [upload]: z.string().meta({ format: 'binary' }) });
  return { content: { 'multipart/form-data': { schema: body.and(file) } } };
}

function successOf({ answer }: Route): RouteConfig['responses'] {
  if (typeof answer === 'number') return { [answer]: { description: 'Done' } };
  const [type, schema] =
    answer === 'events' ? ['text/event-stream', eventSchema] : ['application/json', answer];
  return { 200: { description: 'OK', content: { [type]: { schema } } } };
}

function describe(operationId: string, route: Route): RouteConfig {
  const refusal = {
    description: 'A refusal',
    content: { 'application/problem+json': { schema: problemSchema } },
  };
  return {
    operationId,
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    summary: route.summary,
    security: SECURITY[route.access],
    request: { params: route.params, query: route.query, body: bodyOf(route) },
    responses: { ...successOf(route), default: refusal },
  };
}

export function openApiDocument(url: string): object {
  return new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'bearer',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...Object.entries(routes).map(([name, route]) => ({
      type: 'route' as const,
      route: describe(name, route),
    })),
  ]).generateDocument({ openapi: '3.1.0', info: { title: 'Dalmasil', version: '1' }, servers: [{ url }] });
}
