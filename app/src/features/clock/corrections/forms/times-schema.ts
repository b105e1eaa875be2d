import { reasonSchema } from '@attendance/contract';
import { toIso, type Instant, type WallClock } from '@attendance/domain/calendar';
import {
  placeEnd,
  placeStart,
  type Placing,
  type ShiftTimes,
} from '@attendance/domain/corrections';
import * as z from 'zod';
import { typed } from '#runtime';

/** The two times have the API's names, so that its refusals appear beside them. */
export interface TypedTimes {
  date: string;
  startAt: string;
  endAt: string;
  startPick: Instant | null;
  endPick: Instant | null;
  reason: string;
}

/** A time that was left as it is stored is left out. */
export interface GivenTimes {
  startAt?: string;
  endAt?: string;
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

export function timesSchema(
  wallClock: WallClock,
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
      reason: reasonSchema,
    })
    .transform((values, context) => {
      const placings = placeTyped(wallClock, values, stored);
      const given: GivenTimes = { reason: values.reason };
      for (const edge of ['startAt', 'endAt'] as const) {
        const placing = placings[edge];
        if (placing?.instant) {
          if (placing.instant !== stored?.[edge]) given[edge] = toIso(placing.instant);
        } else if (placing) {
          const reason = placing.candidates.length > 0 ? 'repeated_time' : 'skipped_time';
          context.addIssue({ code: 'custom', path: [edge], params: { reason } });
        }
      }
      return given;
    });
}
