import { FORMER_EMPLOYEE, type AlertDetails } from '@attendance/contract';
import type { AlertFacts, AlertStrings, MovedDay } from './alert-strings';

const REASONS: Record<string, string | undefined> = {
  too_old: 'it arrived more than 12 hours late',
  already_on_shift: 'a shift was already open',
  not_on_shift: 'no shift was open',
  consent_required: 'location consent was off',
  wrong_company: "the QR code was another company's",
  qr_invalid: 'the QR code was not valid',
  location_required: 'it came without a location',
  outside_zone: 'it was not made inside a work zone',
  breaks_off: 'breaks were switched off',
  overlap: 'it overlaps another shift',
  period_locked: 'that day is locked',
};

const PUNCHES = {
  start: 'check-in',
  end: 'check-out',
  exit: 'check-out',
  break: 'break',
  switch: 'change of job',
};

const place = (zone?: string): string => (zone ? `${zone} zone` : 'the work zone');

function refused(time: string, { punch = 'start', refusal = '' }: AlertDetails): string {
  const reason = REASONS[refusal];
  return `${PUNCHES[punch]} at ${time} was refused${reason ? `: ${reason}` : ''}`;
}

function changedDays({ day, lastDay, details }: AlertFacts): string {
  if (lastDay) return ` from ${day} to ${lastDay}`;
  if (details.to) return ` for ${day}`;
  return details.from ? ` from ${day} on` : '';
}

function movedDay({ day, hours, was }: MovedDay): string {
  if (hours === was) return `${day}: ${hours} (details changed)`;
  return `${day}: ${hours || 'off'}${was && ` (was ${was})`}`;
}

function movedDays({ movedDays: days, details: { moreDays } }: AlertFacts): string {
  return days.map(movedDay).join('; ') + (moreDays ? `; and ${moreDays} more` : '');
}

