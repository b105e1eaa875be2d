import * as z from 'zod';
import { routes } from './api';
import { GENERAL_PROBLEMS, PROBLEM_MEDIA_TYPE, problemSchema, REFUSAL_STATUS } from './problem';
import type { Route } from './route';

type JsonSchema = z.core.JSONSchema.BaseSchema;

function jsonSchemaOf(schema: z.ZodType, io: 'input' | 'output'): JsonSchema {
  const { $schema: _, ...jsonSchema } = z.toJSONSchema(schema, { io });
  return jsonSchema;
}

function parametersOf(schema: z.ZodType | undefined, place: 'path' | 'query'): object[] {
  if (!schema) return [];
  const { properties = {}, required = [] } = jsonSchemaOf(schema, 'input');
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: property,
  }));
}

function requestBodyOf({ body, upload }: Route): object | undefined {
  if (upload) return { required: true, content: { 'application/octet-stream': {} } };
  return (
    body && {
      required: true,
      content: { 'application/json': { schema: jsonSchemaOf(body, 'input') } },
    }
  );
}

function successOf({ reply, download }: Route): object {
  if (download) return { 200: { description: 'The file', content: { [download]: {} } } };
  if (!reply) return { 204: { description: 'Done' } };
  return {
    200: {
      description: 'Done',
      content: { 'application/json': { schema: jsonSchemaOf(reply, 'output') } },
    },
  };
}

function problemWith(codes: readonly string[]): object {
  return {
    description: `\`code\` is one of: ${codes.join(', ')}`,
    content: { [PROBLEM_MEDIA_TYPE]: { schema: { $ref: '#/components/schemas/Problem' } } },
  };
}

export function describeApi(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [operationId, route] of Object.entries<Route>(routes)) {
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method.toLowerCase()] = {
      operationId,
      summary: route.summary,
      tags: [route.access],
      security: route.access === 'anyone' ? [] : [{ bearer: [] }],
      parameters: [...parametersOf(route.params, 'path'), ...parametersOf(route.query, 'query')],
      requestBody: requestBodyOf(route),
      responses: {
        ...successOf(route),
        [REFUSAL_STATUS]: route.refusals && problemWith(route.refusals),
        default: problemWith(Object.keys(GENERAL_PROBLEMS)),
      },
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Employee Shift Attendance', version: '1' },
    paths,
    components: {
      schemas: { Problem: jsonSchemaOf(problemSchema, 'output') },
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
    },
  };
}
