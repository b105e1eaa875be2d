import type { RequestStatus } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import { id, instant, keyword, kind, unicode } from '../columns';

/** What every table of things that are asked for and decided has. */
export const requestColumns = kind(() => ({
  companyId: id().notNull(),
  id: id().notNull(),
  memberId: id().notNull(),
  status: keyword().$type<RequestStatus>().notNull(),
  /** The asker's words. */
  reason: unicode({ length: 500 }),
  createdAt: instant().notNull(),
  decidedAt: instant(),
  deciderId: id(),
  /** The words of whoever closed it. */
  note: unicode({ length: 500 }),
}));

export interface AnyRequestRow {
  id: string;
  memberId: string;
  status: RequestStatus;
  createdAt: Instant;
  decidedAt: Instant | null;
  deciderId: string | null;
}
