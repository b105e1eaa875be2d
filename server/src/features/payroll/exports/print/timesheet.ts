import { datesIn, daysBetween, type Instant, type LocalDate } from '@attendance/domain/calendar';
import {
  amountOf,
  periodLinesOf,
  sumTotals,
  type PayShift,
  type PeriodLine,
  type Totals,
} from '@attendance/domain/pay';
import escapeHtml from 'escape-html';
import type { DayFigures, MemberFigures } from '../../figures';
import { calculationOf, hasShiftOrOvertime, isOvertimeLine, notesOn } from '../describe-day';
import { arithmeticOf, hoursAndMinutes, titleOfLine } from '../describe-line';
import type { ExportContext } from '../export-context';

const duration = (minutes: number): string => `<td class="figure">${hoursAndMinutes(minutes)}</td>`;

/** Draws one person's page. Whatever a user typed passes through `escapeHtml`. */
export function timesheetRenderer(
  context: ExportContext,
): (figures: MemberFigures<PayShift>) => string {
  const { company, range, wallClock, language, strings, nameOf } = context;
  const dateFormat = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(language, { ...options, timeZone: 'UTC' });
  const period = dateFormat({ dateStyle: 'long' }).formatRange(
    Date.parse(range.from),
    Date.parse(range.to),
  );
  const shortDate = dateFormat({ weekday: 'short', day: 'numeric', month: 'short' });
  const dayNames = new Map(
    datesIn(range).map((date) => [date, shortDate.format(Date.parse(date))]),
  );
  const twoPlaces = new Intl.NumberFormat(language, { minimumFractionDigits: 2 });

  const figure = (decimal: string | null): string =>
    `<td class="figure">${decimal === null ? '' : twoPlaces.format(decimal as `${number}`)}</td>`;
  const figures = ({ workedMinutes, overtimeMinutes, pay }: Totals): string =>
    duration(workedMinutes) + duration(overtimeMinutes) + figure(pay);

  /** A time on another date is marked as a flight's arrival is. */
  function time(instant: Instant | null, date: LocalDate): string {
    if (instant === null) return '…';
    const later = daysBetween(date, wallClock.dateAt(instant));
    const mark = later === 0 ? '' : `<sup>${later > 0 ? '+' : '−'}${Math.abs(later)}</sup>`;
    return wallClock.timeAt(instant) + mark;
  }

  function dayRow(day: DayFigures<PayShift>, isNoShow: boolean): string {
    const times = day.shifts.map(
      ({ startAt, endAt }) => `${time(startAt, day.date)}–${time(endAt, day.date)}`,
    );
    const remarks = [
      ...calculationOf(day.lines.filter(isOvertimeLine), context),
      ...notesOn(day, isNoShow, strings),
    ];
    return `<tr><th scope="row">${dayNames.get(day.date)}</th><td class="times">${times.join('<br>')}</td>
<td>${escapeHtml(remarks.join('; '))}</td>${hasShiftOrOvertime(day) ? figures(sumTotals([day])) : '<td colspan="3"></td>'}</tr>`;
  }

  function lineRow(line: PeriodLine): string {
    const days = [...new Set([line.from, line.to])].map((date) => dayNames.get(date)).join(' – ');
    return `<tr><td>${escapeHtml(titleOfLine(line, context))}</td><td class="times">${days}</td><td>${arithmeticOf(line, strings)}</td>${figure(amountOf(line))}</tr>`;
  }

  const grossTable = (days: DayFigures<PayShift>[], { gross }: Totals): string => `
<table><thead><tr><th colspan="2">${strings.paidFor}</th><th>${strings.calculation}</th><th class="figure times">${strings.amount} (${company.currency})</th></tr></thead>
<tbody>${periodLinesOf(days).map(lineRow).join('')}
<tr class="total"><th scope="row" colspan="2">${strings.grossBeforeTax}</th><td>${gross === null ? strings.rateMissing : ''}</td>${figure(gross)}</tr></tbody></table>`;

  const titles = [
    ...[strings.date, strings.shifts, strings.notes].map((title) => `<th>${title}</th>`),
    ...[strings.workedHours, strings.overtimeHours, `${strings.pay} (${company.currency})`].map(
      (title) => `<th class="figure">${title}</th>`,
    ),
  ].join('');

  return ({ member, days, totals }) => `
<section><header>
<div><p>${strings.timesheet} · ${escapeHtml(company.name)}</p><h1>${escapeHtml(nameOf(member))}</h1>
${member.payrollId ? `<p>${strings.payrollId}: ${escapeHtml(member.payrollId)}</p>` : ''}</div>
<div><p><b>${period}</b></p><p>${days.every((day) => day.locked) ? strings.locked : strings.unlocked}</p></div>
</header>
<table><thead><tr>${titles}</tr></thead><tbody>${days.map((day) => dayRow(day, context.isNoShow(member, day))).join('')}
<tr class="total"><th scope="row" colspan="2">${strings.total}</th>
<td>${totals.pay === null ? strings.rateMissing : ''}</td>${figures(totals)}</tr></tbody></table>${grossTable(days, totals)}
<footer><p>${strings.howPayIsFound}</p>
<div class="signatures"><p>${strings.employeeSignature}</p><p>${strings.managerSignature}</p></div>
</footer></section>`;
}
