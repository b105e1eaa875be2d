import type { Timesheet } from '@attendance/contract';
import Banknote from 'lucide-react-native/icons/banknote';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useGo, useMembership } from '#runtime';
import { Card, Column, DailyChart, Notice, Text } from '#ui';
import { RequestsLink } from '../../clock/corrections';
import { LockedNotice, NoScheduleNotice } from '../periods';
import { GrossCard } from './gross-card';
import { strings } from './strings';

/** The most characters that fit a narrow phone in the largest type. */
const HERO_LENGTH = 10;

export function TimesheetSummary({
  timesheet,
  isBrief,
}: {
  timesheet: Timesheet;
  isBrief: boolean;
}): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const go = useGo();
  const { may, memberId: readerId } = useMembership();
  const { memberId, pay, overtimeMinutes, workedMinutes, shiftsToReview } = timesheet;
  const owed = pay === null ? t.rateMissing : format.money(pay);
  const showsPay = may('pay.read', memberId);
  const overtime = format.hours(overtimeMinutes);
  const figure = showsPay ? owed : overtime;

  return (
    <>
      <Card>
        <Column gap={0}>
          <Text variant="caption">{showsPay ? t.owedFor(overtime) : t.overtime}</Text>
          <Text variant={figure.length > HERO_LENGTH ? 'title' : 'hero'}>{figure}</Text>
          <Text variant="caption">{t.workedInAll(format.hours(workedMinutes))}</Text>
        </Column>
        {workedMinutes > 0 && <DailyChart days={timesheet.days} />}
      </Card>
      {showsPay && timesheet.gross === null && (
        <Notice
          icon={Banknote}
          title={may('pay.manage') ? t.setRate : t.askForRate}
          onPress={may('pay.manage') ? () => go.to('Rates', { memberId }) : undefined}
        />
      )}
      {shiftsToReview > 0 && (
        <Notice
          icon={Flag}
          title={t.waitingForReview(shiftsToReview)}
          body={t.countedMeanwhile}
          onPress={may('shifts.review', memberId) ? () => go.to('Review') : undefined}
        />
      )}
      {!timesheet.hasSchedule && <NoScheduleNotice />}
      <LockedNotice period={timesheet} />
      {showsPay && <GrossCard timesheet={timesheet} startsFolded={isBrief} />}
      {memberId === readerId && <RequestsLink />}
    </>
  );
}
