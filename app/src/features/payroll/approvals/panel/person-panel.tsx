import type { TimesheetRow } from '@attendance/contract';
import { datesIn } from '@attendance/domain/calendar';
import { isInReview, needsSigning } from '@attendance/domain/timesheets';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useAction, useGo, useMembership, useWrite } from '#runtime';
import { Button, Column, Divider, ListRow, Row, SidePanel, Text, type GridPlace } from '#ui';
import type { ShownPeriod } from '../../periods';
import { DayCell } from '../grid/day-cell';
import { StandingPill } from '../grid/standing-pill';
import { strings } from '../strings';
import { useApprove } from '../use-approve';
import { Fact } from './fact';

export interface PersonPanelProps {
  row: TimesheetRow;
  period: ShownPeriod;
  onOpen: (place: GridPlace | null) => void;
}

export function PersonPanel({ row, period, onOpen }: PersonPanelProps): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const go = useGo();
  const write = useWrite();
  const { company, may } = useMembership();
  const { memberId, notes, gross } = row;
  const approving = useApprove(period);
  const withdrawing = useAction(() =>
    write('withdrawApproval', { body: { ...period.query, memberId } }),
  );
  const mayApprove = company.approvals !== 'off' && may('shifts.review', memberId);
  const isHeldUp = notes.some(({ needsLook, checks }) => needsLook && checks.some(isInReview));

  const days = datesIn(period).flatMap((date, index) => {
    const [worked = 0, overtime = 0] = [row.worked[index], row.overtime[index]];
    const note = notes.find((each) => each.date === date);
    return worked > 0 || note ? { date, worked, overtime, note } : [];
  });

  return (
    <SidePanel
      title={format.person(row.employee)}
      subtitle={period.label}
      onClose={() => onOpen(null)}
      footer={
        <>
          <Button
            label={t.openTimesheet}
            look="soft"
            compact
            onPress={() => go.to('Timesheet', { memberId, ...period.query })}
          />
          {mayApprove && isHeldUp && (
            <Text variant="caption" align="center">
              {t.decideFirst}
            </Text>
          )}
          {mayApprove && !isHeldUp && needsSigning(row.approval) && (
            <Button
              label={t.approvePerson}
              compact
              busy={approving.busy}
              onPress={() => approving.run([row])}
            />
          )}
          {mayApprove && row.approval === 'signed' && (
            <Button
              label={t.withdraw}
              look="plain"
              compact
              busy={withdrawing.busy}
              onPress={withdrawing.run}
            />
          )}
        </>
      }
    >
      <Row wrap gap={8}>
        <StandingPill row={row} />
        {company.asksConfirmation && row.confirmation === 'signed' && (
          <Text variant="caption">{t.confirmed}</Text>
        )}
        {company.asksConfirmation && needsSigning(row.confirmation) && (
          <Text variant="caption">{t.unconfirmed}</Text>
        )}
      </Row>
      <Column gap={0}>
        <Fact name={t.hours} values={[format.duration(row.workedMinutes)]} isStrong />
        <Fact name={t.overtime} values={[format.duration(row.overtimeMinutes)]} />
        {may('pay.read', memberId) && (
          <Fact name={t.gross} values={[gross ? format.money(gross) : t.noRate]} />
        )}
        {days.map(({ date, ...day }) => (
          <Column key={date} gap={0}>
            <Divider />
            <ListRow
              title={format.day(date)}
              subtitle={day.note?.checks.map((check) => t.checks[check]).join(' · ')}
              trailing={
                <Row justify="center" style={{ width: 72 }}>
                  <DayCell {...day} />
                </Row>
              }
              onPress={() => onOpen({ key: memberId, date })}
            />
          </Column>
        ))}
      </Column>
    </SidePanel>
  );
}
