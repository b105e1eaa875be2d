import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useToday } from '#runtime';
import { Column, Heading, ListCard, ListRow, Pill, Text } from '#ui';
import { strings } from './strings';
import { currentTerm, type Term } from './term';
import { useSince } from './use-since';
import type { TermEditing } from './use-term-editing';

interface TermHistoryProps<Row> {
  editing: TermEditing<Row>;
  titleOf: (term: Row) => string;
  onCorrect: (term: Row) => void;
}

export function TermHistory<Row extends Term>({
  editing: { terms, firstOpenDayOf },
  titleOf,
  onCorrect,
}: TermHistoryProps<Row>): ReactNode {
  const t = useStrings(strings);
  const today = useToday();
  const since = useSince();
  if (terms.length === 0) return null;
  const current = currentTerm(terms, today);

  function pillOf(term: Row): ReactNode {
    if (term === current) return <Pill label={t.current} />;
    return term.from > today && <Pill label={t.upcoming} tone="attention" />;
  }

  return (
    <>
      <Column gap={0} style={{ marginTop: 8 }}>
        <Heading>{t.history}</Heading>
        <Text variant="caption">{t.historyHint}</Text>
      </Column>
      <ListCard>
        {terms.map((term) => (
          <ListRow
            key={term.from}
            title={titleOf(term)}
            subtitle={since(term, terms) + (firstOpenDayOf(term) ? '' : ` · ${t.closed}`)}
            trailing={pillOf(term)}
            onPress={firstOpenDayOf(term) ? () => onCorrect(term) : undefined}
          />
        ))}
      </ListCard>
    </>
  );
}
