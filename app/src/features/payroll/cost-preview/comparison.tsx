import type { CostComparison } from '@attendance/contract';
import type { Amount } from '@attendance/domain/money';
import type { Totals } from '@attendance/domain/pay';
import { filterByText } from '@attendance/domain/typed';
import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useFormat, useStrings, type Format } from '#i18n';
import { Button, Column, Divider, Row, SearchField, Sheet, Text } from '#ui';
import { payMovesOf, type PayMove } from './pay-moves';
import { strings } from './strings';

const SHOWN_AT_FIRST = 3;

export const signed = (format: Format, amount: string): string =>
  (Number(amount) > 0 ? '+' : '') + format.money(amount);

export function Comparison({
  title,
  ...comparison
}: CostComparison & { title: string }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const [search, setSearch] = useState<string | null>(null);
  const rows = payMovesOf(comparison);

  return (
    <Column gap={0}>
      <Text variant="caption">{title}</Text>
      <Text variant="title" color="attention">
        {signed(format, comparison.gross.difference)}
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

function Move({ employee, gross, overtime }: PayMove): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const money = (amount: Amount | null): string =>
    amount === null ? t.noRate : format.money(amount);
  const hoursMove = overtime?.before.overtimeMinutes !== overtime?.after.overtimeMinutes;
  const describe = ({ pay, overtimeMinutes }: Pick<Totals, 'pay' | 'overtimeMinutes'>): string =>
    money(pay) + (hoursMove ? ` (${format.hours(overtimeMinutes)})` : '');
  const change = (label: string, before: string, after: string): ReactNode => (
    <Row wrap gap={6} style={{ rowGap: 0 }}>
      <Text variant="caption">{label}</Text>
      <Text variant="caption" color="text">{`${before} → ${after}`}</Text>
    </Row>
  );

  return (
    <Column gap={0} style={{ paddingVertical: 12 }}>
      <Row justify="space-between">
        <Text variant="strong">{format.person(employee)}</Text>
        {gross?.difference ? (
          <Text variant="strong">{signed(format, gross.difference)}</Text>
        ) : null}
      </Row>
      {gross && change(t.gross, money(gross.before), money(gross.after))}
      {overtime && change(t.overtime, describe(overtime.before), describe(overtime.after))}
    </Column>
  );
}
