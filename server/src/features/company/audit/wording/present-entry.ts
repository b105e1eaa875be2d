import type { AuditEntry } from '@attendance/contract';
import { THE_START, toIso } from '@attendance/domain/calendar';
import type { AuditRow, BeforeAndAfter } from '#db';
import { kindOfField } from '../../../identity/writes';
import type { Names } from '../read-entries';
import { fromStored } from '../stored-values';
import type { EntryFacts } from './audit-strings';
import { labelOf, wordValue } from './word-value';
import type { Wording } from './wording';

/** The sentence tells these, so they are details only where they changed. */
const IN_THE_SENTENCE = ['name', 'from', 'to', 'date', 'lastDate'];

export function presentEntry(row: AuditRow, names: Names, wording: Wording): AuditEntry {
  const { strings } = wording;
  const values = fromStored(row);
  const keptId = (id: string | null): string | null => names.members.get(id)?.linkedTo ?? id;
  const keyName = (id: string | null): string => names.keys.get(id) ?? strings.unnamedKey;
  function nameOf(id: string | null): string {
    const person = names.members.get(id);
    return person?.isErased
      ? strings.formerEmployee
      : (person?.displayName ?? strings.deletedMember);
  }
  function recordName(): unknown {
    if (row.subject === 'api_key') return keyName(row.recordId);
    return row.subject === 'records' ? nameOf(row.recordId) : (values.after ?? values.before)?.name;
  }

  const [actorId, memberId] = [keptId(row.actorId), keptId(row.memberId)];
  const person = actorId ? nameOf(actorId) : strings.server;
  const key = row.apiKeyId && keyName(row.apiKeyId);
  const memberName = memberId && nameOf(memberId);
  const facts = {
    ...values,
    who: memberName ?? undefined,
    isOwn: !key && actorId === memberId,
    name: `“${String(recordName())}”`,
  };
  return {
    ...values,
    id: row.id,
    at: toIso(row.at),
    actorId,
    actorName: key ?? person,
    apiKeyId: row.apiKeyId,
    action: `${row.subject}.${row.verb}`,
    memberId,
    memberName,
    recordId: row.recordId,
    sentence: strings.sentence(
      key ? strings.key(key, person) : person,
      deedOf(row, facts, wording),
    ),
    details: detailsOf(values, row, wording),
  };
}

function deedOf({ subject, verb }: AuditRow, facts: EntryFacts, wording: Wording): string {
  const { strings } = wording;
  const special = strings.deeds[`${subject}.${verb}`];
  if (special) return special(facts);

  const { from, to, date = to && from, lastDate = to } = facts.after ?? facts.before ?? {};
  const spell = (day: unknown): string => wordValue('date', day, wording);
  let what = strings.subjects[subject](facts);
  if (date) what = strings.on(what, [...new Set([date, lastDate ?? date])].map(spell).join(' – '));
  else if (from && from !== THE_START) what = strings.from(what, spell(from));
  return facts.after?.status === 'open' ? strings.requested(what) : strings.verbs[verb](what);
}

function detailsOf(
  { before, after }: BeforeAndAfter,
  { names }: AuditRow,
  wording: Wording,
): AuditEntry['details'] {
  return Object.entries(after ?? before ?? {}).flatMap(([name, latest]) => {
    const kind = kindOfField(name);
    const word = (value: unknown): string =>
      (kind === 'reference' && names?.[String(value)]) || wordValue(name, value, wording);
    const label = labelOf(name, wording);
    const value = word(latest);
    const was = before && after && name !== 'reason' ? word(before[name]) : null;

    if (was !== null && was !== value) return { label, was, value };
    if (IN_THE_SENTENCE.includes(name)) return [];
    return {
      label,
      was: null,
      value: was && kind === 'withheld' ? wording.strings.values.changed : value,
    };
  });
}
