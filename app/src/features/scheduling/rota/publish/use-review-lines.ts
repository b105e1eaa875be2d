import { addDays } from '@attendance/domain/calendar';
import type { Block } from '@attendance/domain/schedules';
import { useFormat, useStrings } from '#i18n';
import { useQuery } from '#runtime';
import type { ColorName } from '#ui';
import { describeBreaks } from '../../schedules';
import type { RotaTools } from '../layout-props';
import { byMember, type RotaCell } from '../week/rows';
import { strings } from './strings';

/** With no details, a heading. */
export interface ReviewLine {
  title: string;
  details?: string[];
  color?: ColorName;
}

/** What to read before publishing, the gravest first. */
export function useReviewLines({
  week,
  words,
  open,
}: Pick<RotaTools, 'week' | 'words' | 'open'>): ReviewLine[] {
  const t = useStrings(strings);
  const format = useFormat();
  const { from, to, teamId, page, sums, steps } = week;
  const enabled = sums.draftCount > 0 && steps.every(({ refusal }) => refusal);
  const paySoFar =
    useQuery('previewPublishing', { query: { from, to, teamId } }, { enabled }).data?.items ?? [];
  // A short rest is dated by the shift that follows it, which may be in the next week.
  const morrow = addDays(to, 1);
  const atEdge = new Set(sums.drafts.flatMap((day) => (day.date === to ? day.memberId : [])));
  const pastEdge = useQuery(
    'getRotaForecast',
    { query: { from: morrow, to: morrow, teamId, ...page } },
    { enabled: enabled && atEdge.size > 0 },
  ).data?.warnings.filter(
    ({ kind, memberId }) => atEdge.has(memberId) && ['short_rest', 'days_in_row'].includes(kind),
  );
  const { warnings: ofOthers = [], warningCount = 0 } = week.forecastOfOthers ?? {};
  const warnings = [
    ...sums.warned.flatMap((cell) => cell.warnings),
    ...(pastEdge ?? []),
    ...ofOthers,
  ];
  const unlisted = warningCount - ofOthers.length;

  const signed = (text: string): string => (text.startsWith('−') ? text : `+${text}`);
  const hoursGained = (minutes: number): string =>
    (minutes < 0 ? '−' : '+') + words.hours(Math.abs(minutes));
  const inFull = (blocks: readonly Block[]): string =>
    [words.shifts(blocks), ...new Set(blocks.flatMap((block) => [words.place(block), block.note]))]
      .filter(Boolean)
      .join(' · ');

  function changeOf({ published, blocks, isFreed }: RotaCell): string {
    const [was, now] = [published.blocks, blocks].map(inFull);
    if (isFreed && !published.absence) return `${now} · ${t.freed}`;
    return was === now
      ? `${now} · ${describeBreaks(format, blocks) ?? t.detailsChanged}`
      : `${was} → ${now}`;
  }

  const eachPerson = <Day extends Pick<RotaCell, 'memberId' | 'date'>>(
    cells: Day[],
    describe: (cell: Day) => string,
    color?: ColorName,
  ): ReviewLine[] =>
    [...byMember(cells)].map(([id, days]) => ({
      title:
        week.rowOf(id)?.name ?? ofOthers.find(({ memberId }) => memberId === id)?.displayName ?? '',
      details: days.map((cell) => `${format.day(cell.date)}: ${describe(cell)}`),
      color,
    }));

  const parts: [string, ReviewLine[]][] = [
    [
      t.paySoFar,
      paySoFar.map(({ displayName, gross, workedMinutes, overtimeMinutes }) => ({
        title: displayName,
        color: 'attention',
        details: [
          [
            gross && signed(format.money(gross)),
            workedMinutes !== 0 && hoursGained(workedMinutes),
            overtimeMinutes !== 0 && t.overtime(hoursGained(overtimeMinutes)),
          ]
            .filter(Boolean)
            .join(' · '),
        ],
      })),
    ],
    [
      t.warnings,
      [
        ...eachPerson(warnings, words.warning, 'attention'),
        ...(unlisted > 0 ? [{ title: t.moreWarnings(unlisted), details: [t.findWarnings] }] : []),
      ],
    ],
    [
      t.offered,
      open.drafts.map(({ date, block }) => ({
        title: format.day(date),
        details: [inFull([block])],
      })),
    ],
    [t.changes, eachPerson(sums.drafts, changeOf)],
  ];
  return parts.flatMap(([title, lines]) => (lines.length > 0 ? [{ title }, ...lines] : []));
}
