import { field, hireDateSchema } from '@attendance/contract';
import {
  readDate,
  readDecimal,
  readPoint,
  readQuantity,
  readTime,
  type Reading,
} from '@attendance/domain/typed';
import * as z from 'zod';

function reading<Value>(read: (text: string) => Reading<Value>): z.ZodType<Value, string> {
  return z
    .string()
    .trim()
    .min(1)
    .transform((text, context) => {
      const result = read(text);
      if ('value' in result) return result.value;
      context.addIssue({ code: 'custom', params: result });
      return z.NEVER;
    });
}

/** Form fields that take what people type. Pipe one into the contract's own rule for that value. */
export const typed = {
  decimal: reading(readDecimal),
  number: reading(readDecimal).transform(Number),
  time: reading(readTime),
  date: reading(readDate).pipe(field.date),
  hireDate: reading(readDate).pipe(hireDateSchema),
  point: reading(readPoint),
  days: reading((text) => readQuantity(text, 'days')),
  /** Typed as hours. */
  minutes: reading((text) => readQuantity(text, 'minutes')),
};

/** A field that may be left empty, and is then null. */
export function orEmpty(schema: z.ZodType<string, string>): z.ZodType<string | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}
