import { z } from 'zod';
import { paced } from '../pacing/paced';
import { compiled } from './compiled';

/** Checking or writing more values than this in one go would keep punches waiting. */
const VALUES_AT_ONCE = 2000;
const PART_LENGTH = 64 * 1024;

const isComposite = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** It stops counting as soon as it knows. */
export function isLarge(value: unknown): boolean {
  return leftAfter(value, VALUES_AT_ONCE) < 0;
}

function leftAfter(value: unknown, allowed: number): number {
  let left = allowed - 1;
  if (Array.isArray(value)) {
    for (const item of value) if ((left = leftAfter(item, left)) < 0) break;
  } else if (isComposite(value)) {
    for (const name in value) if ((left = leftAfter(value[name], left)) < 0) break;
  }
  return left;
}

/** No run is large, unless it is of one item. */
function* runsOf(items: readonly unknown[]): Generator<unknown[]> {
  let run: unknown[] = [];
  let left = VALUES_AT_ONCE;
  for (const item of items) {
    left = leftAfter(item, left);
    if (left < 0 && run.length > 0) {
      yield run;
      run = [];
      left = leftAfter(item, VALUES_AT_ONCE);
    }
    run.push(item);
  }
  if (run.length > 0) yield run;
}

/** As `schema.parse`, but a long list is taken in short runs. */
export async function parsePaced(schema: z.ZodType, value: unknown): Promise<unknown> {
  if (!isLarge(value)) return compiled(schema).parse(value);
  if (
    schema instanceof z.ZodOptional ||
    schema instanceof z.ZodNullable ||
    schema instanceof z.ZodDefault
  )
    return parsePaced(schema.unwrap() as z.ZodType, value);

  if (schema instanceof z.ZodArray && Array.isArray(value)) {
    const items: unknown[] = [];
    const element = schema.element as z.ZodType;
    const whole = compiled(element);
    for await (const run of paced(runsOf(value))) {
      if (run.length === 1) items.push(await parsePaced(element, run[0]));
      else for (const item of run) items.push(whole.parse(item));
    }
    return items;
  }
  if (schema instanceof z.ZodObject && isComposite(value)) {
    const fields: Record<string, unknown> = {};
    for (const [name, field] of Object.entries<z.ZodType>(schema.shape))
      fields[name] = await parsePaced(field, value[name]);
    return fields;
  }
  return compiled(schema).parse(value);
}

/** The text of `JSON.stringify`, in parts. */
export async function* stringifyPaced(value: unknown): AsyncGenerator<string> {
  let text = '';
  for await (const piece of paced(piecesOf(value))) {
    text += piece;
    if (text.length < PART_LENGTH) continue;
    yield text;
    text = '';
  }
  yield text;
}

function* piecesOf(value: unknown, before = ''): Generator<string> {
  if (!isLarge(value)) return yield before + (JSON.stringify(value) ?? 'null');
  let count = 0;
  const comma = (): string => (count++ > 0 ? ',' : '');
  if (Array.isArray(value)) {
    yield `${before}[`;
    for (const run of runsOf(value)) {
      if (run.length === 1) yield* piecesOf(run[0], comma());
      else yield comma() + JSON.stringify(run).slice(1, -1);
    }
    yield ']';
  } else {
    yield `${before}{`;
    for (const [name, field] of Object.entries(value as object))
      if (field !== undefined) yield* piecesOf(field, `${comma()}${JSON.stringify(name)}:`);
    yield '}';
  }
}
