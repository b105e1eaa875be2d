import type { Member } from '@attendance/contract';
import Briefcase from 'lucide-react-native/icons/briefcase';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useGo, useToday } from '#runtime';
import { ListRow } from '#ui';
import { strings } from '../strings';
import { employmentStrings } from './strings';

export function EmploymentRow({ member }: { member: Member }): ReactNode {
  const t = { ...useStrings(strings), ...useStrings(employmentStrings) };
  const format = useFormat();
  const today = useToday();
  const go = useGo();
  const { hiredOn, leftOn } = member;
  const facts = [
    hiredOn && (hiredOn > today ? t.startsOn : t.since)(format.date(hiredOn)),
    leftOn && t.leavesOn(format.date(leftOn)),
    !member.worksShifts && t.offRota,
  ];
  return (
    <ListRow
      icon={Briefcase}
      title={t.employment}
      subtitle={facts.filter(Boolean).join(' · ') || t.employmentHint}
      onPress={() => go.to('Employment', { memberId: member.id })}
    />
  );
}
