import { floorToMinute, MINUTE, type Instant } from '@attendance/domain/calendar';
import type { Queryable, ShiftRow } from '#db';
import { renderEach } from '../../../../files/render-each';
import { figuresOf, type MemberFigures } from '../../figures';
import type { ExportContext } from '../export-context';
import type { Sheet } from '../xlsx/sheet';
import { hoursColumn, personColumns, type PersonRow } from './columns';

interface ShiftLine extends PersonRow {
  shift: ShiftRow;
}

export function shiftsSheet(db: Queryable, context: ExportContext): Sheet<ShiftLine> {
  const { company, range, among, wallClock, strings, zoneNames } = context;

  const onTheWall = (instant: Instant | null): number | null =>
    instant && floorToMinute(instant) + wallClock.offsetMinutesAt(instant) * MINUTE;

  function notesOn({ shift }: ShiftLine): string {
    const notes = shift.flags.map((flag) => strings.flags[flag]);
    return (shift.needsReview ? [...notes, strings.notReviewed] : notes).join('; ');
  }

  return {
    name: strings.shifts,
    groups: renderEach(figuresOf(db, company, range, { among }), linesOf),
    columns: [
      ...personColumns(context),
      {
        title: strings.start,
        kind: 'dateTime',
        width: 20,
        read: ({ shift }) => onTheWall(shift.startAt),
      },
      {
        title: strings.end,
        kind: 'dateTime',
        width: 20,
        read: ({ shift }) => onTheWall(shift.endAt),
      },
      hoursColumn(strings.clockHours, minutesOnTheClock),
      {
        title: strings.zone,
        kind: 'text',
        width: 18,
        read: ({ shift }) => zoneNames.get(shift.zoneId) ?? null,
      },
      {
        title: strings.startedBy,
        kind: 'text',
        read: ({ shift }) => strings.methods[shift.startMethod],
      },
      {
        title: strings.endedBy,
        kind: 'text',
        width: 20,
        read: ({ shift }) => shift.endMethod && strings.methods[shift.endMethod],
      },
      { title: strings.notes, kind: 'text', width: 40, read: notesOn },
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
