import type { ApiKey } from '@attendance/contract';
import { mysqlTable } from 'drizzle-orm/mysql-core';
import { digest, id, instant, keyedBy, keyword, unicode } from '../columns';

/** A revoked key keeps its row, since the audit log names it. */
export const apiKeys = mysqlTable(
  'api_keys',
  {
    companyId: id().notNull(),
    id: id().notNull(),
    /** Null once its maker's account is deleted. */
    name: unicode({ length: 80 }),
    role: keyword().$type<ApiKey['role']>().notNull(),
    /** A member. */
    makerId: id().notNull(),
    /** Null once it is revoked. */
    tokenHash: digest().unique('by_token'),
    createdAt: instant().notNull(),
    lastUsedAt: instant(),
  },
  (table) => [keyedBy(table.companyId, table.id)],
);
