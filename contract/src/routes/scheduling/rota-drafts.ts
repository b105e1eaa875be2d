import { daysBetween } from '@attendance/domain/calendar';
import { COPY_SKIP_REASONS } from '@attendance/domain/schedules';
import * as z from 'zod';
import { because, field } from '../../fields';
import { defineRoutes } from '../../route';
import { dayInput, rotaBlockSchema, trimOverlaps } from '../../working-hours';

export const MAX_DRAFT_DAYS = 5000;
export const MAX_PUBLISHED_SPAN_DAYS = 62;

const memberDay = z.object({ memberId: field.id, date: field.date });
const seenDay = memberDay.extend({ revision: z.int().min(0).optional() });

const draftDayInput = seenDay
  .extend({
    blocks: dayInput.nullable().optional().describe('None is a day off, and null the usual hours'),
    discard: z.literal(true).optional().describe('In place of `blocks`: keep what is published'),
  })
  .refine(
    ({ blocks, discard }) => (blocks === undefined) === Boolean(discard),
    because('blocks_or_discard', 'Give either blocks or discard', ['blocks']),
  );

const isEachOnce = (days: z.output<typeof memberDay>[]): boolean =>
  new Set(days.map(({ memberId, date }) => memberId + date)).size === days.length;

/** A day as the rota now shows it. */
const savedDay = memberDay.extend({
  blocks: z.array(rotaBlockSchema).readonly(),
  isDraft: z.boolean(),
  revision: z.int(),
});

export const publishedSpan = z
  .object({ from: field.date, to: field.date, teamId: field.id.optional() })
  .refine(
    ({ from, to }) => from <= to,
    because('end_before_start', 'The last day is before the first', ['to']),
  )
  .refine(
    ({ from, to }) => daysBetween(from, to) < MAX_PUBLISHED_SPAN_DAYS,
    because('period_too_long', `Publish at most ${MAX_PUBLISHED_SPAN_DAYS} days at once`, ['to']),
  );

const skippedDay = memberDay.extend({ reason: z.enum(COPY_SKIP_REASONS) });

export type DraftDayInput = z.input<typeof draftDayInput>;
export type SavedRotaDay = z.output<typeof savedDay>;
export type SkippedRotaDay = z.output<typeof skippedDay>;

export const rotaDraftsRoutes = defineRoutes({
  saveRotaDraft: {
    method: 'PUT',
    path: '/rota/draft',
    summary: 'Draft some days, all or none; a draft that equals what is published is no draft',
    access: 'rota.change',
    audit: { none: 'A draft moves nothing until it is published' },
    once: 'change',
    body: z.object({
      days: z
        .array(draftDayInput)
        .min(1)
        .max(MAX_DRAFT_DAYS, { abort: true })
        .refine(isEachOnce, because('day_twice', "Give each person's day once")),
    }),
    reply: z.object({ days: z.array(savedDay) }),
    refusals: ['period_locked', 'changed_meanwhile'],
  },
  copyRota: {
    method: 'POST',
    path: '/rota/copy',
    summary: 'Draft the week that begins at `to` from the one that begins at `from`',
    access: 'rota.change',
    audit: { none: 'A draft moves nothing until it is published' },
    once: 'change',
    slow: true,
    body: z
      .object({
        from: field.date,
        to: field.date,
        teamId: field.id.optional(),
        replaceDrafts: z.boolean().default(true).describe('With false, drafted days are kept'),
      })
      .refine(
        ({ from, to }) => Math.abs(daysBetween(from, to)) >= 7,
        because('weeks_overlap', 'The two weeks share a day', ['to']),
      ),
    reply: z.object({
      /** How many days of that week are now drafts. */
      drafts: z.int(),
      /** The shifts that were not copied, by the date that they would have had. */
      skipped: z.array(skippedDay.extend({ displayName: z.string() })),
    }),
    refusals: ['period_locked'],
  },
  publishRota: {
    method: 'POST',
    path: '/rota/publish',
    summary: 'Publish the drafts of some days, and tell each person whose days moved',
    access: 'rota.change',
    audit: 'day.changed',
    once: 'change',
    slow: true,
    body: publishedSpan.safeExtend({
      days: z
        .array(seenDay)
        .max(10 * MAX_DRAFT_DAYS, { abort: true })
        .optional()
        .describe('Only these drafts, as they were seen'),
      withUnseen: z.boolean().optional().describe('Check `days`, and publish the other drafts too'),
      trimOverlaps,
    }),
    refusals: ['changed_meanwhile'],
  },
  discardRotaDrafts: {
    method: 'POST',
    path: '/rota/discard',
    summary: "Put everyone's drafts of some days back to what is published",
    access: 'rota.change',
    audit: { none: 'A draft moves nothing until it is published' },
    once: 'change',
    slow: true,
    body: publishedSpan,
  },
});
