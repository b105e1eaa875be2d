import { FORMER_EMPLOYEE, type Alert, type Language } from '@attendance/contract';
import { EARLIEST_DATE, type LocalDate } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { listNames } from '../push-outbox';
import { isForManagers, OWN_DOING, type ManagersKind } from './audiences';
import type { NamedAlert } from './read-alerts';
import type { AlertFacts, AlertTexts } from './texts/alert-texts';
import { en } from './texts/en';
import { tr } from './texts/tr';

type AlertWords = Pick<Alert, 'title' | 'body' | 'path'>;

const TEXTS: Record<Language, AlertTexts> = { en, tr };

/** @param isOwn Whether the reader is the person whom the alert is about. */
export function wordAlert(alert: NamedAlert, language: Language, isOwn: boolean): AlertWords {
  const { kind, shiftId } = alert;
  const texts = TEXTS[language];
  const title = texts.title[kind];
  const facts = factsOf(alert, texts);
  if (kind === OWN_DOING || (!isOwn && isForManagers(kind))) {
    const path = kind === 'auto_exit' ? `/shifts/${shiftId}` : '/review';
    return { title, body: texts.ofOne[kind](facts), path };
  }
  return { title, body: texts.own[kind](facts), path: ownPathOf(alert) };
}

/** One push for managers in place of `count` alerts of a kind, of which `named` are the first. */
export function wordAlertGroup(
  kind: ManagersKind,
  named: [NamedAlert, ...NamedAlert[]],
  count: number,
  language: Language,
): AlertWords {
  const texts = TEXTS[language];
  const people = new Map(named.map((alert) => [alert.memberId, nameOf(alert, texts)]));
  const who = listNames([...people.values()], count - named.length + people.size, language);
  return {
    title: texts.ofMany[kind].title(count),
    body: texts.ofMany[kind].body({ ...factsOf(named[0], texts), who }),
    path: kind === 'auto_exit' ? '/inbox?show=alerts' : '/review',
  };
}

function ownPathOf(alert: NamedAlert): string {
  if (alert.kind === 'schedule_changed') return '/my-schedule';
  if (alert.kind === 'request_declined') return '/requests';
  if (alert.kind === 'auto_exit' || alert.kind === 'punch_refused') return '/today';
  return alert.shiftId ? `/shifts/${alert.shiftId}` : `/month?date=${dateOf(alert)}`;
}

function dateOf({ details, shiftStartAt, at, timeZone }: NamedAlert): LocalDate {
  return details.from ?? wallClockOf(timeZone).dateAt(shiftStartAt ?? at);
}

function nameOf({ memberName }: NamedAlert, texts: AlertTexts): string {
  return memberName === null || memberName === FORMER_EMPLOYEE ? texts.formerEmployee : memberName;
}

function factsOf(alert: NamedAlert, texts: AlertTexts): AlertFacts {
  const { from, to } = alert.details;
  const spell = (date: LocalDate): string => texts.dayFormat.format(new Date(date));
  return {
    who: nameOf(alert, texts),
    zone: alert.zoneName,
    time: wallClockOf(alert.timeZone).timeAt(alert.at),
    day: spell(dateOf(alert)),
    lastDay: to && to !== from ? spell(to) : undefined,
    // A first schedule is dated from the beginning of time, which is no date to tell anyone.
    details: { ...alert.details, from: from === EARLIEST_DATE ? undefined : from },
  };
}
