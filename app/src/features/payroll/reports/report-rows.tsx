import type { AttendanceRow, ReportRow } from '@attendance/contract';
import { useMemo, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useMembership } from '#runtime';
import { Column, Pill, Row, Text, type TableColumn } from '#ui';
import { Money } from './money';
import { strings } from './strings';

export interface ReportLine extends ReportRow {
  attendance: AttendanceRow | undefined;
}

const COUNTS = ['lateArrivals', 'earlyLeaves', 'absences', 'leaveDays', 'sickDays'] as const;
const CHARACTER_WIDTH = 9;

export function useReportColumns(rows: readonly ReportLine[]): TableColumn<ReportLine>[] {
  const t = useStrings(strings);
  const { hourCount, money } = useFormat();
  const seesPay = useMembership().may('payroll.read');
  const minWidth = useMemo(() => {
    const largest = rows.reduce((most, { gross }) => Math.max(most, Math.abs(Number(gross))), 0);
    return CHARACTER_WIDTH * money(largest.toFixed(2)).length;
  }, [rows, money]);
  return useMemo(() => {
    const hours = (
      title: string,
      sizeOf: (row: ReportLine) => number,
    ): TableColumn<ReportLine> => ({
      title,
      sizeOf,
      share: 1.25,
      align: 'right',
      render: (row) => hourCount(sizeOf(row)),
    });
    const amount = (title: string, figure: 'pay' | 'gross'): TableColumn<ReportLine> => ({
      title,
      share: 1.2,
      minWidth,
      align: 'right',
      render: (row) => (
        <Money amount={row[figure]} variant={figure === 'gross' ? 'strong' : 'body'} />
      ),
      sizeOf: (row) => Number(row[figure] ?? Number.MAX_VALUE),
    });
    const columns: TableColumn<ReportLine>[] = [
      {
        title: t.employee,
        share: 2.2,
        render: (row) => <Name row={row} lines={1} />,
      },
      {
        title: t.attendance,
        share: 1.5,
        render: (row) => <Attendance row={row} lines={1} />,
        sizeOf: ({ attendance: counts }) =>
          counts ? counts.lateArrivals + counts.earlyLeaves + counts.absences : 0,
      },
      hours(t.workedHours, (row) => row.workedMinutes),
      hours(t.overtimeHours, (row) => row.overtimeMinutes),
    ];
    if (seesPay) columns.push(amount(t.overtimePay, 'pay'), amount(t.gross, 'gross'));
    return columns;
  }, [t, hourCount, seesPay, minWidth]);
}

export function CompactRow({ row }: { row: ReportLine }): ReactNode {
  const t = useStrings(strings);
  const { hours } = useFormat();
  const seesPay = useMembership().may('payroll.read');
  return (
    <Row align="flex-start" style={{ paddingVertical: 12 }}>
      <Column gap={0} grow>
        <Name row={row} />
        <Text variant="caption">{t.hoursWorked(hours(row.workedMinutes))}</Text>
        <Attendance row={row} />
      </Column>
      <Column gap={0} align="flex-end">
        {seesPay && (
          <Row gap={6}>
            <Text variant="caption">{t.grossInBrief}</Text>
            <Money amount={row.gross} variant="strong" />
          </Row>
        )}
        <Row gap={6}>
          <Text variant="caption">{`+${hours(row.overtimeMinutes)}`}</Text>
          {seesPay && Number(row.pay) !== 0 && (
            <Money amount={row.pay} variant="label" color="attention" />
          )}
        </Row>
      </Column>
    </Row>
  );
}

interface CellProps {
  row: ReportLine;
  lines?: 1;
}

function Name({ row: { employee, shiftsToReview }, lines }: CellProps): ReactNode {
  const t = useStrings(strings);
  return (
    <Row wrap={!lines} gap={8} style={{ rowGap: 0, flexShrink: 1 }}>
      <Text variant="strong" numberOfLines={lines}>
        {employee}
      </Text>
      {shiftsToReview > 0 && <Pill tone="attention" label={t.toReview(shiftsToReview)} />}
    </Row>
  );
}

function Attendance({ row: { attendance }, lines }: CellProps): ReactNode {
  const t = useStrings(strings);
  const counts = COUNTS.flatMap((kind) => (attendance?.[kind] ? t[kind](attendance[kind]) : []));
  return (
    counts.length > 0 && (
      <Text variant="caption" numberOfLines={lines}>
        {counts.join(' · ')}
      </Text>
    )
  );
}
