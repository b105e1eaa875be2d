import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { typed, useToday, type FieldBinding } from '#runtime';
import { DateField, Notice } from '#ui';
import { strings } from './strings';
import { holdsFromStart, termAfter, type Term } from './term';
import { useSince } from './use-since';
import type { TermEditing } from './use-term-editing';

interface StartOfTermProps<Row> {
  field: FieldBinding<string>;
  editing: TermEditing<Row>;
  /** Whether a new entry takes the place of the one after it, rather than ending there. */
  bringsForward?: (next: Row) => boolean;
}

export function StartOfTerm<Row extends Term>({
  field,
  editing,
  bringsForward,
}: StartOfTermProps<Row>): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const today = useToday();
  const since = useSince();
  const { terms, correcting, isFirst, isWhollyOpen, opensOn } = editing;
  if (isFirst) return <Notice tone="neutral" title={t.fromTheStart} body={t.firstHint} />;

  const date = typed.date.safeParse(field.value).data;
  const others = terms.filter((term) => term !== correcting && !holdsFromStart(term));
  const next = date ? termAfter(others, date) : undefined;
  const replacesOne = others.some(({ from }) => from === date);
  const hints = [correcting ? t.moveHint : t.changeHint];
  if (replacesOne) hints[0] = t.replacesHint;
  if (next) {
    const isBroughtForward = !correcting && !replacesOne && bringsForward?.(next);
    hints.push((isBroughtForward ? t.forwardHint : t.untilHint)(format.date(next.from)));
  }
  const label = correcting ? t.startsOn : t.changeFrom;
  const dateField = <DateField label={label} hint={hints.join(' ')} today={today} {...field} />;
  if (!correcting) return dateField;

  const reach = isWhollyOpen ? t.correctsAll : t.correctsFrom(format.date(opensOn));
  return (
    <>
      <Notice icon={Pencil} title={t.correcting} body={`${since(correcting, terms)}. ${reach}`} />
      {editing.takesDate && dateField}
    </>
  );
}
