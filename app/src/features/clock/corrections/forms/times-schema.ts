import { reasonSchema } from '@attendance/contract';
import { toIso, type Instant, type Span, type WallClock } from '@attendance/domain/calendar';
import {
  isMistypedYear,
  placeEnd,
  placeStart,
  type Placing,
  type ShiftTimes,
} from '@attendance/domain/corrections';
import { MAX_OPEN_SHIFT } from '@attendance/domain/shifts';
import * as z from 'zod';
import { typed } from '#runtime';

/** The two times have the API's names, so that its refusals appear beside them. */
export interface TypedTimes {
  date: string;
  startAt: string;
  endAt: string;
  startPick: Instant | null;
  endPick: Instant | null;
  confirmedLength: number | null;
  jobId: string | null;
  reason: string;
}

/** A time that was left as it is stored is left out. */
export interface GivenTimes {
  startAt?: string;
  endAt?: string;
  jobId?: string | null;
  reason: string;
}

/** As far as what is typed so far can be understood. */
export function placeTyped(
  wallClock: WallClock,
  values: TypedTimes,
  stored?: ShiftTimes,
): { startAt?: Placing; endAt?: Placing } {
  const date = typed.date.safeParse(values.date).data;
  const [start, end] = [values.startAt, values.endAt].map(
    (text) => typed.time.safeParse(text).data,
  );
  if (!date || !start) return {};
  const startAt = placeStart(wallClock, { date, time: start, picked: values.startPick }, stored);
  if (!end || !startAt.instant) return { startAt };
  const typedEnd = { date, time: end, picked: values.endPick };
  return { startAt, endAt: placeEnd(wallClock, typedEnd, startAt.instant, stored) };
}

/** A length that a slip of the start or the date explains better than a day's work does. */
export function isUnlikelyLength({ startAt, endAt }: Span, stored?: ShiftTimes): boolean {
  return (
    endAt - startAt > Math.max(MAX_OPEN_SHIFT, stored?.endAt ? stored.endAt - stored.startAt : 0)
  );
}

export function timesSchema(
  wallClock: WallClock,
  now: Instant,
  stored?: ShiftTimes,
): z.ZodType<GivenTimes, TypedTimes> {
  const mayGoOn = stored?.endAt === null;
  const blankOrTime = z
    .string()
    .trim()
    .refine((text) => !text || typed.time.safeParse(text).success, {
      params: { reason: 'not_a_time' },
    });
  return z
    .object({
      date: typed.date,
      startAt: typed.time,
      endAt: mayGoOn ? blankOrTime : typed.time,
      startPick: z.number().nullable(),
      endPick: z.number().nullable(),
      confirmedLength: z.number().nullable(),
      jobId: z.string().nullable(),
      reason: reasonSchema,
    })
    .transform((values, context) => {
      const placings = placeTyped(wallClock, values, stored);
      const refuse = (field: keyof TypedTimes, reason: string): void =>
        context.addIssue({ code: 'custom', path: [field], params: { reason } });
      const given: GivenTimes = { jobId: values.jobId, reason: values.reason };
      for (const edge of ['startAt', 'endAt'] as const) {
        const placing = placings[edge];
        if (placing?.instant) {
          if (placing.instant !== stored?.[edge]) given[edge] = toIso(placing.instant);
        } else if (placing) {
          refuse(edge, placing.candidates.length > 0 ? 'repeated_time' : 'skipped_time');
        }
      }
      const [startAt, endAt] = [placings.startAt?.instant, placings.endAt?.instant];
      if (startAt && isMistypedYear(startAt, now, stored?.startAt)) refuse('date', 'over_a_year');
      if (
        startAt &&
        endAt &&
        isUnlikelyLength({ startAt, endAt }, stored) &&
        values.confirmedLength !== endAt - startAt
      )
        refuse('endAt', 'unlikely_length');
      return given;
    });
}
