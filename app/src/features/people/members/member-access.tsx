import type { Member, Role } from '@attendance/contract';
import { addDays } from '@attendance/domain/calendar';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Link from 'lucide-react-native/icons/link';
import Shield from 'lucide-react-native/icons/shield';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Trash from 'lucide-react-native/icons/trash';
import Unlink from 'lucide-react-native/icons/unlink';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useAction, useClient, useGo, useMembership, useToday, useWrite } from '#runtime';
import { Heading, ListCard, ListRow, useConfirm } from '#ui';
import { daysAfterLeaving, offerCover } from '../../scheduling/open-shifts';
import { memberStrings } from './member-strings';

const CHANGES = {
  promote: { icon: Shield, body: { role: 'manager' } },
  handOver: { icon: ArrowLeftRight },
  makeAccountant: { icon: Calculator, body: { role: 'accountant' } },
  demote: { icon: ShieldOff, body: { role: 'employee' } },
  remove: { icon: UserMinus, body: { status: 'removed' } },
  restore: { icon: UserCheck, body: { status: 'active' } },
} as const;

type AccessChange = keyof typeof CHANGES;

const CHANGES_FROM: Record<Role, AccessChange[]> = {
  employee: ['promote', 'makeAccountant', 'handOver'],
  supervisor: ['demote', 'promote', 'makeAccountant', 'handOver'],
  accountant: ['demote', 'promote', 'handOver'],
  manager: ['demote', 'makeAccountant'],
};

function changesFor({ status, role, account }: Member): AccessChange[] {
  if (status === 'removed') return ['restore'];
  if (account !== 'joined') return ['remove'];
  return [...CHANGES_FROM[role], 'remove'];
}

export function MemberAccess({ member }: { member: Member }): ReactNode {
  const t = useStrings(memberStrings);
  const { api } = useClient();
  const write = useWrite();
  const { memberId: myId } = useMembership();
  const confirm = useConfirm();
  const go = useGo();
  const today = useToday();

  const seen = { params: { id: member.id }, revision: member.revision };
  const isSure = (change: keyof typeof t.changes, destructive: boolean): Promise<boolean> =>
    confirm({
      ...t.changes[change],
      title: t.changes[change].title(member.displayName),
      destructive,
    });

  const detach = useAction(async () => {
    if (await isSure('detach', true)) await write('detachAccount', seen);
  });
  const erase = useAction(async () => {
    if (!(await isSure('delete', true))) return;
    await write('deleteMember', seen);
    go.to('Team');
  });
  const apply = useAction(async (change: AccessChange) => {
    if (change === 'restore' && member.leftOn && member.leftOn < addDays(today, -1))
      return go.to('RestoreMember', { memberId: member.id });
    if (!(await isSure(change, change === 'remove'))) return;
    if (change === 'handOver') await api.call('handOver', { params: seen.params });
    else await write('updateMember', { ...seen, body: CHANGES[change].body });
    if (change === 'remove') offerCover(daysAfterLeaving(member.id, today, today));
  });

  return (
    <>
      <Heading>{t.access}</Heading>
      <ListCard>
        {member.account !== 'joined' && (
          <ListRow
            icon={Link}
            title={t.link}
            subtitle={t.linkHint}
            onPress={() => go.to('LinkMember', { memberId: member.id })}
          />
        )}
        {changesFor(member).map((change) => (
          <ListRow
            key={change}
            icon={CHANGES[change].icon}
            color={change === 'remove' ? 'error' : undefined}
            title={t.changes[change].action}
            onPress={() => apply.run(change)}
          />
        ))}
        {member.account === 'joined' && member.id !== myId && (
          <ListRow
            icon={Unlink}
            color="error"
            title={t.changes.detach.action}
            subtitle={[member.accountName, member.email].filter(Boolean).join(' · ')}
            onPress={detach.run}
          />
        )}
        {member.account !== 'joined' && (
          <ListRow
            icon={Trash}
            color="error"
            title={t.changes.delete.action}
            subtitle={t.deleteHint}
            onPress={erase.run}
          />
        )}
      </ListCard>
    </>
  );
}
