import type { CostComparison } from '@attendance/contract';
import { filterByText } from '@attendance/domain/typed';
import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useFormat, useStrings, type Format } from '#i18n';
import { Button, Column, Divider, ListRow, SearchField, Sheet, Text } from '#ui';
import { strings } from './strings';

const SHOWN_AT_FIRST = 3;

export const signed = (format: Format, amount: string): string =>
  (Number(amount) > 0 ? '+' : '') + format.money(amount);

export function Comparison({
  title,
  difference,
  rows,
}: CostComparison & { title: string }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const [search, setSearch] = useState<string | null>(null);

  return (
    <Column gap={0}>
      <Text variant="caption">{title}</Text>
      <Text variant="title" color="attention">
        {signed(format, difference)}
      </Text>
      <Text variant="caption">{t.people(rows.length)}</Text>
      {rows.slice(0, SHOWN_AT_FIRST).map((row) => (
        <Move key={row.memberId} {...row} />
      ))}
      {rows.length > SHOWN_AT_FIRST && (
        <Button label={t.showAll(rows.length)} look="plain" compact onPress={() => setSearch('')} />
      )}
      {search !== null && (
        <Sheet title={title} holds="long-list" onClose={() => setSearch(null)}>
          <SearchField value={search} onChange={setSearch} />
          <FlatList
            tabIndex={0}
            data={filterByText(rows, search, (row) => format.person(row.employee))}
            keyExtractor={(row) => row.memberId}
            ItemSeparatorComponent={Divider}
            renderItem={({ item }) => <Move {...item} />}
          />
        </Sheet>
      )}
    </Column>
  );
}

function Move({ employee, before, after, difference }: CostComparison['rows'][number]): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const hoursMove = before.overtimeMinutes !== after.overtimeMinutes;
  const describe = ({ pay, overtimeMinutes }: typeof before): string =>
    (pay === null ? t.noRate : format.money(pay)) +
    (hoursMove ? ` (${format.hours(overtimeMinutes)})` : '');

  return (
    <ListRow
      title={format.person(employee)}
      subtitle={`${describe(before)} → ${describe(after)}`}
      trailing={difference !== null && <Text variant="strong">{signed(format, difference)}</Text>}
    />
  );
}
