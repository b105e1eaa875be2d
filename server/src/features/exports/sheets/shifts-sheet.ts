import { floorToMinute, MINUTE, type Instant } from '@attendance/domain/calendar';
import type { Queryable, ShiftRow } from '../../../db';
import { figuresOf, type MemberFigures } from '../../timesheets';
import { zoneNamesOf } from '../../zones';
import type { Edition } from '../edition';
import { renderEach } from '../stream-file';
import type { Sheet } from '../xlsx/sheet';
import { hoursColumn, personColumns, type PersonRow } from './columns';

interface ShiftLine extends PersonRow {
  shift: ShiftRow;
}

export async function shiftsSheet(db: Queryable, edition: Edition): Promise<Sheet<ShiftLine>> {
  const { company, range, wallClock, words } = edition;
  const zoneNames = await zoneNamesOf(db, company.id);

  const onTheWall = (instant: Instant | null): number | null =>
    instant && floorToMinute(instant) + wallClock.offsetMinutesAt(instant) * MINUTE;

  function notesOn({ shift }: ShiftLine): string {
    const notes = shift.flags.map((flag) => words.flags[flag]);
    return (shift.needsReview ? [...notes, words.notReviewed] : notes).join('; ');
  }

  return {
    name: words.shifts,
    groups: renderEach(figuresOf(db, company, range), linesOf),
    columns: [
      ...personColumns(edition),
      {
        title: words.start,
        kind: 'dateTime',
        width: 20,
        read: ({ shift }) => onTheWall(shift.startAt),
      },
      {
        title: words.end,
        kind: 'dateTime',
        width: 20,
        read: ({ shift }) => onTheWall(shift.endAt),
      },
      hoursColumn(words.clockHours, minutesOnTheClock),
      {
        title: words.zone,
        kind: 'text',
        width: 18,
        read: ({ shift }) => zoneNames.get(shift.zoneId) ?? null,
      },
      {
        title: words.startedBy,
        kind: 'text',
        read: ({ shift }) => words.methods[shift.startMethod],
      },
      {
        title: words.endedBy,
        kind: 'text',
        width: 20,
        read: ({ shift }) => shift.endMethod && words.methods[shift.endMethod],
      },
      { title: words.notes, kind: 'text', width: 40, read: notesOn },
    ],
  };
}

/** A night that is split at midnight is on both of its days, and is listed once. */
function linesOf({ member, days }: MemberFigures): ShiftLine[] {
  const shifts = new Map(days.flatMap((day) => day.shifts).map((shift) => [shift.id, shift]));
  return [...shifts.values()].map((shift) => ({ member, shift }));
}

function minutesOnTheClock({ shift: { startAt, endAt } }: ShiftLine): number | null {
  return endAt && (floorToMinute(endAt) - floorToMinute(startAt)) / MINUTE;
}
