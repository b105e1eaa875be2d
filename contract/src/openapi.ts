import * as z from 'zod';
import { routes } from './api';
import { writeFields } from './fields';
import { WRITE_ID_HEADER } from './headers';
import { isOpenToKeys, rolesThatMay, scopeOf } from './permissions';
import { GENERAL_PROBLEMS, PROBLEM_MEDIA_TYPE, problemSchema, REFUSAL_STATUS } from './problem';
import { hasIdInBody, type Route } from './route';
import { taskProgressSchema, TASKS_PATH } from './tasks';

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

/** The id and the revision that a write takes, as parameters whose place may be the body. */
function writeParametersOf(route: Route): { name: string; in: string; schema: JsonSchema }[] {
  const { once, revises, body } = route;
  const describe = (schema: z.ZodType, text: string): JsonSchema =>
    jsonSchemaOf(schema.describe(text), 'input');
  const id = {
    ...(hasIdInBody(route) ? { name: 'id', in: 'body' } : { name: WRITE_ID_HEADER, in: 'header' }),
    schema: describe(
      writeFields.shape.id,
      'A repeat with the same one succeeds, and has no effect',
    ),
  };
  const revision = {
    name: 'revision',
    in: body ? 'body' : 'query',
    schema: describe(writeFields.shape.revision, `The revision of ${revises}, as last read`),
  };
  return [...(once ? [id] : []), ...(revises ? [revision] : [])];
}

function requestBodyOf(route: Route): object | undefined {
  if (route.upload) return { required: true, content: { 'application/octet-stream': {} } };
  if (!route.body) return undefined;
  const schema = jsonSchemaOf(route.body, 'input');
  for (const added of writeParametersOf(route))
    if (added.in === 'body') (schema.properties ??= {})[added.name] = added.schema;
  return { required: true, content: { 'application/json': { schema } } };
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

const LATER = { $ref: '#/components/responses/Later' };

/** It is no route of the contract, because it ends with the reply of whichever route began the work. */
const TASK_PATHS = {
  [`${TASKS_PATH}/{id}`]: {
    get: {
      operationId: 'getTask',
      summary: 'How work that was answered with 202 is going, and then its answer',
      security: [{ bearer: [] }],
      parameters: [{ name: 'id', in: 'path', required: true, schema: { type: 'string' } }],
      responses: { 202: LATER, default: { description: 'What the request would have answered' } },
    },
  },
};

function problemWith(codes: readonly string[]): object {
  return {
    description: `\`code\` is one of: ${codes.join(', ')}`,
    content: { [PROBLEM_MEDIA_TYPE]: { schema: { $ref: '#/components/schemas/Problem' } } },
  };
}

function rolesOf({ access }: Route): string | undefined {
  if (access === 'anyone' || access === 'user' || access === 'display' || access === 'member')
    return undefined;
  const roles = rolesThatMay(access).map((role) => `${role} (${scopeOf(role, access)})`);
  const keys = isOpenToKeys(access) ? '. So does an API key with such a role' : '';
  return `Roles, and whose records each reaches: ${roles.join(', ')}${keys}`;
}

export function describeApi(): object {
  const paths: Record<string, Record<string, object>> = { ...TASK_PATHS };
  for (const [operationId, route] of Object.entries<Route>(routes)) {
    const refusals = [...(route.refusals ?? []), ...(route.revises ? ['changed_meanwhile'] : [])];
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method.toLowerCase()] = {
      operationId,
      summary: route.summary,
      tags: [route.access],
      description: rolesOf(route),
      security: route.access === 'anyone' ? [] : [{ bearer: [] }],
      parameters: [
        ...parametersOf(route.params, 'path'),
        ...parametersOf(route.query, 'query'),
        ...writeParametersOf(route).filter((added) => added.in !== 'body'),
      ],
      requestBody: requestBodyOf(route),
      responses: {
        ...successOf(route),
        202: route.light || route.access === 'anyone' ? undefined : LATER,
        [REFUSAL_STATUS]: refusals.length > 0 ? problemWith(refusals) : undefined,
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
      responses: {
        Later: {
          description: 'Only after `Prefer: respond-async`: not done yet, so ask at `Location`',
          content: { 'application/json': { schema: jsonSchemaOf(taskProgressSchema, 'output') } },
        },
      },
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
    },
  };
}
