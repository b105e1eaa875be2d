import { toRate } from '@attendance/domain/money';
import type { AuditRow, BeforeAndAfter } from '#db';
import { kindOfField } from '../../identity/writes';

type Stored = Pick<AuditRow, 'values' | 'personal'>;
type Side = BeforeAndAfter['after'];

export function toStored({ before, after }: BeforeAndAfter): Stored {
  const part = (isPersonal: boolean): BeforeAndAfter => ({
    before: pick(before, isPersonal),
    after: pick(after, isPersonal),
  });
  const hasPersonal = Object.keys(after ?? before ?? {}).some(
    (name) => kindOfField(name) === 'personal',
  );
  return { values: part(false), personal: hasPersonal ? part(true) : null };
}

export function fromStored({ values, personal }: Stored): BeforeAndAfter {
  return {
    before: values.before && { ...values.before, ...personal?.before },
    after: values.after && { ...values.after, ...personal?.after },
  };
}

function pick(side: Side, isPersonal: boolean): Side {
  if (!side) return null;
  const fields = Object.entries(side).filter(
    ([name]) => (kindOfField(name) === 'personal') === isPersonal,
  );
  return Object.fromEntries(fields.map(([name, value]) => [name, storedValue(name, value)]));
}

/** Decimals are written as the rest of the API writes them, and not as MySQL pads them. */
function storedValue(name: string, value: unknown): unknown {
  const kind = kindOfField(name);
  if (kind === 'withheld') return value !== null;
  if (typeof value !== 'string') return value;
  if (kind === 'money') return toRate(value);
  return kind === 'number' ? String(Number(value)) : value;
}
