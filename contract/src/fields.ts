import { EARLIEST_DATE, LATEST_DATE } from '@attendance/domain/calendar';
import * as z from 'zod';

export const LANGUAGES = ['en', 'tr'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Options for `refine`: an English message for programs, and a stable reason for the app to translate. */
export function because(reason: string, message: string, path?: string[]): z.core.$ZodCustomParams {
  return { error: message, params: { reason }, path };
}

const outOfRange = because(
  'date_out_of_range',
  `Use a date from ${EARLIEST_DATE} to ${LATEST_DATE}`,
);
const inRange = (value: string): boolean =>
  value >= EARLIEST_DATE && value.slice(0, 10) <= LATEST_DATE;

const EMAIL = /^[^\s\p{C}@"<>(),;:\\[\]]{1,64}@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u;

const anyInstant = z
  .string()
  // ISO 8601 lets the seconds be left out.
  .overwrite((value) => (value[16] === ':' ? value : value.replace(/T\d\d:\d\d(?!:)/, '$&:00')))
  .check(
    z.iso.datetime({
      offset: true,
      abort: true,
      error: 'Write an instant with its offset, as 2026-03-17T09:00:00+03:00',
    }),
  );

const text = (maxLength: number): z.ZodString =>
  z.string().trim().normalize().min(1).max(maxLength);

/** Marks the fields of a reply that are null for a caller who may not see that pay. */
export const MONEY_MARK = 'x-money';

/** The kinds of value that routes are made of. */
export const field = {
  id: z.string().regex(/^[\w-]{1,64}$/, 'Not an id'),
  instant: anyInstant.refine(inRange, outOfRange),
  /** A reading of a phone's clock, which may be decades out. */
  deviceInstant: anyInstant,
  date: z.iso.date({ abort: true }).refine(inRange, outOfRange),
  month: z
    .string()
    .regex(/^20\d\d-(0[1-9]|1[0-2])$/, { error: 'Write a month as YYYY-MM', abort: true }),
  time: z
    .string()
    .regex(/^([01]\d|2[0-3]):[0-5]\d$/, { error: 'Write a time as HH:mm', abort: true }),
  weekday: z.int().min(0).max(6),
  /** In a reply. One that a device stored without it reads as 0, which is older than any. */
  revision: z.int().default(0),
  /** An amount in a reply. Make it nullable wherever a caller may see the hours and not the pay. */
  money: z
    .string()
    .regex(/^-?\d+\.\d\d$/)
    .meta({ [MONEY_MARK]: true }),
  /** A wage in a reply, which may have more places, and is kept from the same callers. */
  rate: z.string().meta({ [MONEY_MARK]: true }),
  email: z
    .string()
    .trim()
    .toLowerCase()
    // Lower-casing "İ" leaves a combining dot, which no mailbox has.
    .overwrite((value) => value.replace(/i\u0307+/g, 'i'))
    .normalize()
    .min(1)
    .max(254)
    .refine((value) => EMAIL.test(value), because('not_an_email', 'Not an e-mail address')),
  language: z.enum(LANGUAGES),
  /** Text of any number of lines. */
  text,
  /** A name or a title. */
  line: (maxLength: number): z.ZodString =>
    text(maxLength).refine(
      (value) => !/\p{Cc}/u.test(value),
      because('one_line', 'Use one line of text'),
    ),
};

export const personName = field.line(80);
export const idParams = z.object({ id: field.id });

/** What a route that is `once`, or that `revises`, takes besides its own input. */
export const writeFields = z
  .object({ id: z.guid().toLowerCase(), revision: z.coerce.number<number>().int().min(0) })
  .partial();
