import { FORMER_EMPLOYEE, type Alert, type IssueStatus, type Language } from '@attendance/contract';
import { DAY, EARLIEST_DATE, type LocalDate } from '@attendance/domain/calendar';
import type { Block } from '@attendance/domain/schedules';
import { wallClockOf } from '@attendance/domain/time-zones';
import { writeTime, type HourCycle } from '@attendance/domain/typed';
import { listNames } from '../pushes';
import { isForManagers, isOwnDoing, type ManagersKind } from './audiences';
import type { NamedAlert } from './read-alerts';
import type { AlertFacts, AlertStrings } from './strings/alert-strings';
import { en } from './strings/en';
import { tr } from './strings/tr';

type RenderedAlert = Pick<Alert, 'title' | 'body' | 'path'>;

const STRINGS: Record<Language, AlertStrings> = { en, tr };
const REVIEW = '/review';
const IN_MY_SCHEDULE: Alert['kind'][] = [
  'schedule_changed',
  'open_shift_offered',
  'swap_asked',
  'swap_accepted',
  'cover_approved',
];
const YEAR_IS_PLAIN_WITHIN = 180 * DAY;

/** @param isOwn Whether the reader is the person whom the alert is about. */
export function renderAlert(
  alert: NamedAlert,
  language: Language,
  isOwn: boolean,
  hourCycle?: HourCycle,
): RenderedAlert {
  const { kind } = alert;
  const strings = STRINGS[language];
  const title = strings.title[kind];
  const facts = factsOf(alert, strings, hourCycle);
  if (isOwnDoing(kind) || (!isOwn && isForManagers(kind))) {
    return { title, body: strings.ofOne[kind](facts), path: managersPathOf(alert) };
  }
  return { title, body: strings.own[kind](facts), path: ownPathOf(alert) };
}

/** One push for managers in place of `count` alerts of a kind, of which `named` are the first. */
export function renderAlertGroup(
  kind: ManagersKind,
  named: [NamedAlert, ...NamedAlert[]],
  count: number,
  language: Language,
): RenderedAlert {
  const strings = STRINGS[language];
  const people = new Map(named.map((alert) => [alert.memberId, nameOf(alert, strings)]));
  const who = listNames([...people.values()], count - named.length + people.size, language);
  return {
    title: strings.ofMany[kind].title(count),
    body: strings.ofMany[kind].body({ ...factsOf(named[0], strings), who }),
    path:
      managersPathOf(named[0]) === REVIEW
        ? REVIEW
        : named[0].teamId
          ? '/messages?show=alerts'
          : '/inbox?show=alerts',
  };
}

export function describeIssueStatus(status: IssueStatus, language: Language): string {
  return STRINGS[language].issueStatus[status];
}

function managersPathOf({ kind, shiftId, memberId, details }: NamedAlert): string {
  if (kind === 'own_pay_changed' || kind === 'own_hours_changed')
    return `/audit?memberId=${memberId}`;
  if (kind === 'record_claimed' || kind === 'record_taken') return `/team/${memberId}`;
  if (kind === 'open_shift_taken') return `/rota?date=${details.from}`;
  if (kind === 'leave_given_up') return `/leave/people/${memberId}`;
  return kind === 'auto_exit' || kind === 'old_shift_added' ? `/shifts/${shiftId}` : REVIEW;
}

function ownPathOf(alert: NamedAlert): string {
  if (alert.kind === 'confirm_hours' || alert.kind === 'statement_ready')
    return `/month?from=${alert.details.from}&to=${alert.details.to}`;
  if (IN_MY_SCHEDULE.includes(alert.kind)) return '/my-schedule';
  if (alert.kind === 'cover_declined' || alert.kind === 'cover_off') return '/requests';
  if (alert.kind === 'issue_updated') return '/messages?show=issues';
  if (alert.kind === 'request_declined' || alert.kind === 'leave_declined') return '/requests';
  if (alert.kind.startsWith('leave_')) return '/my-leave';
  if (alert.kind === 'auto_exit' || alert.kind === 'punch_refused') return '/today';
  return alert.shiftId ? `/shifts/${alert.shiftId}` : `/month?date=${dateOf(alert)}`;
}

function dateOf({ details, shiftStartAt, at, timeZone }: NamedAlert): LocalDate {
  return details.from ?? wallClockOf(timeZone).dateAt(shiftStartAt ?? at);
}

function nameOf({ memberName }: Pick<NamedAlert, 'memberName'>, strings: AlertStrings): string {
  return memberName === null || memberName === FORMER_EMPLOYEE
    ? strings.formerEmployee
    : memberName;
}

function factsOf(
  alert: NamedAlert,
  strings: AlertStrings,
  hourCycle: HourCycle = 'h23',
): AlertFacts {
  const { from, to, days = [] } = alert.details;
  const hoursOf = (blocks: Block[]): string =>
    blocks
      .map(({ start, end }) => `${writeTime(start, hourCycle)}–${writeTime(end, hourCycle)}`)
      .join(' + ');
  function spell(date: LocalDate): string {
    const day = strings.dayFormat.format(new Date(date));
    return Math.abs(Date.parse(date) - alert.raisedAt) > YEAR_IS_PLAIN_WITHIN
      ? `${day} ${date.slice(0, 4)}`
      : day;
  }
  return {
    who: nameOf(alert, strings),
    colleague: nameOf({ memberName: alert.colleagueName }, strings),
    zone: alert.zoneName,
    issue: alert.issueTitle,
    time: writeTime(wallClockOf(alert.timeZone).timeAt(alert.at), hourCycle),
    day: spell(dateOf(alert)),
    lastDay: to && to !== from ? spell(to) : undefined,
    movedDays: days.map(({ date, blocks, was }) => ({
      day: strings.shortDayFormat.format(new Date(date)),
      hours: hoursOf(blocks),
      was: hoursOf(was),
    })),
    // A first schedule is dated from the beginning of time, which is no date to tell anyone.
    details: { ...alert.details, from: from === EARLIEST_DATE ? undefined : from },
  };
}
