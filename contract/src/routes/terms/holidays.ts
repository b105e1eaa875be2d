import * as z from 'zod';
import { field } from '../../fields';
import { listOf, revisedListOf } from '../../lists';
import { defineRoutes } from '../../route';

export const MAX_HOLIDAY_NAME = 120;
const MAX_HOLIDAYS_AT_ONCE = 366;

export const newHolidaySchema = z.object({
  date: field.date,
  name: field.line(MAX_HOLIDAY_NAME),
  /** For a half day, the time from which it is a holiday. */
  startsAt: field.time.nullable().default(null),
});

export const newHolidaysSchema = z.array(newHolidaySchema).min(1).max(MAX_HOLIDAYS_AT_ONCE);

export const holidaySchema = z.object({
  date: field.date,
  name: z.string(),
  startsAt: field.time.nullable(),
});

const year = z.coerce.number<number>().int().min(2000).max(2099);
const placeCode = z.string().regex(/^[\p{L}\p{N} ._-]{1,40}$/u, 'Not the code of a place');
const language = field.language.default('en');

export const holidaysRoutes = defineRoutes({
  listHolidays: {
    method: 'GET',
    path: '/holidays',
    summary: "The company's holidays, earliest first",
    access: 'company.read',
    query: z.object({ year: year.optional() }),
    reply: revisedListOf(holidaySchema),
  },
  addHoliday: {
    method: 'POST',
    path: '/holidays',
    summary: 'Make a date a holiday, replacing the one that it has',
    access: 'pay.manage',
    audit: 'holiday.set',
    once: 'change',
    revises: 'the holidays',
    body: newHolidaySchema,
    reply: holidaySchema,
    refusals: ['period_locked'],
  },
  addHolidays: {
    method: 'POST',
    path: '/holidays/batch',
    summary: 'Add several holidays, or none if any is refused',
    access: 'pay.manage',
    audit: 'holiday.set',
    once: 'change',
    revises: 'the holidays',
    body: z.object({ holidays: newHolidaysSchema }),
    refusals: ['period_locked'],
  },
  removeHoliday: {
    method: 'DELETE',
    path: '/holidays/:date',
    summary: 'Make a date an ordinary day',
    access: 'pay.manage',
    audit: 'holiday.removed',
    once: 'change',
    revises: 'the holidays',
    params: z.object({ date: field.date }),
    refusals: ['period_locked'],
  },
  listHolidayPlaces: {
    method: 'GET',
    path: '/holidays/places',
    summary: "The countries whose public holidays are known, or one country's regions",
    access: 'pay.manage',
    light: true,
    query: z.object({ country: placeCode.optional(), language }),
    reply: listOf(
      z.object({ code: z.string(), name: z.string(), otherNames: z.array(z.string()).optional() }),
    ),
  },
  proposeHolidays: {
    method: 'GET',
    path: '/holidays/proposals',
    summary: "A year's public holidays to choose from; data from date-holidays, CC BY-SA 4.0",
    access: 'pay.manage',
    query: z.object({ country: placeCode, region: placeCode.optional(), year, language }),
    reply: listOf(holidaySchema).extend({
      /** Bank holidays, optional days and observances, which only some employers give. */
      others: z.array(holidaySchema),
    }),
  },
});
