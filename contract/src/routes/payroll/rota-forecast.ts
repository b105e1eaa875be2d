import { daysBetween } from '@attendance/domain/calendar';
import * as z from 'zod';
import { because, field } from '../../fields';
import { peoplePageQuery } from '../../lists';
import { defineRoutes } from '../../route';
import { teamPeriodQuery } from '../company/teams';
import { publishedSpan } from '../scheduling/rota-drafts';
import { warningSchema } from '../scheduling/rota-settings';
import { missedMealSchema, totalsSchema } from './timesheets';

export const MAX_FORECAST_MEMBER_IDS = 100;
export const MAX_WARNINGS_OF_OTHERS = 100;
const MAX_FORECAST_DAYS = 93;

const forecastDay = totalsSchema.pick({ workedMinutes: true, overtimeMinutes: true, gross: true });

const forecastRow = totalsSchema.extend({
  memberId: field.id,
  /** One for each date of the period, with its share of what is paid on the week's last day. */
  days: z.array(
    forecastDay.extend({
      /** Where one earns a premium, which is part of `gross`. */
      missedMeal: missedMealSchema.extend({ premium: field.money.nullable() }).optional(),
    }),
  ),
});

/** Those on the rota whom `limit` or `search` leaves out. */
const forecastOfOthers = z.object({
  /** This and each day's are of those who have a rate. */
  gross: field.money.nullable(),
  days: z.array(forecastDay.pick({ gross: true })),
  withNoRate: z.int().nullable(),
  overtimeMinutes: z.int(),
  missedMeals: z.int(),
  warningCount: z.int(),
  /** The first few. */
  warnings: z.array(warningSchema.extend({ displayName: z.string() })),
});

export type ForecastOfOthers = z.output<typeof forecastOfOthers>;
export type RotaForecastRow = z.output<typeof forecastRow>;

export const rotaForecastRoutes = defineRoutes({
  getRotaForecast: {
    method: 'GET',
    path: '/rota/forecast',
    summary: 'The hours, pay and warnings of a period if its rest is worked as drafted',
    access: 'rota.read',
    slow: true,
    query: teamPeriodQuery
      .safeExtend({
        ...peoplePageQuery,
        memberIds: z
          .string()
          .transform((ids) => ids.split(','))
          .pipe(z.array(field.id).max(MAX_FORECAST_MEMBER_IDS))
          .optional()
          .describe('Only these people, with commas between'),
      })
      .refine(
        ({ from, to }) => !from || !to || daysBetween(from, to) < MAX_FORECAST_DAYS,
        because('period_too_long', `A forecast has at most ${MAX_FORECAST_DAYS} days`, ['to']),
      ),
    reply: z.object({
      rows: z.array(forecastRow),
      /** Of the rows, before any were left out. */
      days: z.array(forecastDay),
      totals: totalsSchema,
      warnings: z.array(warningSchema),
      /** `limit` and `search` choose the people that they do in `GET /rota` from the first day. */
      others: forecastOfOthers.optional(),
    }),
  },
  previewPublishing: {
    method: 'GET',
    path: '/rota/publish-preview',
    summary: 'Whose pay for days up to today would move if these drafts were published',
    access: 'rota.change',
    slow: true,
    query: publishedSpan,
    reply: z.object({
      items: z.array(
        z.object({
          memberId: field.id,
          displayName: z.string(),
          /** What each figure gains. */
          workedMinutes: z.int(),
          overtimeMinutes: z.int(),
          gross: field.money.nullable(),
        }),
      ),
    }),
  },
});
