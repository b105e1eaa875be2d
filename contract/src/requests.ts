import * as z from 'zod';
import { field } from './fields';

/** An open request is approved, declined or withdrawn. Leave that is approved can still be cancelled, and a swap or claim lapses when its shifts change. */
export const REQUEST_STATUSES = [
  'open',
  'approved',
  'declined',
  'withdrawn',
  'cancelled',
  'lapsed',
] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

/** Of one subject, for one person, counting those that are open and those made in the last 24 hours. */
export const MAX_REQUESTS = 100;

export const reasonSchema = field.text(500);

/** What everything that is asked for and decided has. */
export const requestFields = z.object({
  id: field.id,
  revision: field.revision,
  memberId: field.id,
  status: z.enum(REQUEST_STATUSES),
  createdAt: field.instant,
  decidedAt: field.instant.nullable(),
  /** The name of whoever decided. */
  decidedBy: z.string().nullable(),
});

export type RequestFields = z.output<typeof requestFields>;
