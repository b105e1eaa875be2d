import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { typed, useToday, type FieldBinding } from '#runtime';
import { DateField, Notice } from '#ui';
import { strings } from './strings';
import type { Term } from './term';
import { useSince } from './use-since';

interface StartOfTermProps {
  field: FieldBinding<string>;
  terms: readonly Term[];
  /** The entry that is being corrected, whose date stays. */
  correcting: Term | undefined;
}

export function StartOfTerm({ field, terms, correcting }: StartOfTermProps): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const today = useToday();
  const since = useSince();
  if (correcting)
    return <Notice icon={Pencil} title={t.correcting} body={t.correctingBody(since(correcting))} />;

  const date = typed.date.safeParse(field.value).data;
  const [nextDate] = terms.flatMap(({ from }) => (date && from > date ? from : [])).sort();
  const hints = [
    terms.some(({ from }) => from === date) ? t.replacesHint : t.changeHint,
    ...(nextDate ? [t.untilHint(format.date(nextDate))] : []),
  ];
  const hint = terms.length > 0 ? hints.join(' ') : t.firstHint;
  return <DateField label={t.changeFrom} hint={hint} today={today} {...field} />;
}
