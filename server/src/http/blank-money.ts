import { MONEY_MARK, scopeOf } from '@attendance/contract';
import { z } from 'zod';
import type { MemberCaller } from '../callers';
import { onceEach } from '../lib/once-each';

type JsonSchema = z.core.JSONSchema.BaseSchema;

/** Where a value holds money: it is some, or these fields do. A list is as its items, and `*` is any key. */
type MoneyMap = true | Map<string, MoneyMap>;

const isSchema = (value: unknown): value is JsonSchema => typeof value === 'object';

/** A schema with all that it may be, or be a list of. */
function formsOf(schema: JsonSchema): JsonSchema[] {
  const { anyOf, oneOf, allOf, items, prefixItems } = schema;
  return [
    schema,
    ...[anyOf, oneOf, allOf, items, prefixItems].flat().filter(isSchema).flatMap(formsOf),
  ];
}

function mapMoney(schemas: JsonSchema[]): MoneyMap {
  const forms = schemas.flatMap(formsOf);
  if (forms.some((form) => form[MONEY_MARK])) return true;

  const shapes = forms.map((form): Record<string, unknown> => ({
    ...form.properties,
    '*': form.additionalProperties,
  }));
  const fields = new Map<string, MoneyMap>();
  for (const key of new Set(shapes.flatMap(Object.keys))) {
    const inner = mapMoney(shapes.map((shape) => shape[key]).filter(isSchema));
    if (inner === true || inner.size > 0) fields.set(key, inner);
  }
  return fields;
}

const moneyIn = onceEach((reply: z.ZodType) => mapMoney([z.toJSONSchema(reply)]));

/**
 * Nulls the money that a caller may not see. It is their own only where the nearest object that names
 * a member, by `memberId` or by being them, names the caller. So a total of several people is null too.
 */
export function blankMoney(caller: MemberCaller, schema: z.ZodType, reply: unknown): unknown {
  if (caller.scope === 'own' || scopeOf(caller.role, 'pay.read') === 'company') return reply;

  function blank(value: unknown, money: MoneyMap, isWithinOwn: boolean): unknown {
    if (value === null || value === undefined) return value;
    if (Array.isArray(value)) return value.map((item) => blank(item, money, isWithinOwn));
    if (money === true) return isWithinOwn ? value : null;
    if (typeof value !== 'object') return value;

    const record: Record<string, unknown> = { ...value };
    const isOwn =
      'memberId' in record
        ? record.memberId === caller.memberId
        : isWithinOwn || record.id === caller.memberId;
    for (const [name, inner] of money)
      for (const key of name === '*' ? Object.keys(record) : [name])
        record[key] = blank(record[key], inner, isOwn);
    return record;
  }
  return blank(reply, moneyIn(schema), false);
}
