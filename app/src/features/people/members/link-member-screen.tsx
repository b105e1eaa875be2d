import type { Member } from '@attendance/contract';
import type { ReactNode } from 'react';
import { failedWith } from '#client';
import { describeFailure, useFormat, useStrings } from '#i18n';
import { Pending, useAction, useGo, useQuery, useWrite } from '#runtime';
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
import { memberStrings } from './member-strings';
import { useMatching } from './members';
import { WithMember } from './with-member';

const hasJoined = ({ account, status }: Member): boolean =>
  account === 'joined' && status === 'active';

export default function LinkMemberScreen(): ReactNode {
  return <WithMember>{(member) => <AccountPicker listed={member} />}</WithMember>;
}

function AccountPicker({ listed }: { listed: Member }): ReactNode {
  const t = useStrings(memberStrings);
  const { language } = useFormat();
  const write = useWrite();
  const confirm = useConfirm();
  const toast = useToast();
  const go = useGo();
  const query = useQuery('listMembers');
  const search = useSearch(query.data?.items.length ?? 0);

  function explain(error: unknown): string {
    if (failedWith(error, 'overlap')) return t.linkOverlap;
    return failedWith(error, 'period_locked') ? t.linkLocked : describeFailure(language, error);
  }

  const link = useAction(
    async ({ id: memberId, email }: Member) => {
      const title = t.linkTitle(listed.displayName, email ?? '');
      if (!(await confirm({ title, body: t.linkBody, action: t.linkNow }))) return;
      await write('linkMember', {
        params: { id: listed.id },
        body: { memberId },
        revision: listed.revision,
      });
      toast(t.linked);
      go.to('Team');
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
      items={useMatching(query.data?.items, hasJoined, search.sought)}
      keyOf={({ id }) => id}
      empty={query.data ? <NothingFound /> : <Pending query={query} />}
      renderItem={(member) => (
        <ListRow
          leading={<Avatar name={member.displayName} />}
          title={member.displayName}
          subtitle={member.email ?? undefined}
          onPress={() => link.run(member)}
        />
      )}
    />
  );
}
