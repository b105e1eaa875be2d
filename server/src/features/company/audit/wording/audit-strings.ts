import type { AuditAction, AuditSubject, AuditVerb } from '@attendance/contract';
import type { BeforeAndAfter } from '#db';
import type { AuditedField } from '../../../identity/writes';

export interface EntryFacts extends BeforeAndAfter {
  /** Whom it is about. */
  who: string | undefined;
  /** They did it themselves. */
  isOwn: boolean;
  /** The record's, in quotation marks. */
  name: string;
}

/** All that the audit log says in one language. A sentence is its actor, a verb and a subject. */
export interface AuditStrings {
  locale: string;
  formerEmployee: string;
  deletedMember: string;
  server: string;
  unnamedKey: string;
  key(name: string, maker: string): string;
  sentence(actor: string, deed: string): string;
  subjects: Record<AuditSubject, (facts: EntryFacts) => string>;
  verbs: Record<AuditVerb, (subject: string) => string>;
  /** In place of the verb, for what someone else has yet to decide. */
  requested(subject: string): string;
  /** For the actions that do not read well as their verb and subject. */
  deeds: Partial<Record<AuditAction, (facts: EntryFacts) => string>>;
  from(subject: string, date: string): string;
  on(subject: string, days: string): string;
  fields: Record<AuditedField, string>;
  words: Record<string, string | undefined>;
  values: Record<'none' | 'yes' | 'no' | 'given' | 'changed' | 'dayOff' | 'theStart', string>;
  duration(hours: number, minutes: number): string;
  dayOfCycle(position: number): string;
}

export function isUnlocking({ before, after }: EntryFacts): boolean {
  const [was, is] = [before?.lockedThrough, after?.lockedThrough] as (string | null)[];
  return (is ?? '') < (was ?? '');
}
