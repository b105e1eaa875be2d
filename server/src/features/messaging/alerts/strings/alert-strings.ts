import type { AlertDetails, AlertKind, IssueStatus } from '@attendance/contract';
import type { ManagersKind, OwnKind } from '../audiences';

export interface AlertFacts {
  /** One name, or a list of them. */
  who: string;
  /** The other person in a swap. */
  colleague: string;
  zone: string | undefined;
  /** The issue's title. */
  issue: string | undefined;
  time: string;
  day: string;
  /** The last day of a change that has one and lasts longer than a day. */
  lastDay: string | undefined;
  /** Of a rota. Hours are empty on a day off. */
  movedDays: MovedDay[];
  details: AlertDetails;
}

export interface MovedDay {
  day: string;
  hours: string;
  was: string;
}

type Sentence = (facts: AlertFacts) => string;

/** All that is said of alerts in one language, in pushes and in the app's lists alike. */
export interface AlertStrings {
  dayFormat: Intl.DateTimeFormat;
  shortDayFormat: Intl.DateTimeFormat;
  formerEmployee: string;
  title: Record<AlertKind, string>;
  own: Record<OwnKind, Sentence>;
  issueStatus: Record<IssueStatus, string>;
  ofOne: Record<ManagersKind, Sentence>;
  ofMany: Record<ManagersKind, { title: (count: number) => string; body: Sentence }>;
}
