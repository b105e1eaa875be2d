import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { MissingScreen, useParams, useQuery, useToday } from '#runtime';
import { currentTerm } from '../../terms/dated-terms';
import { HoursForm } from './hours-form';
import { strings } from './strings';

/** The company's hours or one member's: a change from a date, or with `from` a correction. */
export default function HoursScreen(): ReactNode {
  const t = useStrings(strings);
  const today = useToday();
  const [{ memberId, from }] = useParams<'CorrectHours'>();
  const forMember = { enabled: Boolean(memberId) };
  const schedules = useQuery('listSchedules', { query: { memberId } });
  const company = useQuery('listSchedules', { query: {} }, forMember);
  const member = useQuery('getMember', { params: { id: memberId ?? '' } }, forMember);
  const patterns = useQuery('listPatterns', undefined, forMember);

  const awaited = (memberId ? [schedules, company, member, patterns] : [schedules]).find(
    ({ data }) => !data,
  );
  const entries = schedules.data?.items ?? [];
  const correcting = entries.find((entry) => entry.from === from);
  if (awaited || (from && !correcting))
    return <MissingScreen title={t.title} query={awaited ?? schedules} />;

  const shown = correcting ?? currentTerm(entries, today);
  const companyWeek = currentTerm(company.data?.items ?? [], today)?.days ?? undefined;
  return (
    <HoursForm
      key={`${memberId} ${from}`}
      member={member.data}
      entries={entries}
      revision={schedules.data?.revision ?? 0}
      shown={shown}
      correcting={correcting}
      companyWeek={companyWeek}
      patterns={patterns.data?.items ?? []}
    />
  );
}
