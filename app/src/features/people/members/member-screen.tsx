import { may, type Member } from '@attendance/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Coins from 'lucide-react-native/icons/coins';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { LastUpdated, useGo, useToday } from '#runtime';
import { ListCard, ListRow, Screen, Text } from '#ui';
import { KioskPinRow } from '../../clock/kiosk-pins';
import { AdjustmentsRow } from '../../payroll/adjustments';
import { FinalBalances } from '../../payroll/balances';
import { LeaveLink } from '../../scheduling/leave';
import { CoverButton, daysAfterLeaving } from '../../scheduling/open-shifts';
import { AuditLogRow } from '../../company/audit';
import { ClaimCard } from './claim-card';
import { EmploymentRow } from './employment/employment-row';
import { MemberAccess } from './member-access';
import { MemberMark, MemberRate } from './member-marks';
import { memberStrings } from './member-strings';
import { MemberTeams } from './member-teams';
import { strings } from './strings';
import { WithMember } from './with-member';

export default function MemberScreen(): ReactNode {
  const t = useStrings(memberStrings);
  const format = useFormat();
  return (
    <WithMember>
      {(member, query) => (
        <Screen title={format.person(member.displayName)} actions={<MemberMark member={member} />}>
          <LastUpdated query={query} />
          {member.account === 'claimed' && <ClaimCard member={member} />}
          <LeaversCover member={member} />
          <MemberRecords member={member} />
          {(member.leftOn !== null || member.status !== 'active') && (
            <FinalBalances memberId={member.id} />
          )}
          <MemberTeams member={member} />
          {member.account === 'deleted' ? (
            <Text color="muted">{t.deletedHint}</Text>
          ) : (
            <MemberAccess member={member} />
          )}
        </Screen>
      )}
    </WithMember>
  );
}

function LeaversCover({ member }: { member: Member }): ReactNode {
  const today = useToday();
  const lastDayAtWork = member.status === 'active' ? member.leftOn : today;
  return lastDayAtWork && <CoverButton {...daysAfterLeaving(member.id, lastDayAtWork, today)} />;
}

function MemberRecords({ member }: { member: Member }): ReactNode {
  const t = { ...useStrings(strings), ...useStrings(memberStrings) };
  const go = useGo();
  const params = { memberId: member.id };
  const mayWork = member.status === 'active' && may(member, 'shifts.work');
  return (
    <ListCard>
      <ListRow
        icon={Coins}
        title={t.wage}
        trailing={<MemberRate member={member} />}
        onPress={() => go.to('Rates', params)}
      />
      <AdjustmentsRow memberId={member.id} />
      <ListRow
        icon={CalendarDays}
        title={t.timesheet}
        subtitle={t.timesheetHint}
        onPress={() => go.to('Timesheet', params)}
      />
      {mayWork && (
        <ListRow
          icon={Clock}
          title={t.schedule}
          subtitle={t.scheduleHint}
          onPress={() => go.to('MemberSchedule', params)}
        />
      )}
      <LeaveLink memberId={member.id} />
      <EmploymentRow member={member} />
      {mayWork && <KioskPinRow memberId={member.id} />}
      {member.account !== 'deleted' && (
        <ListRow
          icon={IdCard}
          title={t.details}
          subtitle={[member.payrollId, member.email].filter(Boolean).join(' · ') || t.detailsHint}
          onPress={() => go.to('EditMember', params)}
        />
      )}
      <AuditLogRow memberId={member.id} />
    </ListCard>
  );
}
