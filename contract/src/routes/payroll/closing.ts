import * as z from 'zod';
import { field, idParams } from '../../fields';
import { listOf } from '../../lists';
import { defineRoutes } from '../../route';
import { shortPeriod } from './approvals';
import { payLineSchema } from './pay-lines';

export const MAX_NAMED_AT_CLOSING = 20;

const person = z.object({ memberId: field.id, employee: z.string() });
const amount = field.money.nullable();
const side = z.object({ minutes: z.int(), amount });

const lineChange = payLineSchema
  .pick({ kind: true, code: true, name: true, rule: true, jobName: true })
  .extend({ before: side, after: side });

const moved = { before: amount, after: amount };

const wage = z.object({ hourlyRate: field.rate.nullable(), monthlySalary: amount });

/** How many there are, and the first few. */
const some = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ count: z.ZodInt; items: z.ZodArray<Item> }> =>
  z.object({ count: z.int(), items: z.array(item) });

const closing = z.object({
  gross: amount,
  /** Null if nobody had a line in it. */
  previous: z.object({ from: field.date, to: field.date, gross: amount }).nullable(),
  /** Whose gross moved most against it, with the lines that moved, largest first. */
  movers: z.array(person.extend({ ...moved, lines: z.array(lineChange) })),
  joiners: some(person.extend({ date: field.date })),
  leavers: some(person.extend({ date: field.date })),
  wageChanges: some(
    person.extend({ date: field.date, jobName: z.string().nullable(), before: wage, after: wage }),
  ),
  /** On a salary: the minutes worked beyond those due, that no rule pays for. */
  unpaidExtra: some(person.extend({ minutes: z.int() })),
  /** What people changed of their own pay or hours, since the period began. */
  ownChanges: some(person.extend({ pay: z.int(), hours: z.int() })),
});

/** `before` and `after` are the gross of the days that differ. */
const difference = person.extend({
  ...moved,
  days: z.array(z.object({ date: field.date, lines: z.array(lineChange) })),
});

export type Closing = z.output<typeof closing>;
export type ChangedLine = z.output<typeof lineChange>;
export type LockDifference = z.output<typeof difference>;

export const closingRoutes = defineRoutes({
  getClosing: {
    method: 'GET',
    path: '/reports/closing',
    summary: 'What a careful clerk would ask about a period before it is locked',
    access: 'payroll.read',
    slow: true,
    query: shortPeriod,
    reply: closing,
  },
  previewRelock: {
    method: 'GET',
    path: '/lock/differences',
    summary: 'Every line that a lock through a date would store otherwise than an earlier lock did',
    access: 'payroll.read',
    slow: true,
    query: z.object({ through: field.date }),
    reply: listOf(difference).extend({ wasLocked: z.boolean() }),
  },
  listLockDifferences: {
    method: 'GET',
    path: '/lock/history/:id/differences',
    summary: 'Every line that a lock stored otherwise than an earlier lock did',
    access: 'payroll.read',
    slow: true,
    params: idParams,
    reply: listOf(difference),
  },
});
