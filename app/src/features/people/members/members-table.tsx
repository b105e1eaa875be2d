import type { Member } from '@attendance/contract';
import { useCallback, useMemo, type ComponentProps, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useGo } from '#runtime';
import { Avatar, Column, ListRow, DeskTableScreen, Text, type TableColumn } from '#ui';
import { useTeams } from '../../company/teams';
import { ComingDay, markOf, MemberMark, MemberRate, useComingDay } from './member-marks';
import { strings } from './strings';

type MembersTableProps = Omit<
  ComponentProps<typeof DeskTableScreen<Member>>,
  'keyOf' | 'columns' | 'renderCompact'
>;

export function MembersTable(screen: MembersTableProps): ReactNode {
  const go = useGo();
  const open = useCallback(({ id }: Member) => go.to('Member', { memberId: id }), [go]);
  return (
    <DeskTableScreen
      {...screen}
      keyOf={({ id }) => id}
      columns={useColumns()}
      renderCompact={renderCompact}
      onOpen={screen.onOpen ?? open}
    />
  );
}

function useColumns(): TableColumn<Member>[] {
  const t = useStrings(strings);
  const format = useFormat();
  const teams = useTeams();
  return useMemo(
    () => [
      {
        title: t.name,
        share: 3,
        render: (member) => (
          <>
            <Text variant="strong" numberOfLines={1}>
              {format.person(member.displayName)}
            </Text>
            <ComingDay member={member} />
            <Column>
              <MemberMark member={member} />
            </Column>
          </>
        ),
      },
      ...(teams?.length
        ? [
            {
              title: t.title,
              share: 1.2,
              render: ({ teamId }: Member) => (
                <Text numberOfLines={1}>{teams.find(({ id }) => id === teamId)?.name}</Text>
              ),
            },
          ]
        : []),
      { title: t.email, share: 2, render: ({ email }) => <Text numberOfLines={1}>{email}</Text> },
      { title: t.payrollId, render: ({ payrollId }) => <Text numberOfLines={1}>{payrollId}</Text> },
      {
        title: t.wage,
        share: 2.2,
        align: 'right',
        render: (member) => <MemberRate member={member} />,
      },
    ],
    [t, format, teams],
  );
}

function renderCompact(member: Member): ReactNode {
  return <CompactRow member={member} />;
}

function CompactRow({ member }: { member: Member }): ReactNode {
  const t = useStrings(strings);
  const name = useFormat().person(member.displayName);
  const mark = markOf(member);
  const comingDay = useComingDay(member);
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={[member.payrollId, mark && t.marks[mark], comingDay].filter(Boolean).join(' · ')}
      trailing={<MemberRate member={member} />}
    />
  );
}
