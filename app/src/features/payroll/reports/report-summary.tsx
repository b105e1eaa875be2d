import { pricedSumOf, type Report } from '@attendance/contract';
import Banknote from 'lucide-react-native/icons/banknote';
import Flag from 'lucide-react-native/icons/flag';
import { memo, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useGo, useMembership, useQuery } from '#runtime';
import { Card, DailyChart, Notice, Row, Stat } from '#ui';
import { useTeamFilter } from '../../company/teams';
import { LockedNotice, NoScheduleNotice } from '../periods';
import { GrossBreakdown } from './gross-breakdown';
import { strings } from './strings';

export const ReportSummary = memo(function ReportSummary({
  report,
}: {
  report: Report;
}): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const go = useGo();
  const { may } = useMembership();
  const seesPay = may('payroll.read');
  const { total: waiting = 0, missingRates = 0 } =
    useQuery(
      'getReviewCounts',
      { query: { teamId: useTeamFilter().teamId } },
      { enabled: may('shifts.review') },
    ).data ?? {};
  const priced = report.page?.priced ?? {
    pay: pricedSumOf(report.rows, 'pay'),
    gross: pricedSumOf(report.rows, 'gross'),
  };
  const unpriced = seesPay ? priced.gross.missing : 0;

  /** Where some have no rate, the sum of the others. */
  function amountStat(label: string, figure: 'pay' | 'gross'): ReactNode {
    const { amount: ofOthers, missing } = priced[figure];
    const amount = report[figure] ?? ofOthers;
    return (
      <Stat
        label={missing > 0 && amount !== null ? t.without(label, missing) : label}
        value={amount === null ? t.rateMissing : format.money(amount)}
        color={missing > 0 ? 'attention' : undefined}
      />
    );
  }
  const openReview = may('shifts.review') ? (): void => go.to('Review') : undefined;

  return (
    <>
      {report.shiftsToReview > 0 ? (
        <Notice
          icon={Flag}
          title={t.reviewBeforePaying(report.shiftsToReview)}
          body={waiting > report.shiftsToReview ? t.waitingInAll(waiting) : undefined}
          onPress={openReview}
        />
      ) : (
        waiting > Math.min(missingRates, unpriced) && (
          <Notice icon={Flag} title={t.waitingInReview(waiting)} onPress={openReview} />
        )
      )}
      {unpriced > 0 && (
        <Notice
          icon={Banknote}
          title={t.withoutRate(unpriced)}
          onPress={
            missingRates < unpriced && may('pay.manage') ? () => go.to('MissingRates') : openReview
          }
        />
      )}
      {!report.hasSchedule && <NoScheduleNotice />}
      <LockedNotice period={report} />
      <Row wrap>
        <Stat label={t.worked} value={format.hours(report.workedMinutes)} />
        <Stat label={t.overtime} value={format.hours(report.overtimeMinutes)} />
        {seesPay && amountStat(t.overtimePay, 'pay')}
        {seesPay && amountStat(t.gross, 'gross')}
      </Row>
      {seesPay && report.byCode.length > 0 && <GrossBreakdown report={report} />}
      {report.workedMinutes > 0 && (
        <Card>
          <DailyChart days={report.days} />
        </Card>
      )}
    </>
  );
});
