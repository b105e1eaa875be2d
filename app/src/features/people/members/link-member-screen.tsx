import type { Member } from '@attendance/contract';
import type { ReactNode } from 'react';
import { failedWith } from '#client';
import { describeFailure, useFormat, useStrings } from '#i18n';
import { Pending, useAction, useFirstMembers, useGo, useMatchingMembers, useWrite } from '#runtime';
import {
  Avatar,
  ListRow,
  ListScreen,
  NothingFound,
  Text,
  useConfirm,
  useSearch,
  useToast,
} from '#ui';
import { MemberMark, useWageText } from './member-marks';
import { memberStrings } from './member-strings';
import { WithMember } from './with-member';

export default function LinkMemberScreen(): ReactNode {
  return <WithMember>{(member) => <RecordPicker listed={member} />}</WithMember>;
}

function RecordPicker({ listed }: { listed: Member }): ReactNode {
  const t = useStrings(memberStrings);
  const format = useFormat();
  const wageTextOf = useWageText();
  const write = useWrite();
  const confirm = useConfirm();
  const toast = useToast();
  const go = useGo();
  const query = useFirstMembers();
  const search = useSearch(query.data?.items.length ?? 0);

  const { items, more, isBehind } = useMatchingMembers(query, { search: search.sought });
  const isLinkable = ({ id, account, status }: Member): boolean =>
    id !== listed.id && (account === 'joined' ? status === 'active' : account !== 'deleted');

  function outcomeWith(other: Member): string {
    const [wage, otherWage] = [listed, other].map(wageTextOf);
    return [
      t.linkBody((listed.status === 'active' ? listed : other).displayName),
      other.account === 'joined' && t.linkAccount,
      wage && otherWage && wage !== otherWage && t.linkRates(wage, otherWage),
    ]
      .filter(Boolean)
      .join(' ');
  }

  function explain(error: unknown): string {
    if (failedWith(error, 'overlap')) return t.linkOverlap;
    return failedWith(error, 'period_locked')
      ? t.linkLocked
      : describeFailure(format.language, error);
  }

  const link = useAction(
    async (other: Member) => {
      const title = t.linkTitle(listed.displayName, other.email ?? other.displayName);
      if (!(await confirm({ title, body: outcomeWith(other), action: t.linkNow }))) return;
      await write('linkMember', {
        params: { id: listed.id },
        body: { memberId: other.id },
        revision: listed.revision,
      });
      toast(t.linked);
      go.instead('Team');
    },
    (error) => toast(explain(error), 'error'),
  );

  return (
    <ListScreen
      title={t.link}
      above={
        <>
          <Text color="muted">{t.linkQuestion(listed.displayName)}</Text>
          {search.field}
        </>
      }
      items={items.filter(isLinkable)}
      below={more}
      keyOf={({ id }) => id}
      empty={query.data ? !isBehind && <NothingFound /> : <Pending query={query} />}
      renderItem={(member) => (
        <ListRow
          leading={<Avatar name={member.displayName} />}
          title={member.displayName}
          subtitle={[member.payrollId, member.email].filter(Boolean).join(' · ') || undefined}
          trailing={<MemberMark member={member} />}
          onPress={() => link.run(member)}
        />
      )}
    />
  );
}