export const en: AlertStrings = {
  dayFormat: new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'long', timeZone: 'UTC' }),
  shortDayFormat: new Intl.DateTimeFormat('en-GB', {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    timeZone: 'UTC',
  }),
  formerEmployee: FORMER_EMPLOYEE,
  title: {
    auto_exit: 'Shift ended',
    timeout: 'Shift closed after 16 hours',
    punch_refused: 'Punch refused',
    shift_changed: 'Timesheet changed',
    old_shift_added: 'Shift added to an earlier year',
    record_claimed: 'Someone asks to join',
    record_taken: 'Account attached',
    request_made: 'Correction requested',
    request_approved: 'Request approved',
    request_declined: 'Request declined',
    leave_requested: 'Time off to decide',
    leave_given_up: 'Leave cancelled',
    leave_approved: 'Leave approved',
    leave_declined: 'Leave declined',
    leave_entered: 'Leave entered',
    leave_cancelled: 'Leave cancelled',
    confirm_hours: 'Confirm your hours',
    statement_ready: 'Statement ready',
    schedule_changed: 'Schedule changed',
    open_shift_offered: 'Open shift',
    open_shift_taken: 'Open shift taken',
    swap_asked: 'Can you take a shift?',
    swap_accepted: 'Your colleague said yes',
    cover_requested: 'Shift change to decide',
    cover_approved: 'Shift change approved',
    cover_declined: 'Shift change declined',
    cover_off: 'Shift change is off',
    issue_updated: 'Issue updated',
    own_pay_changed: 'A manager changed their own pay',
    own_hours_changed: 'A manager changed their own hours',
  },
  own: {
    open_shift_offered: ({ day, lastDay }) =>
      lastDay
        ? `You can take open shifts from ${day} to ${lastDay}`
        : `You can take an open shift on ${day}`,
    swap_asked: ({ colleague, day }) => `${colleague} asks you to take their shift on ${day}`,
    swap_accepted: ({ colleague, day }) =>
      `${colleague} accepted your shift on ${day}. It is yours until that is approved`,
    cover_approved: ({ day }) => `The change of shifts on ${day} was approved`,
    cover_declined: ({ day }) => `The change of shifts on ${day} was declined`,
    cover_off: ({ day }) => `The change of shifts on ${day} is off. Check your schedule`,
    auto_exit: ({ zone, time }) => `You left ${place(zone)} at ${time}`,
    timeout: ({ day }) => `You did not end your shift of ${day}. Ask for the right end time`,
    punch_refused: ({ time, details }) => `Your ${refused(time, details)}`,
    shift_changed: ({ day }) => `A manager changed your hours for ${day}`,
    request_approved: ({ day }) => `Your hours for ${day} were corrected`,
    request_declined: ({ day }) => `Your request for ${day} was declined`,
    leave_approved: (facts) => `Your leave${changedDays(facts)} was approved`,
    leave_declined: (facts) => `Your leave${changedDays(facts)} was declined`,
    leave_entered: (facts) => `You have leave${changedDays(facts)}`,
    leave_cancelled: (facts) => `Your leave${changedDays(facts)} was cancelled`,
    confirm_hours: (facts) => `Check and confirm your hours${changedDays(facts)}`,
    statement_ready: (facts) => `Your statement${changedDays(facts)} is ready`,
    schedule_changed: (facts) =>
      movedDays(facts) || `Your working hours have changed${changedDays(facts)}`,
    issue_updated: ({ details, issue }) =>
      `${en.issueStatus[details.issueStatus ?? 'open']}${issue ? `: ${issue}` : ''}`,
  },
  issueStatus: {
    open: 'Your issue was reopened',
    in_progress: 'Your issue is in progress',
    resolved: 'Your issue was resolved',
  },
  ofOne: {
    cover_requested: ({ who, day }) => `A change of shifts for ${who} on ${day} needs a decision`,
    open_shift_taken: ({ who, day }) => `${who} took the open shift on ${day}`,
    leave_requested: (facts) => `${facts.who} needs time off${changedDays(facts)}`,
    leave_given_up: (facts) => `${facts.who} cancelled their leave${changedDays(facts)}`,
    auto_exit: ({ who, zone, time }) => `${who} left ${place(zone)} at ${time}`,
    timeout: ({ who, day }) => `${who} did not end the shift of ${day}`,
    punch_refused: ({ who, time, details }) => `${who}'s ${refused(time, details)}`,
    old_shift_added: ({ who, day }) => `${who} was given a shift on ${day}. Check the year`,
    record_claimed: ({ who }) => `Someone asks for the record of ${who}. Confirm that it is them`,
    record_taken: ({ who }) => `${who} now has an account. Check that it is theirs`,
    request_made: ({ who, day }) => `${who} asked for a correction to ${day}`,
    own_pay_changed: ({ who }) => `${who} changed their own pay`,
    own_hours_changed: ({ who }) => `${who} changed their own hours`,
  },
  ofMany: {
    cover_requested: {
      title: (count) => `${count} shift changes to decide`,
      body: ({ who }) => `Decide the changes of shifts for ${who}`,
    },
    open_shift_taken: {
      title: (count) => `${count} open shifts taken`,
      body: ({ who }) => `${who} took open shifts`,
    },
    leave_requested: {
      title: (count) => `${count} requests for time off`,
      body: ({ who }) => `Decide the time off of ${who}`,
    },
    leave_given_up: {
      title: (count) => `${count} spells of leave cancelled`,
      body: ({ who }) => `${who} cancelled their leave`,
    },
    auto_exit: {
      title: (count) => `${count} shifts ended`,
      body: ({ who, zone }) => `${who} left ${place(zone)}`,
    },
    timeout: {
      title: (count) => `${count} shifts closed after 16 hours`,
      body: ({ who }) => `${who} did not check out`,
    },
    punch_refused: {
      title: (count) => `${count} punches refused`,
      body: ({ who }) => `Check the hours of ${who}`,
    },
    old_shift_added: {
      title: (count) => `${count} shifts added to an earlier year`,
      body: ({ who }) => `Check the year of the shifts added for ${who}`,
    },
    record_claimed: {
      title: (count) => `${count} people ask to join`,
      body: ({ who }) => `Confirm the accounts of ${who}`,
    },
    record_taken: {
      title: (count) => `${count} accounts attached`,
      body: ({ who }) => `Check the accounts of ${who}`,
    },
    request_made: {
      title: (count) => `${count} corrections requested`,
      body: ({ who }) => `${who} asked for corrections`,
    },
    own_pay_changed: {
      title: (count) => `${count} changes to managers’ own pay`,
      body: ({ who }) => `${who} changed their own pay`,
    },
    own_hours_changed: {
      title: (count) => `${count} changes to managers’ own hours`,
      body: ({ who }) => `${who} changed their own hours`,
    },
  },
};
