import { AUDIT_TOPICS, type AuditQuery } from '@attendance/contract';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import {
  PEOPLE_PAGE,
  usePeoplePages,
  useFirstMembers,
  useMatchingMembers,
  useMembership,
  useParams,
  useQuery,
} from '#runtime';
import { Choice, Column, Row, Select, type Option } from '#ui';
import { PeriodPicker, usePeriod, type ShownPeriod } from '../../payroll/periods';
import { strings } from './strings';

const ALL = '';
const NO_PERIOD = { month: undefined, from: undefined, to: undefined };
const FIELD = { flexGrow: 1, flexBasis: 150 };

/** The person, topic and period in the screen's address, and the fields that choose them. */
export function useAuditFilter(): { filter: AuditQuery; fields: ReactNode } {
  const t = useStrings(strings);
  const [params, setParams] = useParams<'Audit'>();
  const period = usePeriod(params, setParams);
  const { memberId, actorId } = params;
  const person = memberId ?? actorId;
  const people = usePeople(period, person);
  if (!useMembership().may('payroll.read')) return { filter: {}, fields: null };

  const topic = AUDIT_TOPICS.find((known) => known === params.topic);
  const hasPeriod = Boolean(params.month ?? params.from);
  const showPerson = (id: string | undefined, isActor: boolean): void =>
    setParams({ memberId: isActor ? undefined : id, actorId: isActor ? id : undefined });

  const fields = (
    <>
      <Row wrap gap={8}>
        <Column style={FIELD}>
          <Select
            label={t.person}
            hideLabel
            {...people}
            value={person ?? ALL}
            onChange={(id) => showPerson(id || undefined, Boolean(actorId))}
          />
        </Column>
        <Column style={FIELD}>
          <Select
            label={t.topic}
            hideLabel
            options={[
              { value: ALL, label: t.everything },
              ...AUDIT_TOPICS.map((value) => ({ value, label: t.topics[value] })),
            ]}
            value={topic ?? ALL}
            onChange={(chosen) => setParams({ topic: chosen || undefined })}
          />
        </Column>
        <Column style={FIELD}>
          <Select
            label={t.period}
            hideLabel
            options={[
              { value: false, label: t.anyTime },
              { value: true, label: t.onePeriod },
            ]}
            value={hasPeriod}
            onChange={(isOne) => (isOne ? period.show(period) : setParams(NO_PERIOD))}
          />
        </Column>
      </Row>
      {hasPeriod && <PeriodPicker period={period} />}
      {person && (
        <Choice
          label={t.part}
          hideLabel
          options={[
            { value: false, label: t.about },
            { value: true, label: t.by },
          ]}
          value={Boolean(actorId)}
          onChange={(isActor) => showPerson(person, isActor)}
        />
      )}
    </>
  );
  return { filter: { memberId, actorId, topic, ...(hasPeriod && period.query) }, fields };
}

/** An accountant has no list of members, so theirs is that of the period's report. */
function usePeople(
  { query }: ShownPeriod,
  chosenId: string | undefined,
): Pick<ComponentProps<typeof Select<string>>, 'options' | 'paging'> {
  const t = useStrings(strings);
  const { person } = useFormat();
  const { may } = useMembership();
  const hasList = may('members.manage');
  const [search, onSearch] = useState('');
  const first = useFirstMembers(undefined, { enabled: hasList });
  const members = useMatchingMembers(first, { search });
  const enabled = !hasList && may('payroll.read');
  const report = useQuery('getReport', { query: { ...query, limit: PEOPLE_PAGE } }, { enabled });
  const reported = usePeoplePages(
    'getReport',
    { ...query, search },
    { first: report, matchingIn: ({ page }) => page?.matching },
  );
  const { isBehind, more } = hasList ? members : reported;
  const people: Option<string>[] =
    members.data?.items.map(({ id, displayName }) => ({ value: id, label: person(displayName) })) ??
    reported.data?.rows.map(({ memberId, employee }) => ({
      value: memberId,
      label: person(employee),
    })) ??
    [];

  const isCut = Boolean(first.data?.nextCursor ?? report.data?.page);
  const isUnlisted = chosenId !== undefined && !people.some(({ value }) => value === chosenId);
  const params = { id: chosenId ?? ALL };
  const needsName = isCut && isUnlisted;
  const member = useQuery('getMember', { params }, { enabled: hasList && needsName });
  const timesheet = useQuery(
    'getTimesheet',
    { query: { ...query, memberId: chosenId } },
    { enabled: !hasList && needsName },
  );
  const name = member.data?.displayName ?? timesheet.data?.employee;
  const unlisted = isUnlisted ? [{ value: chosenId, label: name ? person(name) : t.someone }] : [];
  return {
    options: [{ value: ALL, label: t.everyone }, ...unlisted, ...people],
    paging: isCut ? { onSearch, isBehind, more } : undefined,
  };
}
