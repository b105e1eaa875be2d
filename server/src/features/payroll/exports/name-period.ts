import { periodOf } from '@attendance/contract';
import type { DateRange } from '@attendance/domain/calendar';
import { foldText } from '@attendance/domain/typed';
import type { Reach } from '../../../callers';

/** "2026-03" for a whole month, however it was asked for; otherwise the first and last dates. */
export function namePeriod(range: DateRange, between: string = '_'): string {
  return periodOf(range).month ?? range.from + between + range.to;
}

export function nameExtent(range: DateRange, reach: Reach): string {
  return withTeam(namePeriod(range), reach);
}

/** For a file's name, so that one team's is not taken for the company's, or saved over it. */
export function withTeam(name: string, { teamName }: Reach): string {
  const team =
    teamName &&
    (foldText(teamName)
      .match(/[a-z0-9]+/g)
      ?.join('-') ??
      'team');
  return [name, team].filter(Boolean).join('-');
}
