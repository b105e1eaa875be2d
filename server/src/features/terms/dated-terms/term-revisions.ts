import type { LocalDate } from '@attendance/domain/calendar';
import {
  inList,
  insertAll,
  matching,
  prepared,
  termRevisions,
  type Queryable,
  type Slots,
  type TermSubject,
  type Transaction,
} from '#db';

const readRows = prepared(
  (db, { companyId, subjects, ownerIds }: Slots<'companyId' | 'subjects', 'ownerIds'>) =>
    db
      .select()
      .from(termRevisions)
      .where(
        matching(
          termRevisions,
          { companyId },
          inList(termRevisions.subject, subjects),
          ownerIds && inList(termRevisions.ownerId, ownerIds),
        ),
      ),
);

/** Read them before the terms themselves, so that a change in between is never taken as seen. */
export async function readTermRevisions(
  db: Queryable,
  companyId: string,
  subjects: readonly TermSubject[],
  ownerIds?: readonly string[],
): Promise<(subject: TermSubject, ownerId: string) => number> {
  const rows = await readRows(db, { companyId, subjects, ownerIds });
  const revisions = new Map(rows.map((row) => [row.subject + row.ownerId, row.revision]));
  return (subject, ownerId) => revisions.get(subject + ownerId) ?? 0;
}

export async function readTermRevision(
  db: Queryable,
  companyId: string,
  subject: TermSubject,
  ownerId: string = companyId,
): Promise<number> {
  return (await readTermRevisions(db, companyId, [subject], [ownerId]))(subject, ownerId);
}

/** Call it with the company locked. */
export async function reviseTerms(
  tx: Transaction,
  companyId: string,
  subjects: readonly TermSubject[],
  ownerIds: readonly string[] = [companyId],
): Promise<void> {
  const revisionOf = await readTermRevisions(tx, companyId, subjects, ownerIds);
  const rows = subjects.flatMap((subject) =>
    ownerIds.map((ownerId) => ({
      companyId,
      subject,
      ownerId,
      revision: revisionOf(subject, ownerId) + 1,
    })),
  );
  await insertAll(tx, termRevisions, rows, [termRevisions.revision]);
}

export const daySubject = (date: LocalDate): TermSubject => `day:${date}`;
