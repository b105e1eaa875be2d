import type { ReviewItem, TimesheetDay } from '@attendance/contract';
import { type LocalDate, type WallClock } from '@attendance/domain/calendar';
import { includesDate } from '@attendance/domain/leave';
import { isInReview } from '@attendance/domain/timesheets';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { Pending, useGo, useMembership, useQuery } from '#runtime';
import { Button, Notice, SidePanel, Text, useIsWide, useToast } from '#ui';
import { useWarningText } from '../../../scheduling/limits';
import { ReviewCard, shiftOf } from '../../review';
import { DayDetails } from '../../timesheets';
import { strings } from '../strings';
import { useApprove } from '../use-approve';
import { DayPay } from './day-pay';
import { DayTimes } from './day-times';
import { OffRotaNotice } from './off-rota-notice';
import type { PersonPanelProps } from './person-panel';

interface DayPanelProps extends PersonPanelProps {
  date: LocalDate;
  hasNext: boolean;
  onSettled: () => void;
}

function isAbout(item: ReviewItem, { date, shifts }: TimesheetDay, wallClock: WallClock): boolean {
  if (item.kind === 'missing_rate' || item.kind === 'cover') return false;
  if (item.kind === 'leave') return includesDate(item.leave, date);
  if (item.kind === 'no_show') return item.date === date;
  const shiftId = shiftOf(item)?.id;
  return shifts.some(({ id }) => id === shiftId) || wallClock.dateAt(Date.parse(item.at)) === date;
}

/** One person's day: its times, its arithmetic, and whatever there is to decide about it. */
export function DayPanel({
  row,
  period,
  date,
  hasNext,
  onOpen,
  onSettled,
}: DayPanelProps): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const go = useGo();
  const textOf = useWarningText();
  const toast = useToast();
  const isWide = useIsWide();
  const { memberId } = row;
  const mayDecide = useMembership().may('shifts.review', memberId);
  const { checks = [], needsLook = false } = row.notes.find((note) => note.date === date) ?? {};

  const query = { from: date, to: date, memberId };
  const timesheet = useQuery('getTimesheet', { query: { ...period.query, memberId } });
  const signOffs = useQuery('getSignOffs', { query }).data;
  const review = useQuery(
    'getReview',
    { query: { memberId } },
    { enabled: mayDecide && needsLook },
  );
  const accepting = useApprove(query, onSettled);

  const days = timesheet.data?.days ?? [];
  const day = days.find((each) => each.date === date);
  const items =
    review.data?.items.filter((item) => day && isAbout(item, day, format.wallClock)) ?? [];
  const [item] = items;
  const { state, last } = signOffs?.days[0]?.approval ?? {};
  const [who, when] = last ? [format.person(last.by), format.dateTime(last.at)] : ['', ''];
  const shiftId = day?.shifts.at(-1)?.id;

  const awaitsAcceptance = needsLook && !item && review.data && !checks.some(isInReview);

  const buttons = day && mayDecide && !day.locked && !item && (
    <>
      <Button
        label={shiftId ? t.changeTimes : t.addShift}
        look="soft"
        compact
        onPress={() =>
          shiftId ? go.to('CorrectShift', { shiftId }) : go.to('MissingShift', { date, memberId })
        }
      />
      {awaitsAcceptance && signOffs && (
        <Button
          label={hasNext ? t.acceptAndNext : t.accept}
          compact
          busy={accepting.busy}
          onPress={() => accepting.run([{ memberId, digest: signOffs.digest }])}
        />
      )}
      {!needsLook && hasNext && <Button label={t.next} compact onPress={onSettled} />}
    </>
  );

  return (
    <SidePanel
      title={format.person(row.employee)}
      subtitle={[format.longDay(date), day?.holiday?.name, day?.shifts[0]?.zoneName]
        .filter(Boolean)
        .join(' · ')}
      onClose={() => onOpen(isWide ? null : { key: memberId, date: null })}
      footer={buttons}
    >
      {day ? (
        <>
          <DayTimes day={day} hasRota={days.some(({ blocks }) => blocks.length > 0)} />
          {item && (
            <ReviewCard
              key={item.id}
              inPanel
              item={item}
              onDecided={(outcome) => {
                if (outcome === 'changed') toast(t.decidedElsewhere, 'error');
                else if (items.length === 1) onSettled();
              }}
            />
          )}
          {checks.includes('changed') && last && (
            <Notice
              title={t.checks.changed}
              body={t.changedBody(who, format.duration(last.workedMinutes), when)}
            />
          )}
          {needsLook && !item && checks.includes('no_show') && (
            <Notice title={t.checks.no_show} body={t.noShowBody} />
          )}
          {needsLook && !item && checks.includes('off_rota') && <OffRotaNotice day={day} />}
          {day.breaches && (
            <Notice
              title={t.checks.past_limit}
              body={day.breaches.map((breach) => textOf(breach, { withLimit: true })).join('\n')}
            />
          )}
          <DayDetails
            day={{ ...day, voidedShifts: [] }}
            memberId={memberId}
            without={item ? ['marking', 'adding'] : ['adding']}
            onDecided={needsLook && checks.length === 1 ? onSettled : undefined}
          />
          <DayPay day={day} />
          {state === 'signed' && <Text variant="caption">{t.approvedBy(who, when)}</Text>}
        </>
      ) : (
        <Pending query={timesheet} />
      )}
    </SidePanel>
  );
}
